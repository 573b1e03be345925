import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { base64Of, toUtf8 } from '../../core/bytes';
import { unique } from '../../core/collections';
import { isSignedBy } from '../../core/devices';
import { hashedId, idSchema, sequenceSchema } from '../../core/ids';

// A group is a hash chain of signed revisions. Devices and the server judge them by the same rules, which are here.

export const MAX_GROUP_MEMBERS = 256;
/** Twice what the largest group needs, which leaves room for the fields of later versions. */
const MAX_REVISION_CHARACTERS = 96 * 1024;

/** It is derived, so that nobody can take the id of two other people's direct conversation for a group. */
export const groupIdOf = (creatorId: string, seed: string) => hashedId('group', creatorId, seed);

export const hashSchema = z.string().regex(/^[0-9a-f]{64}$/);
export const hashOf = (text: string) => bytesToHex(sha256(toUtf8(text)));

const memberSchema = z.object({
  userId: idSchema,
  /** Null for someone whose app has not made a device list yet. */
  identity: idSchema.nullable(),
  isAdmin: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

/** An invitation link that is open. Only its owner's devices know the secret that its id was made from. */
const groupLinkSchema = z.object({ id: idSchema, ownerId: idSchema });

const revisionSchema = z.object({
  groupId: idSchema,
  n: sequenceSchema.min(1),
  previousHash: hashSchema.nullable(),
  /** The head of another branch, whose differences the signer has settled. */
  mergedHash: hashSchema.optional(),
  /** What a new group's id was made from. The first revision of a group from version 0.1.0 has none. */
  seed: idSchema.optional(),
  /** The longest-standing come first. */
  members: z
    .array(memberSchema)
    .max(MAX_GROUP_MEMBERS)
    .refine((members) => unique(members.map(({ userId }) => userId)).length === members.length),
  /** Names the sealed title, description and picture. */
  profileHash: hashSchema.nullable(),
  links: z.array(groupLinkSchema).max(MAX_GROUP_MEMBERS),
  signer: z.object({ userId: idSchema, identity: idSchema, identityKey: base64Of(32) }),
});
export type Revision = z.infer<typeof revisionSchema>;

/** A revision travels as the very text that was signed, so fields that this version does not know are kept. */
export const signedRevisionSchema = z.object({
  json: z.string().max(MAX_REVISION_CHARACTERS, 'too_large'),
  signature: base64Of(64),
});
export type SignedRevision = z.infer<typeof signedRevisionSchema>;

export const revisionStatement = (json: string) => toUtf8(`eme group revision ${json}`);

export interface ParsedRevision {
  signed: SignedRevision;
  revision: Revision;
  hash: string;
}

/** Nothing but its shape and its group is checked. */
export function parseRevision(groupId: string, signed: SignedRevision): ParsedRevision | undefined {
  try {
    const revision = revisionSchema.parse(JSON.parse(signed.json));
    return revision.groupId === groupId ? { signed, revision, hash: hashOf(signed.json) } : undefined;
  } catch {
    return undefined;
  }
}

export const hasValidSignature = (subtle: SubtleCrypto, { signed, revision }: ParsedRevision) =>
  isSignedBy(subtle, revision.signer.identityKey, signed.signature, revisionStatement(signed.json));

export const follows = (next: Revision, head: { revision: Revision; hash: string }) =>
  next.previousHash === head.hash && next.n === head.revision.n + 1;

export const memberIn = ({ members }: Pick<Revision, 'members'>, userId: string) =>
  members.find((member) => member.userId === userId);

export const isUpgrade = ({ n, seed }: Revision) => n === 1 && seed === undefined;

/** Whether a revision can be the first that someone is shown: it is by an admin, or it takes over a group of version 0.1.0. */
export function canStart(revision: Revision) {
  const { groupId, seed, signer } = revision;
  const member = memberIn(revision, signer.userId);
  if (member?.identity !== signer.identity || (revision.n === 1) !== (revision.previousHash === null)) return false;
  return isUpgrade(revision) || (member.isAdmin && (seed === undefined || groupId === groupIdOf(signer.userId, seed)));
}

/** An admin may change anything. Anyone may leave. A member may take over once no admin is left; see `successorIn`. */
export type Authority = 'admin' | 'leaving' | 'succession';

const namesOf = (members: Member[]) => members.map(({ userId, identity }) => `${userId}/${identity}`).join();

/** On what grounds its signer made `next`, if on any. Whether the signature is theirs is not checked here. */
export function authorityOf(before: Revision, next: Revision): Authority | undefined {
  const { userId, identity } = next.signer;
  const signer = memberIn(before, userId);
  if (!signer) return undefined;
  const isSameIdentity = (signer.identity ?? identity) === identity;
  const wasAdmin = signer.isAdmin && isSameIdentity;
  const stays = memberIn(next, userId) !== undefined;
  if (wasAdmin && stays) return 'admin';

  const kept = stays ? before.members : before.members.filter((member) => member !== signer);
  const changesNothingElse =
    namesOf(next.members) === namesOf(kept) &&
    next.profileHash === before.profileHash &&
    next.links.every(({ id, ownerId }) => before.links.some((link) => link.id === id && link.ownerId === ownerId));
  if (!changesNothingElse) return undefined;
  if (stays)
    return isSameIdentity && next.members.every((member) => member.isAdmin === (member.userId === userId))
      ? 'succession'
      : undefined;
  // An admin who leaves may name one successor.
  const changedRoles = next.members.filter((member, index) => member.isAdmin !== kept[index]?.isAdmin);
  return changedRoles.length <= (wasAdmin ? 1 : 0) && changedRoles.every(({ isAdmin }) => isAdmin)
    ? 'leaving'
    : undefined;
}

/** Who takes over, if none of these members is an admin. Leave out those who have started over or are gone. */
export const successorIn = (present: Member[]) => (present.some(({ isAdmin }) => isAdmin) ? undefined : present[0]);
