import { describeError } from './describeError';
import { UserInputError } from './errors';

it('passes on a message that is written for the user', () => {
  expect(describeError(new UserInputError('Choose an earlier date.'))).toBe(
    'Choose an earlier date.',
  );
});

it('passes on the validation message of the server', () => {
  expect(describeError({ code: 'validation_failed', message: 'email is too long.' })).toBe(
    'email is too long.',
  );
});

it('replaces the technical message of a known code with advice', () => {
  expect(describeError({ code: 'unreachable', message: 'ECONNRESET' })).toBe(
    'Can’t reach Tideover. Check your connection and try again.',
  );
});

it.each([
  [5, 'Too many attempts. Try again in 1 minute.'],
  [61, 'Too many attempts. Try again in 2 minutes.'],
  [null, 'Too many attempts. Try again in 1 minute.'],
])('rounds a retryAfterSeconds of %s up to minutes', (retryAfterSeconds, expected) => {
  expect(describeError({ code: 'rate_limited', retryAfterSeconds })).toBe(expected);
});

it('hides the message of an unexpected error', () => {
  expect(describeError(new TypeError('undefined is not a function'))).toBe(
    'Something went wrong. Please try again.',
  );
});
