import { z } from 'zod';
import { LIMITS, PATTERNS } from '../constants/limits';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(PATTERNS.email, 'Enter your email address, like name@example.com.');

const existingPasswordSchema = z.string().min(1, 'Enter your password.');

const newPasswordSchema = z
  .string()
  .min(LIMITS.minPasswordLength, `Enter at least ${LIMITS.minPasswordLength} characters.`)
  .refine(
    (password) => new TextEncoder().encode(password).length <= LIMITS.maxPasswordLength,
    `Enter at most ${LIMITS.maxPasswordLength} characters. Accents and emoji count as several.`,
  );

export const signInSchema = z.object({ email: emailSchema, password: existingPasswordSchema });

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeEntrySchema = z.object({
  code: z
    .string()
    .overwrite((text) => text.replace(/[\s-]/g, ''))
    .regex(PATTERNS.code, 'Enter the 6 digits from the email.'),
});

export const passwordConfirmationSchema = z.object({ password: existingPasswordSchema });

export const passwordChangeSchema = z.object({
  // The server waives it just after a sign-in by code.
  currentPassword: z.string().transform((text) => text || undefined),
  password: newPasswordSchema,
});
