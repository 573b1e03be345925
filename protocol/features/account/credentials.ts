import { z } from 'zod';
import { defineEndpoint } from '../../core/contract';
import { idSchema, instantSchema } from '../../core/ids';
import { emailSchema, newPasswordSchema, passwordSchema } from './fields';
import { codeSchema } from './links';

export const mailLanguageSchema = z.enum(['en', 'nb']).catch('en');
export type MailLanguage = z.infer<typeof mailLanguageSchema>;

const accountSchema = z.object({
  email: z.string(),
  emailVerified: z.boolean(),
  /**
   * Whether a reset link can be mailed to it. `local` is an address on this server, which someone who is locked out
   * cannot read, and `no-relay` means that the server sends no mail.
   */
  reset: z.enum(['ready', 'unverified', 'local', 'no-relay']),
  hasPassword: z.boolean(),
  findableByEmail: z.boolean(),
});
export type AccountDetails = z.infer<typeof accountSchema>;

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

export const changeEmailEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/account/email',
  summary:
    'Change the sign-in email, which is then unverified. It needs a listed device, and the password if there is one',
  access: 'device',
  input: z.object({ email: emailSchema, password: passwordSchema.optional() }),
  reply: z.object({}),
});
export type EmailChange = z.infer<typeof changeEmailEndpoint.input>;

export const setFindableEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/account/findable',
  summary: 'Choose whether a search for the sign-in email finds the account',
  access: 'user',
  input: z.object({ findableByEmail: z.boolean() }),
  reply: z.object({}),
});

export const askToVerifyEndpoint = defineEndpoint({
  method: 'POST',
  path: '/account/verification',
  summary: 'Mail a one-time link that verifies the sign-in email',
  access: 'user',
  status: 202,
  input: z.object({ language: mailLanguageSchema.optional() }),
  reply: z.object({}),
});

export const describeLinkEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/link',
  summary: 'Get the account that a reset or verification link is for, without using the link',
  access: 'public',
  input: z.object({ kind: z.enum(['reset', 'verify']), code: codeSchema }),
  reply: z.object({ userId: idSchema, handle: z.string() }),
});
export type MailedLink = z.infer<typeof describeLinkEndpoint.input>;

// Whoever gets a link through a typo must not be able to use it, so verifying also takes the account's own proof.

export const verifyEmailEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/verify',
  summary: "Verify a sign-in email with the code from its link, and the account's password",
  access: 'public',
  input: z.object({ code: codeSchema, password: passwordSchema }),
  reply: z.object({}),
});

export const verifyOwnEmailEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/account/verification',
  summary: "Verify the caller's sign-in email with the code from its link",
  access: 'user',
  input: z.object({ code: codeSchema }),
  reply: z.object({}),
});

export const askToResetEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/forgot',
  summary: 'Mail a verified email a one-time link that sets a new password. The answer is the same for any other email',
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
