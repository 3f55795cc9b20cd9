import { createReading } from '../../tests/factories';
import { listCalculationSteps } from './calculationSteps';
import { createContext, formatter, getForecast } from './tests/fixtures';

/** Returns the rows of one section on 3 March, each as 'label: value (formula)'. */
function listRows(title, options, readings) {
  const context = createContext({ now: '03-03', ...options });
  const forecast = getForecast({ ...context, readings: readings ?? context.readings });
  const inputs = { ...context, forecast, bufferDays: 2, today: '2027-03-03', formatter };
  const { rows } = listCalculationSteps(inputs).find((section) => section.title === title);
  return rows.map(
    ({ label, value, formula }) => `${label}: ${value}${formula ? ` (${formula})` : ''}`,
  );
}

describe('inputs', () => {
  it('lists each input', () => {
    expect(listRows('Inputs')).toEqual([
      'Last reading: 30 pods on Mar 1',
      'Next box arrives: Mar 11',
      'Safety buffer: 2 days',
      'Readings since the last refill: 1',
      'Of those, confirmed estimates: 0',
    ]);
  });

  it('counts the readings that only confirmed the estimate', () => {
    const readings = [false, true, true].map((confirmedEstimate) =>
      createReading({ confirmedEstimate }),
    );
    expect(listRows('Inputs', {}, readings)).toContain('Of those, confirmed estimates: 2');
  });
});

describe('usage rate', () => {
  it('shows each step of the fit', () => {
    expect(listRows('Usage rate', { levels: { '03-01': 30, '03-02': 26, '03-03': 25 } })).toEqual([
      'Day 0 (Mar 1): 30 pods',
      'Day 1 (Mar 2): 26 pods',
      'Day 2 (Mar 3): 25 pods',
      'Average day: 1',
      'Average level: 27 pods',
      'Sum of products: 5 ((day − average day) × (average level − level), added up)',
      'Sum of squares: 2 ((day − average day)², added up)',
      'Daily use: 2.5 pods a day (5 ÷ 2, the line that best fits your readings)',
      'Confidence: Rough (2 or 3 readings)',
    ]);
  });

  it('shows the package rate with enough digits to check', () => {
    expect(listRows('Usage rate', { intervalDays: 45 })).toEqual([
      'Daily use: 0.66666667 pods a day (30 pods in a box ÷ 45 days between boxes)',
      'Confidence: Assumed (It takes readings on two different days to measure your use)',
    ]);
  });

  it('names a saved daily use as the source', () => {
    expect(listRows('Usage rate', { assumedDailyUse: 2 })).toContain(
      'Daily use: 2 pods a day (As saved for this delivery)',
    );
  });

  it('says that the level rose', () => {
    expect(listRows('Usage rate', { levels: { '02-22': 10, '03-01': 25 } })).toContain(
      'Confidence: Assumed (The level rose between your readings)',
    );
  });
});

describe('result', () => {
  it('fills the numbers into each step', () => {
    expect(listRows('Result')).toEqual([
      'Estimated level today: 28 pods (30 − 1 × 2 days, never below 0)',
      'Days of supply: 30 days (30 ÷ 1, rounded down)',
      'Runs out: Mar 31 (Mar 1 + 30 days)',
      'Days to spare: 20 (Mar 31 − Mar 11)',
      'Verdict: Push back by 18 days (20 days to spare − safety buffer of 2 days)',
    ]);
  });

  it.each([
    [12, 'Verdict: No change needed (2 days to spare, within the safety buffer of 2 days)'],
    [10, 'Verdict: Cutting it close (Exactly 0 days to spare)'],
    [7, 'Verdict: Runs out 3 days before arrival (Fewer than 0 days to spare)'],
    [5000, 'Days of supply: 3650 days (5,000 ÷ 1, limited to 10 years)'],
  ])('with %i left shows "%s"', (remaining, expected) => {
    expect(listRows('Result', { levels: { '03-01': remaining } })).toContain(expected);
  });
});
