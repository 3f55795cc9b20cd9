import { mergePulledUser } from '../store/outbox';
import { UserInputError } from '../utils/errors';
import { createAuthApi } from './api/apiClient';
import { logFailure } from './logFailure';

export function createAccountService({ device, sessions }) {
  const authApi = createAuthApi(device);

  async function beginSession({ token, user }, { isNewAccount = false } = {}) {
    try {
      await sessions.beginSession({ token, user, isNewAccount });
    } catch (error) {
      logFailure('Saving the session', error);
      throw new UserInputError(
        'Tideover could not use this phone’s storage. Free up some space, then sign in again.',
      );
    }
  }

  return {
    async signUp({ email, password }) {
      await beginSession(await authApi.signUp({ email, password }), { isNewAccount: true });
    },

    async signIn({ email, password }) {
      await beginSession(await authApi.logIn({ email, password }));
    },

    async requestCode({ email }) {
      await authApi.requestCode({ email });
    },

    async verifyCode({ email, code, password, resetPassword }) {
      await beginSession(await authApi.verifyCode({ email, code, password, resetPassword }));
    },

    async changePassword({ password, currentPassword }) {
      const session = sessions.getSession();
      await session.api.changePassword({ password, currentPassword });
      session.updateState((state) => mergePulledUser(state, { hasPassword: true }));
    },

    async signOut() {
      const session = sessions.getSession();
      if (!session) return;
      // Sign-out does not wait for the server, which expires an unused token by itself.
      session.api.logOut().catch(() => {});
      await sessions.endSession(session);
    },

    async deleteAccount() {
      const session = sessions.getSession();
      await session.api.deleteAccount();
      await sessions.endSession(session);
    },
  };
}
