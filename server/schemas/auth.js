import { z } from 'zod';
import { userSchema } from './rows.js';

// bcrypt ignores every byte after these.
const MAX_PASSWORD_BYTES = 72;

const emailSchema = z.string().trim().toLowerCase().max(254, { abort: true }).check(z.email());

function createPasswordSchema(minLength) {
  return (
    z
      .string()
      // Keyboards differ in whether an accented letter is one code point or two.
      .normalize('NFC')
      .min(minLength)
      .max(MAX_PASSWORD_BYTES)
      .refine(
        (password) => Buffer.byteLength(password) <= MAX_PASSWORD_BYTES,
        `Must be at most ${MAX_PASSWORD_BYTES} bytes in UTF-8`,
      )
      .meta({ description: `At most ${MAX_PASSWORD_BYTES} bytes in UTF-8.` })
  );
}

const newPasswordSchema = createPasswordSchema(8);
// A short attempt at an existing password is incorrect, not malformed.
const passwordAttemptSchema = createPasswordSchema(1);

export const credentialsSchema = z
  .object({ email: emailSchema, password: newPasswordSchema })
  .meta({ id: 'Credentials' });

export const loginRequestSchema = z
  .object({ email: emailSchema, password: passwordAttemptSchema })
  .meta({ id: 'LoginRequest' });

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'CodeRequest' });

export const codeVerificationSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .overwrite((code) => code.replace(/\s/g, ''))
      .regex(/^\d{6}$/, 'Must be 6 digits'),
    password: passwordAttemptSchema.optional(),
    resetPassword: z.boolean().optional(),
  })
  .meta({ id: 'CodeVerification' });

export const passwordChangeSchema = z
  .object({ password: newPasswordSchema, currentPassword: passwordAttemptSchema.optional() })
  .meta({ id: 'PasswordChange' });

export const entitlementRequestSchema = z
  .object({ receipt: z.string().min(1) })
  .meta({ id: 'EntitlementRequest' });

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });
