import { z } from 'zod';
import { defineEndpoint, defineEvent } from '../../core/contract';
import { hashedId, idSchema, instantSchema, sequenceSchema } from '../../core/ids';
import { lineSchema } from '../../core/text';

export const MAX_GROUP_MEMBERS = 256;
export const MAX_TITLE_CHARACTERS = 60;
export const CONVERSATIONS_PER_LOOKUP = 100;

export const groupTitleSchema = lineSchema(MAX_TITLE_CHARACTERS);

/** Derived, so that nobody can take the id of two other people's direct conversation for a group. */
export const groupIdOf = (creatorId: string, seed: string) => hashedId('group', creatorId, seed);

export const conversationStateSchema = z.enum(['request', 'active', 'declined']);
export type ConversationState = z.infer<typeof conversationStateSchema>;

/** A conversation as the server describes it to one member. */
export const conversationSchema = z.object({
  id: idSchema,
  type: z.enum(['direct', 'group']),
  title: z.string().nullable(),
  memberIds: z.array(idSchema).max(MAX_GROUP_MEMBERS),
  adminIds: z.array(idSchema).max(MAX_GROUP_MEMBERS),
  /** This member's standing in a group. In a direct conversation the relation decides. */
  state: conversationStateSchema,
  requestedBy: idSchema.nullable(),
  /** The last entry of its log that this description takes into account. */
  asOf: sequenceSchema,
  createdAt: instantSchema,
});
export type ConversationFacts = z.infer<typeof conversationSchema>;

export const createConversationEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/conversations/:id',
  summary: 'Create a conversation, or get it if it exists. A direct one has the pair id of its two members',
  access: 'device',
  input: z.object({
    id: idSchema,
    type: conversationSchema.shape.type,
    otherIds: z.array(idSchema).min(1).max(10_000),
    title: groupTitleSchema.nullable(),
    /** For a group: the random value that its id was made from. */
    seed: idSchema.optional(),
  }),
  reply: conversationSchema,
});

export const lookUpConversationsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/conversations/lookup',
  summary: 'Describe conversations that the caller is in',
  access: 'device',
  input: z.object({ ids: z.array(idSchema).max(CONVERSATIONS_PER_LOOKUP) }),
  reply: z.object({ items: z.array(conversationSchema) }),
});

export const answerInvitationEndpoint = defineEndpoint({
  method: 'POST',
  path: '/conversations/:id/answer',
  summary: 'Accept or decline an invitation to a group',
  access: 'device',
  input: z.object({ id: idSchema, accept: z.boolean() }),
  reply: conversationSchema,
});

/** In an account's log: the user was added to a group, or one of their devices answered the invitation. */
export const membershipChangedEvent = defineEvent(
  'membership.changed',
  conversationSchema.pick({ state: true, requestedBy: true }).extend({ conversationId: idSchema }),
);

export const groupChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('rename'), title: groupTitleSchema.nullable() }),
  z.object({ type: z.literal('add'), userIds: z.array(idSchema).min(1).max(10_000) }),
  z.object({ type: z.literal('remove'), userId: idSchema }),
  z.object({ type: z.literal('role'), userId: idSchema, isAdmin: z.boolean() }),
]);
export type GroupChange = z.infer<typeof groupChangeSchema>;

export const changeGroupEndpoint = defineEndpoint({
  method: 'POST',
  path: '/conversations/:id/changes',
  summary: 'Rename a group or change its members, as an admin; or leave it, by removing oneself',
  access: 'device',
  input: z.object({ id: idSchema, change: groupChangeSchema }),
  reply: z.object({}),
});

/** In a group's log: who did what, and how the group stands after it. */
export const groupChangedEvent = defineEvent(
  'group.changed',
  conversationSchema
    .pick({ title: true, memberIds: true, adminIds: true })
    .extend({ byId: idSchema, change: groupChangeSchema }),
);
