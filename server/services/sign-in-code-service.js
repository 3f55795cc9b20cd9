import { randomInt } from 'node:crypto';
import { ApiError } from '../utils/api-error.js';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

function composeCodeMail(email, code) {
  return {
    to: email,
    subject: 'Your Tideover sign-in code',
    text: [
      `Your Tideover sign-in code is ${code}`,
      `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}

export function createSignInCodeService({
  repository,
  mailer,
  passwordHasher,
  rateLimitService,
  clock,
}) {
  return {
    async sendCode(email) {
      await rateLimitService.consumeLimit('codeRequestsByEmail', email);
      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
      await repository.upsertSignInCode({
        email,
        // bcrypt, because a fast hash of six digits can be reversed in under a second.
        codeHash: await passwordHasher.hashSecret(code),
        expiresAt: new Date(clock.now().getTime() + CODE_LIFETIME_MINUTES * 60_000),
      });
      try {
        await mailer.sendMail(composeCodeMail(email, code));
      } catch (cause) {
        throw new ApiError('service_unavailable', { cause });
      }
    },

    /** Throws `invalid_code` unless `code` is the email's current code. Does not consume it. */
    async verifyCode(email, code) {
      await rateLimitService.consumeLimit('codeAttemptsByEmail', email);
      // Counted before the comparison, so that concurrent attempts cannot exceed the maximum.
      const storedCode = await repository.addSignInCodeAttempts(email, 1);
      const isValid =
        storedCode !== null &&
        storedCode.attemptCount <= MAX_ATTEMPT_COUNT &&
        storedCode.expiresAt > clock.now() &&
        (await passwordHasher.verifySecret(code, storedCode.codeHash));
      if (!isValid) throw new ApiError('invalid_code');
      // A correct attempt does not count: password confirmation sends the same code again.
      await repository.addSignInCodeAttempts(email, -1);
    },

    /** Throws `invalid_code` when a concurrent request consumed the code first. */
    async consumeCode(transaction, email) {
      if (!(await transaction.deleteSignInCode(email))) throw new ApiError('invalid_code');
    },
  };
}
