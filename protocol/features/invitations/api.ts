import { z } from 'zod';
import { defineEndpoint, defineEvent } from '../../core/contract';
import { MAX_SIGNED_IN_DEVICES } from '../../core/devices';
import { deliverySchema, envelopeSchema } from '../../core/envelope/format';
import { idSchema } from '../../core/ids';

export const INVITATION_CLASS = 'invitation';
/** The scope of an envelope that presents a friend link. For a group's link the scope is the group's id. */
export const FRIEND_SCOPE = 'friend';
export const REFUSAL_SCOPE = 'refusal';

export const invitationContentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('use'), secret: idSchema }),
  /** `useId` is the id of the envelope that presented the link. */
  z.object({ type: z.literal('refusal'), useId: idSchema }),
]);
export type InvitationContent = z.infer<typeof invitationContentSchema>;

export const sendInvitationEnvelopeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/invitations',
  summary: "Put in someone's log a sealed use of their invitation link, or a sealed refusal of such a use",
  access: 'device',
  packed: 'request',
  input: z.object({ toId: idSchema, envelope: envelopeSchema({ contentBytes: 1024, devices: MAX_SIGNED_IN_DEVICES }) }),
  reply: z.object({}),
});

/** In an account's log. */
export const invitationEvent = defineEvent('invitation', deliverySchema);
