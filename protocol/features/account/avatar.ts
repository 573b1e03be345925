import { z } from 'zod';
import { base64UpTo } from '../../core/bytes';
import { defineEndpoint } from '../../core/contract';
import { idSchema } from '../../core/ids';
import { personSchema } from '../people/profile';

export const AVATAR_PIXELS = 384;
const MAX_AVATAR_BYTES = 256 * 1024;

export const setAvatarEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/profile/avatar',
  summary: "Replace the caller's picture with a JPEG in base64, or remove it with null",
  access: 'user',
  input: z.object({ jpeg: base64UpTo(MAX_AVATAR_BYTES).nullable() }),
  reply: personSchema,
});

export const getAvatarEndpoint = defineEndpoint({
  method: 'GET',
  path: '/avatars/:id',
  summary: 'Get a picture, as a JPEG. Its random address is given only to those who are signed in',
  access: 'public',
  input: z.object({ id: idSchema }),
  reply: z.unknown(),
});
