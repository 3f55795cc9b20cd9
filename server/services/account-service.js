import { ApiError } from '../utils/api-error.js';
import { applyUserChanges, requireUser, toPublicUser } from './users.js';

// For this long after a sign-in by code, that session needs no currentPassword.
const CURRENT_PASSWORD_WAIVER_MS = 15 * 60_000;

export function createAccountService({ repository, passwordService, rateLimitService, clock }) {
  async function authorizePasswordChange({ userId, codeVerifiedAt }, currentPassword) {
    const user = requireUser(await repository.findUser(userId));
    const isWaived = codeVerifiedAt && clock.now() - codeVerifiedAt < CURRENT_PASSWORD_WAIVER_MS;
    if (isWaived || user.passwordHash === null) return;

    if (currentPassword === undefined) {
      throw new ApiError('current_password_required', { field: 'currentPassword' });
    }
    if (!(await passwordService.verifyPassword(user, currentPassword))) {
      throw new ApiError('incorrect_password', { field: 'currentPassword' });
    }
  }

  /** Sets the password and deletes the user's other sessions. Returns the API's `User`. */
  async function changePassword(session, { password, currentPassword }) {
    await authorizePasswordChange(session, currentPassword);
    const passwordHash = await passwordService.hashPassword(password);

    return repository.runInTransaction(async (transaction) => {
      const lockedUser = await transaction.lockUser(session.userId);
      // A password reset or change may have deleted this session during the hashing.
      if (!(await transaction.findSession(session.tokenHash))) throw new ApiError('unauthorized');

      const user = applyUserChanges(lockedUser, { passwordHash });
      await transaction.updateUser(user);
      await transaction.deleteUserSessions(user.id, { exceptTokenHash: session.tokenHash });
      return toPublicUser(user, clock.now());
    });
  }

  async function deleteAccount(userId) {
    const user = requireUser(await repository.findUser(userId));
    // First, because a failure after the user's deletion could not be retried.
    await rateLimitService.resetUserLimits(user);
    await repository.runInTransaction(async (transaction) => {
      await transaction.deleteSignInCode(user.email);
      await transaction.deleteUser(userId);
    });
  }

  return { changePassword, deleteAccount };
}
