import { ApiError } from '../utils/api-error.js';
import { applyUserChanges, createUserRecord, lockUserIfPasswordUnchanged } from './users.js';

export function createAuthService({
  repository,
  passwordService,
  rateLimitService,
  sessionService,
  signInCodeService,
  clock,
}) {
  async function signUp({ email, password }) {
    await rateLimitService.consumeLimit('passwordAttemptsByEmail', email);
    const passwordHash = await passwordService.hashPassword(password);

    return repository.runInTransaction(async (transaction) => {
      const user = await transaction.insertUser(
        createUserRecord({ email, passwordHash, now: clock.now() }),
      );
      if (!user) throw new ApiError('email_taken', { field: 'email' });
      return sessionService.createSession(transaction, user);
    });
  }

  async function signInWithPassword({ email, password }) {
    const storedUser = await repository.findUserByEmail(email);
    if (!(await passwordService.verifyPassword(storedUser ?? { email }, password))) {
      throw new ApiError('invalid_credentials');
    }

    return repository.runInTransaction(async (transaction) => {
      const user = await lockUserIfPasswordUnchanged(transaction, storedUser);
      if (!user) throw new ApiError('invalid_credentials');
      return sessionService.createSession(transaction, user);
    });
  }

  /** Sign-up does not prove the address, so someone else may have set the account's password. */
  async function confirmUnverifiedPassword(user, password) {
    if (user.isEmailVerified) return;
    if (password === undefined) throw new ApiError('password_confirmation_required');
    if (!(await passwordService.verifyPassword(user, password))) {
      throw new ApiError('incorrect_password', { field: 'password' });
    }
  }

  async function signInWithCode({ email, code, password, resetPassword }) {
    await signInCodeService.verifyCode(email, code);
    const storedUser = await repository.findUserByEmail(email);
    if (storedUser && !resetPassword) await confirmUnverifiedPassword(storedUser, password);

    return repository.runInTransaction(async (transaction) => {
      const now = clock.now();
      await signInCodeService.consumeCode(transaction, email);
      const user = storedUser
        ? await lockUserIfPasswordUnchanged(transaction, storedUser)
        : await transaction.insertUser(createUserRecord({ email, now }));
      // A concurrent request set a password that this one has not confirmed.
      if (!user) throw new ApiError('password_confirmation_required');

      const verifiedUser = applyUserChanges(user, {
        isEmailVerified: true,
        passwordHash: resetPassword ? null : user.passwordHash,
      });
      await transaction.updateUser(verifiedUser);
      if (resetPassword) await transaction.deleteUserSessions(user.id);
      return sessionService.createSession(transaction, verifiedUser, { codeVerifiedAt: now });
    });
  }

  return { signUp, signInWithPassword, signInWithCode };
}
