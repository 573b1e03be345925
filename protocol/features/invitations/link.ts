import { z } from 'zod';
import { hashedId, idSchema } from '../../core/ids';
import { lineSchema } from '../../core/text';
import { DAY } from '../../core/time';
import { MAX_TITLE_CHARACTERS } from '../chat/groups';

export const FRIEND_LINK_LIFETIME_MS = 7 * DAY;

/** The link's maker wrote this, so it is only for showing before anyone is signed in. */
const shownTextSchema = lineSchema(MAX_TITLE_CHARACTERS).optional().catch(undefined);

const profileSchema = z.object({ handle: z.string(), name: shownTextSchema });
const invitingSchema = profileSchema.extend({ inviterId: idSchema, identity: idSchema, secret: idSchema });

const linkSchema = z.discriminatedUnion('kind', [
  profileSchema.extend({ kind: z.literal('profile') }),
  invitingSchema.extend({ kind: z.literal('friend'), expiresAt: z.coerce.number().int() }),
  invitingSchema.extend({ kind: z.literal('group'), groupId: idSchema, title: shownTextSchema }),
]);
export type Link = z.infer<typeof linkSchema>;
export type InvitationLink = Exclude<Link, { kind: 'profile' }>;

/** A group's revision names a link by this id, which does not give away its secret. */
export const linkIdOf = (secret: string) => hashedId('invitation link', secret);

/** All but the handle is in the fragment, which browsers send to no server. */
export function urlOf(serverUrl: string, { handle, ...rest }: Link) {
  const fields = Object.entries<string | number | undefined>(rest).flatMap(([name, value]) =>
    value === undefined || (name === 'kind' && value === 'profile') ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return `${serverUrl}/?add=${handle}${fields.length > 0 ? '#' : ''}${fields.join('&')}`;
}

/** It also reads `eme://?add=handle`. A link that was cut short is `damaged`, and not taken for a plain profile link. */
export function readInvitationLink(url: string | null): Link | 'damaged' | undefined {
  const [address = '', fragment = ''] = (url ?? '').trim().split('#');
  const handle = /[?&]add=(?:@|%40)?([\w.-]+)/.exec(address)?.[1];
  if (!handle) return undefined;
  try {
    const fields = fragment.split('&').map((field) => field.split('=').map(decodeURIComponent));
    return linkSchema.parse({ kind: 'profile', ...Object.fromEntries(fields), handle });
  } catch {
    return 'damaged';
  }
}
