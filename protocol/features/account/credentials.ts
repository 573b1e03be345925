import { z } from 'zod';
import { defineEndpoint } from '../../core/contract';
import { instantSchema } from '../../core/ids';
import { emailSchema, newPasswordSchema, passwordSchema } from './fields';
import { codeSchema } from './links';

export const mailLanguageSchema = z.enum(['en', 'nb']).catch('en');
export type MailLanguage = z.infer<typeof mailLanguageSchema>;

const accountSchema = z.object({ email: z.string(), emailVerified: z.boolean(), hasPassword: z.boolean() });

export const getAccountEndpoint = defineEndpoint({
  method: 'GET',
  path: '/account',
  summary: 'Get how the caller signs in',
  access: 'user',
  input: z.object({}),
  reply: accountSchema,
});

export const changePasswordEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/account/password',
  summary: "Change the password, and end the account's other sessions",
  access: 'user',
  input: z.object({ password: passwordSchema, newPassword: newPasswordSchema }),
  reply: z.object({}),
});
export type PasswordChange = z.infer<typeof changePasswordEndpoint.input>;

export const askToVerifyEndpoint = defineEndpoint({
  method: 'POST',
  path: '/account/verification',
  summary: 'Mail a one-time link that verifies the sign-in email',
  access: 'user',
  status: 202,
  input: z.object({ language: mailLanguageSchema.optional() }),
  reply: z.object({}),
});

export const verifyEmailEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/verify',
  summary: 'Verify a sign-in email with the code from its link',
  access: 'public',
  input: z.object({ code: codeSchema }),
  reply: z.object({}),
});

export const askToResetEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/forgot',
  summary: 'Mail a one-time link that sets a new password. The answer is the same whether or not the account exists',
  access: 'public',
  status: 202,
  input: z.object({ email: emailSchema, language: mailLanguageSchema.optional() }),
  reply: z.object({}),
});
export type ResetRequest = z.infer<typeof askToResetEndpoint.input>;

export const resetPasswordEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/reset',
  summary: "Set a new password with the code from a reset link, and end all the account's sessions",
  access: 'public',
  input: z.object({ code: codeSchema, newPassword: newPasswordSchema }),
  reply: z.object({}),
});

export const deleteAccountEndpoint = defineEndpoint({
  method: 'POST',
  path: '/account/deletion',
  summary: 'Erase the account for good. It needs the password, if the account has one',
  access: 'user',
  input: z.object({ password: passwordSchema.optional() }),
  /** With a recovery phrase, a deletion from a sign-in that is not on the device list waits until then. */
  reply: z.object({ dueAt: instantSchema.optional() }),
});
