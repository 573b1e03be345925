import { z } from 'zod';
import { defineEndpoint, defineEvent } from '../../core/contract';
import { idSchema, instantSchema } from '../../core/ids';
import { MAX_GROUP_MEMBERS } from './group-revision';

export const CONVERSATIONS_PER_LOOKUP = 100;

export const conversationStateSchema = z.enum(['request', 'active', 'declined']);
export type ConversationState = z.infer<typeof conversationStateSchema>;

/** A conversation as the server describes it to one member. Devices take a group's members from its revisions instead. */
export const conversationSchema = z.object({
  id: idSchema,
  type: z.enum(['direct', 'group']),
  /** The server has one only for a group from version 0.1.0, until its first revision. */
  title: z.string().nullable(),
  memberIds: z.array(idSchema).max(MAX_GROUP_MEMBERS),
  adminIds: z.array(idSchema).max(MAX_GROUP_MEMBERS),
  /** This member's answer to a group's invitation. In a direct conversation the relation decides. */
  state: conversationStateSchema,
  requestedBy: idSchema.nullable(),
  createdAt: instantSchema,
});
export type ConversationFacts = z.infer<typeof conversationSchema>;

export const createConversationEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/conversations/:id',
  summary: 'Create a direct conversation, or get it if it exists. It has the pair id of its two members',
  access: 'device',
  input: z.object({ id: idSchema, otherId: idSchema }),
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

export const acceptInvitationEndpoint = defineEndpoint({
  method: 'POST',
  path: '/groups/:id/accept',
  summary: 'Accept an invitation to a group. To decline one, add a revision that leaves the group',
  access: 'device',
  input: z.object({ id: idSchema }),
  reply: z.object({}),
});

/** In an account's log: the user was added to a group, or the invitation was answered or withdrawn. */
export const membershipChangedEvent = defineEvent(
  'membership.changed',
  conversationSchema.pick({ state: true, requestedBy: true }).extend({ conversationId: idSchema }),
);
