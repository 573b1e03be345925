import { z } from 'zod';
import { defineEndpoint } from '../../core/contract';
import { tokensSchema } from '../../core/session';
import { personSchema } from '../people/profile';
import { displayNameSchema, emailSchema, handleSchema, newPasswordSchema, passwordSchema } from './fields';
import { invitationSchema } from './links';

export const signedInSchema = tokensSchema.extend({ user: personSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const signUpEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/signup',
  summary: 'Create an account and sign in',
  access: 'public',
  status: 201,
  input: z.object({
    email: emailSchema,
    password: newPasswordSchema,
    handle: handleSchema,
    displayName: displayNameSchema,
    /** Needed where the operator has closed sign-up. */
    invitation: invitationSchema.optional(),
  }),
  reply: signedInSchema,
});
export type SignUpInput = z.infer<typeof signUpEndpoint.input>;

export const signInEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/signin',
  summary: 'Sign in with email and password',
  access: 'public',
  input: z.object({ email: emailSchema, password: passwordSchema }),
  reply: signedInSchema,
});
export type SignInInput = z.infer<typeof signInEndpoint.input>;

export const signOutEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/signout',
  summary: 'End this session, and retire its device if asked',
  access: 'user',
  input: z.object({ retireDevice: z.boolean().default(false) }),
  reply: z.object({}),
});

export const editProfileEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/profile',
  summary: "Change the caller's display name",
  access: 'user',
  input: z.object({ displayName: displayNameSchema }),
  reply: personSchema,
});

const signInOptionsSchema = z.object({ socialName: z.string().nullable(), needsInvitation: z.boolean() });
export type SignInOptions = z.infer<typeof signInOptionsSchema>;

export const signInOptionsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/auth/options',
  summary: "Get the social login provider's name, if there is one, and whether signing up needs an invitation",
  access: 'public',
  input: z.object({}),
  reply: signInOptionsSchema,
});
