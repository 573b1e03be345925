import { z } from 'zod';
import { base64UpTo } from '../../core/bytes';
import { defineEndpoint, defineEvent } from '../../core/contract';
import { MAX_SIGNED_IN_DEVICES } from '../../core/devices';
import { deliverySchema, envelopeSchema } from '../../core/envelope/format';
import { idSchema, sequenceSchema } from '../../core/ids';
import { lineSchema, optionalLineSchema } from '../../core/text';
import { MAX_CONTENT_BYTES } from './content';
import { hashOf, MAX_GROUP_MEMBERS, signedRevisionSchema } from './group-revision';

export const MAX_TITLE_CHARACTERS = 60;
export const MAX_DESCRIPTION_CHARACTERS = 300;
export const GROUP_PICTURE_PIXELS = 192;
/** The picture is sealed again whenever someone joins, so it is kept small. */
const MAX_GROUP_PICTURE_BYTES = 48 * 1024;
export const GROUPS_PER_LOOKUP = 25;
export const REVISIONS_PER_GROUP_PAGE = 20;

export const GROUP_PROFILE_CLASS = 'group-profile';

export const groupDetailsSchema = z.object({
  title: lineSchema(MAX_TITLE_CHARACTERS).nullable(),
  description: optionalLineSchema(MAX_DESCRIPTION_CHARACTERS),
  /** A JPEG in base64. */
  picture: base64UpTo(MAX_GROUP_PICTURE_BYTES).nullable(),
});
export type GroupDetails = z.infer<typeof groupDetailsSchema>;

/** What only members see of a group. The salt keeps the server from guessing a title by its hash. */
export const groupProfileSchema = groupDetailsSchema.extend({ salt: idSchema }).loose();
export type GroupProfile = z.infer<typeof groupProfileSchema>;

/** A revision names its profile by this hash, so any member can pass the profile on, and none can alter it. */
export const profileHashOf = (profile: GroupProfile) =>
  hashOf(JSON.stringify(Object.entries(profile).sort(([a], [b]) => (a < b ? -1 : 1))));

export const addRevisionEndpoint = defineEndpoint({
  method: 'POST',
  path: '/groups/:id/revisions',
  summary: 'Add a signed revision to a group, and with it the sealed profile. The first revision creates the group',
  access: 'device',
  packed: 'request',
  input: z.object({
    id: idSchema,
    revision: signedRevisionSchema,
    profile: envelopeSchema({
      contentBytes: MAX_CONTENT_BYTES,
      devices: MAX_GROUP_MEMBERS * MAX_SIGNED_IN_DEVICES,
    }).optional(),
  }),
  reply: z.object({}),
  maxBodyBytes: 8 * 1024 * 1024,
});

export const lookUpRevisionsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/groups/lookup',
  summary: 'Get the revisions of groups after a number, a page of each, from the one that first added the caller',
  access: 'device',
  input: z.object({ groups: z.array(z.object({ id: idSchema, after: sequenceSchema })).max(GROUPS_PER_LOOKUP) }),
  reply: z.object({
    items: z.array(
      z.object({
        id: idSchema,
        revisions: z.array(signedRevisionSchema).max(REVISIONS_PER_GROUP_PAGE),
        /** Members of the last revision whose accounts were deleted without their signing a leaving. */
        goneIds: z.array(idSchema).max(MAX_GROUP_MEMBERS),
      }),
    ),
  }),
});

export const holdLeavingEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/groups/:id/leaving',
  summary: "Leave a signed leaving with the server, which adds it to the group if the caller's account is deleted",
  access: 'device',
  input: z.object({ id: idSchema, revision: signedRevisionSchema }),
  reply: z.object({}),
});

// These three are in a group's log.
export const groupRevisedEvent = defineEvent('group.revised', signedRevisionSchema);
export const groupProfileEvent = defineEvent('group.profile', deliverySchema);
export const memberGoneEvent = defineEvent('group.member-gone', z.object({ userId: idSchema }));
