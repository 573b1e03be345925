import { packEnvelope } from '@eme/protocol/core/envelope/format';
import {
  INVITATION_CLASS,
  sendInvitationEnvelopeEndpoint,
  type InvitationContent,
} from '@eme/protocol/features/invitations/api';
import { Refusal } from '@eme/protocol/core/errors';
import type { Core } from '../../core/core';

/** Seals to this identity and to no other, whoever the server says that the account is. */
export async function sendToIdentity(
  { api, sealer, deviceLists }: Pick<Core, 'api' | 'sealer' | 'deviceLists'>,
  { userId, identity }: { userId: string; identity: string },
  place: { id: string; scope: string },
  content: InvitationContent,
) {
  await deviceLists.refresh([userId]);
  const header = { class: INVITATION_CLASS, ...place };
  const { envelope } = await sealer.seal({ header, content, userIds: [userId], identities: { [userId]: identity } });
  if (envelope.wraps.length === 0) throw new Refusal('link_expired');
  await api.call(sendInvitationEnvelopeEndpoint, { toId: userId, envelope: packEnvelope({ ...envelope, skips: [] }) });
}
