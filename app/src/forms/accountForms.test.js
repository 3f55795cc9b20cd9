import { codeEntrySchema, passwordChangeSchema, signInSchema, signUpSchema } from './accountForms';

it('normalises the email and leaves the password as typed', () => {
  expect(signInSchema.parse({ email: ' User@Example.COM ', password: ' Secret ' })).toEqual({
    email: 'user@example.com',
    password: ' Secret ',
  });
});

it.each([
  ['7 characters', 'x'.repeat(7), false],
  ['8 characters', 'x'.repeat(8), true],
  ['72 bytes', 'é'.repeat(36), true],
  ['74 bytes in 37 characters', 'é'.repeat(37), false],
])('checks the length of a new password of %s', (_description, password, isValid) => {
  expect(signUpSchema.safeParse({ email: 'user@example.com', password }).success).toBe(isValid);
});

it.each(['012345', ' 012 345\n', '012-345'])('reads the code %j', (code) => {
  expect(codeEntrySchema.parse({ code })).toEqual({ code: '012345' });
});

it('omits an empty current password', () => {
  expect(passwordChangeSchema.parse({ currentPassword: '', password: 'a new password' })).toEqual({
    password: 'a new password',
  });
});
