import { Refusal } from '@eme/protocol/core/errors';
import { deletedAccounts } from '../../core/accounts';
import type { Context } from '../../core/context';
import type { Exchange } from '../../core/http/router';
import { newId } from '../../core/random';
import { editProfile } from './service';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

/** A picture's key in the blob store is also its address. */
export async function setAvatar(context: Context, userId: string, jpeg: string | null) {
  const { blobs, db } = context;
  const bytes = jpeg === null ? undefined : Buffer.from(jpeg, 'base64');
  if (bytes && !bytes.subarray(0, JPEG_START.length).equals(JPEG_START)) throw new Refusal('not_a_picture');
  await context.limits.spend('avatar', userId);
  const key = `avatars/${newId()}`;
  if (bytes) await blobs.put(key, bytes);
  const old = await db.selectFrom('users').select('avatarUrl').where('id', '=', userId).executeTakeFirstOrThrow();
  const person = await editProfile(context, userId, { avatarUrl: bytes ? `/${key}` : null });
  await removeAvatarBlob(context, old.avatarUrl);
  return person;
}

export async function removeAvatarBlob({ blobs }: Context, avatarUrl: string | null | undefined) {
  if (avatarUrl) await blobs.remove(avatarUrl.slice(1));
}

export async function sendAvatar({ blobs, db }: Context, id: string, { reply }: Exchange) {
  const ofDeleted = deletedAccounts(db).select('id').where('avatarUrl', '=', `/avatars/${id}`);
  const picture = !(await ofDeleted.executeTakeFirst()) && (await blobs.get(`avatars/${id}`));
  if (!picture) throw new Refusal('not_found');
  // Sister apps show it from their own origins.
  reply.header('cross-origin-resource-policy', 'cross-origin');
  return reply.type('image/jpeg').header('cache-control', 'private, max-age=31536000, immutable').send(picture);
}
