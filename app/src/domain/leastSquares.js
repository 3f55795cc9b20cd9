/** Fits remaining = intercept + slope × day to points on at least two different days. */
export function fitLine(points) {
  let daySum = 0;
  let remainingSum = 0;
  for (const { day, remaining } of points) {
    daySum += day;
    remainingSum += remaining;
  }
  const meanDay = daySum / points.length;
  const meanRemaining = remainingSum / points.length;

  let sumOfProducts = 0;
  let sumOfSquares = 0;
  for (const { day, remaining } of points) {
    const dayDeviation = day - meanDay;
    sumOfProducts += dayDeviation * (remaining - meanRemaining);
    sumOfSquares += dayDeviation * dayDeviation;
  }
  const slope = sumOfProducts / sumOfSquares;
  const intercept = meanRemaining - slope * meanDay;
  return { slope, intercept, meanDay, meanRemaining, sumOfProducts, sumOfSquares };
}
