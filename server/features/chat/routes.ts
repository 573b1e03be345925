import {
  acceptInvitationEndpoint,
  createConversationEndpoint,
  lookUpConversationsEndpoint,
} from '@eme/protocol/features/chat/conversations';
import { SECOND } from '@eme/protocol/core/time';
import { addRevisionEndpoint, holdLeavingEndpoint, lookUpRevisionsEndpoint } from '@eme/protocol/features/chat/groups';
import { sendCommand } from '@eme/protocol/features/chat/messages';
import {
  listMemberReceiptsEndpoint,
  listReceiptsEndpoint,
  reportReceiptsCommand,
} from '@eme/protocol/features/chat/receipts';
import { listEarlierEntriesEndpoint, sendRepairEndpoint } from '@eme/protocol/features/chat/repair';
import { typingCommand } from '@eme/protocol/features/chat/typing';
import type { ServerFeature } from '../../core/context';
import { transact } from '../../core/database/database';
import { requireListed } from '../../core/sessions';
import { createDirectConversation, describeConversations } from './conversations';
import { leaveConversations } from './account-deletion';
import { acceptInvitation } from './group-members';
import { addRevision, holdLeaving, lookUpRevisions } from './group-revisions';
import { createReceiptPath, listMemberReceipts, listReceipts } from './receipts';
import { entryMigrations, sweepExpiredEntries } from './deadlines';
import { listEarlierEntries, sendRepair } from './repair';
import { seatStampMigrations } from './seat-stamps';
import { Seatings } from './seats';
import { createSendPath } from './send';
import { chatMigrations } from './tables';
import { createTypingPath } from './typing';

export const chatFeature: ServerFeature = {
  migrations: { ...chatMigrations, ...entryMigrations, ...seatStampMigrations },
  register(context, { router, commands }) {
    const { db } = context;
    const seatings = new Seatings();
    const reportReceipts = createReceiptPath(context, seatings);
    const relayTyping = createTypingPath(context, seatings);

    router.on(createConversationEndpoint, ({ id, otherId }, { userId }) =>
      createDirectConversation(context, userId, id, otherId),
    );
    router.on(lookUpConversationsEndpoint, async ({ ids }, { userId }) => ({
      items: await transact(db, (work) => describeConversations(work, userId, ids)),
    }));
    router.on(acceptInvitationEndpoint, ({ id }, { userId }) => acceptInvitation(context, userId, id));
    router.on(addRevisionEndpoint, async (request, caller) => {
      await context.limits.spend('group_change', caller.userId);
      return addRevision(context, caller, request);
    });
    router.on(lookUpRevisionsEndpoint, ({ groups }, { userId }) =>
      transact(db, (work) => lookUpRevisions(work, userId, groups)),
    );
    router.on(holdLeavingEndpoint, ({ id, revision }, caller) => holdLeaving(db, caller, id, revision));
    router.on(sendRepairEndpoint, ({ toId, envelope }, caller) => sendRepair(context, caller, toId, envelope));
    router.on(listEarlierEntriesEndpoint, (request, caller) => listEarlierEntries(db, caller, request));
    router.on(listReceiptsEndpoint, ({ after }, { userId }) => listReceipts(db, userId, after));
    router.on(listMemberReceiptsEndpoint, ({ id }, { userId }) => listMemberReceipts(db, userId, id));

    context.hooks.accountDeleted.add((userId) => leaveConversations(context, userId));

    context.jobs.every(20 * SECOND, 'erase disappearing messages', () => sweepExpiredEntries(context));

    commands.on(sendCommand, createSendPath(context, seatings), 'send');
    commands.on(typingCommand, async ({ conversationId }, caller) => {
      await requireListed(db, caller);
      await relayTyping(caller.userId, conversationId);
      return {};
    });
    commands.on(reportReceiptsCommand, async (reports, caller) => {
      await requireListed(db, caller);
      await reportReceipts(reports, caller);
      return {};
    });
  },
};
