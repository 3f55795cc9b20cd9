import { describeError, describeRejection } from './describeError';
import { UserInputError } from './errors';

it('passes on a message that is written for the user', () => {
  expect(describeError(new UserInputError('Choose an earlier date.'))).toBe(
    'Choose an earlier date.',
  );
});

it('names an invalid field in the user’s words', () => {
  const error = { code: 'validation_failed', field: 'email', message: 'email: Too big' };
  expect(describeError(error)).toBe('The email address isn’t valid. Correct it and try again.');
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

describe('describeRejection', () => {
  it.each([
    ['deliveries', 'Your account has no room for another delivery. Delete one, then retry.'],
    [
      'readings',
      'This delivery has no room for another reading. Delete some old ones, then retry.',
    ],
    ['ledgerEntries', 'Your ledger is full. Delete some old entries, then retry.'],
  ])('says how to make room in %s', (table, expected) => {
    expect(describeRejection({ code: 'limit_exceeded', table })).toBe(expected);
  });

  it.each([
    ['nextProcessDate', 'The order date isn’t valid. Correct it and try again.'],
    ['anchorDay', 'The value isn’t valid. Correct it and try again.'],
  ])('names the invalid field %s in the user’s words', (field, expected) => {
    expect(describeRejection({ code: 'validation_failed', field })).toBe(expected);
  });

  it('keeps the server’s message for a code that this release does not know', () => {
    expect(describeRejection({ code: 'new_rule', message: 'Not allowed' })).toBe('Not allowed');
  });
});
