export function logFailure(operationName, error) {
  console.warn(`${operationName} failed:`, error);
}

/** Runs an operation that the app can work without. Resolves with undefined when it fails. */
export async function runOptional(operationName, operation) {
  try {
    return await operation();
  } catch (error) {
    logFailure(operationName, error);
    return undefined;
  }
}
