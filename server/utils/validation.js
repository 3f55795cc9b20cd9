import { ApiError } from './api-error.js';

/** Returns the field of a ZodError's first issue, and a message that names it. */
export function describeFirstIssue(error) {
  const [issue] = error.issues;
  const field = issue.path.at(-1) ?? 'body';
  return { field, message: `${field}: ${issue.message}` };
}

/** Returns the parsed input, or throws `validation_failed`. */
export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (error) throw new ApiError('validation_failed', describeFirstIssue(error));
  return data;
}
