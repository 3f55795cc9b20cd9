export function createPasswordService({ passwordHasher, rateLimitService }) {
  return {
    hashPassword: (password) => passwordHasher.hashSecret(password),

    /** Returns whether `password` matches. Every route's failures count against one limit. */
    async verifyPassword({ email, passwordHash }, password) {
      await rateLimitService.consumeLimit('passwordAttemptsByEmail', email);
      if (!passwordHash || !(await passwordHasher.verifySecret(password, passwordHash))) {
        return false;
      }
      await rateLimitService.resetLimit('passwordAttemptsByEmail', email);
      return true;
    },
  };
}
