import { Refusal } from '@eme/protocol/core/errors';
import { idSchema } from '@eme/protocol/core/ids';
import {
  INVITATION_CLASS,
  invitationEvent,
  sendInvitationEnvelopeEndpoint,
} from '@eme/protocol/features/invitations/api';
import { accountExists } from '../../core/accounts';
import type { ServerFeature } from '../../core/context';
import { transact } from '../../core/database/database';
import { checkSender } from '../../core/envelopes';
import { lockLogs } from '../../core/logs/append';
import { appendEnvelope } from '../../core/logs/append-envelope';
import { isSentBy, senderIndexOf } from '../../core/logs/by-sender';
import { deleteInSlices } from '../../core/slices';
import { noteJoinRequest } from '../chat/group-members';
import { relationsOf } from '../people/relations';

/** The server only carries envelopes. It never sees a link's secret, so it cannot use a link or tell a good one. */
export const invitationsFeature: ServerFeature = {
  migrations: { 'invitations-001': senderIndexOf('invitationsBySender', invitationEvent) },
  register(context, { router }) {
    router.on(sendInvitationEnvelopeEndpoint, async ({ toId, envelope }, caller) => {
      const { class: name, scope } = envelope.header;
      checkSender(envelope, caller);
      if (name !== INVITATION_CLASS) throw new Refusal('invalid', { fields: { 'header.class': 'unknown' } });
      await context.limits.spend('invitation', caller.userId);
      await transact(context.db, async (work) => {
        if (!(await accountExists(work.db, toId))) throw new Refusal('not_found');
        await lockLogs(work, [toId]);
        const relation = relationsOf(work.db, toId).select('mine.stance').where('mine.otherId', '=', caller.userId);
        if ((await relation.executeTakeFirst())?.stance === 'blocked') return;
        if (idSchema.safeParse(scope).success) await noteJoinRequest(work, scope, caller.userId);
        await appendEnvelope(context, work, toId, invitationEvent, envelope);
      });
      return {};
    });

    context.hooks.accountDeleted.add((userId) => deleteInSlices(context, 'entries', isSentBy(userId, invitationEvent)));
  },
};
