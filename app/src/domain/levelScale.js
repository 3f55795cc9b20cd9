import { LIMITS } from '../constants/limits';
import { clampNumber, removeFloatError } from './numbers';

const MIN_STEP = 0.000001;
const MIN_STEPS_PER_PACKAGE = 20;
const MAX_STEPS_PER_PACKAGE = 100;
const COUNTABLE_PACKAGE_QTY = { minimum: 4, maximum: 200 };

/** A small whole package holds pieces, such as razors or tablets, that are counted one by one. */
function isCountablePackage(packageQty) {
  const { minimum, maximum } = COUNTABLE_PACKAGE_QTY;
  return Number.isInteger(packageQty) && packageQty >= minimum && packageQty <= maximum;
}

function computeStep(packageQty) {
  if (isCountablePackage(packageQty)) return 1;
  const powerOfTen = 10 ** Math.floor(Math.log10(packageQty / MIN_STEPS_PER_PACKAGE));
  const multiplier = packageQty >= powerOfTen * MAX_STEPS_PER_PACKAGE ? 5 : 1;
  return Math.max(removeFloatError(powerOfTen * multiplier), MIN_STEP);
}

function toLevel(stepCount, step) {
  return clampNumber(removeFloatError(stepCount * step), 0, LIMITS.maxRemaining);
}

/** Rounds up to a step that suits the package, such as a whole tablet. */
export function roundUpToStep(value, packageQty) {
  const step = computeStep(packageQty);
  return toLevel(Math.ceil(removeFloatError(value / step)), step);
}

/** The dial's range holds two packages, or one more than the estimate if that is higher. */
export function computeLevelScale({ packageQty, estimatedRemaining }) {
  const highestLevel = Math.max(estimatedRemaining, packageQty) + packageQty;
  return { step: computeStep(packageQty), maximum: roundUpToStep(highestLevel, packageQty) };
}

export function snapToStep(value, step) {
  return toLevel(Math.round(value / step), step);
}

/** Returns the next multiple of `step` above (`direction` 1) or below (-1) `value`. */
export function stepLevel({ value, step, direction }) {
  const stepCount = removeFloatError(value / step);
  return toLevel(direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1, step);
}
