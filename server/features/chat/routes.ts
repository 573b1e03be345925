import {
  answerInvitationEndpoint,
  changeGroupEndpoint,
  createConversationEndpoint,
  lookUpConversationsEndpoint,
} from '@eme/protocol/features/chat/conversations';
import { SECOND } from '@eme/protocol/core/time';
import { sendCommand } from '@eme/protocol/features/chat/messages';
import {
  listMemberReceiptsEndpoint,
  listReceiptsEndpoint,
  reportReceiptsCommand,
} from '@eme/protocol/features/chat/receipts';
import { typingCommand } from '@eme/protocol/features/chat/typing';
import type { ServerFeature } from '../../core/context';
import { transact } from '../../core/database/database';
import { answerInvitation, createConversation, describeConversations } from './conversations';
import { leaveConversations } from './account-deletion';
import { changeGroup } from './groups';
import { createReceiptPath, listMemberReceipts, listReceipts } from './receipts';
import { entryMigrations, sweepExpiredEntries } from './deadlines';
import { createSendPath } from './send';
import { chatMigrations } from './tables';
import { relayTyping } from './typing';

export const chatFeature: ServerFeature = {
  migrations: { ...chatMigrations, ...entryMigrations },
  register(context, { router, commands }) {
    const { db } = context;
    const reportReceipts = createReceiptPath(context);

    router.on(createConversationEndpoint, (creation, { userId }) => createConversation(context, userId, creation));
    router.on(lookUpConversationsEndpoint, async ({ ids }, { userId }) => ({
      items: await transact(db, (work) => describeConversations(work, userId, ids)),
    }));
    router.on(answerInvitationEndpoint, ({ id, accept }, { userId }) => answerInvitation(context, userId, id, accept));
    router.on(changeGroupEndpoint, ({ id, change }, { userId }) => changeGroup(context, userId, id, change));
    router.on(listReceiptsEndpoint, ({ after }, { userId }) => listReceipts(db, userId, after));
    router.on(listMemberReceiptsEndpoint, ({ id }, { userId }) => listMemberReceipts(db, userId, id));

    context.hooks.accountDeleted.add((work, userId) => leaveConversations(context, work, userId));

    context.jobs.every(20 * SECOND, 'erase disappearing messages', () => sweepExpiredEntries(context));

    commands.on(sendCommand, createSendPath(context), 'send');
    commands.on(typingCommand, ({ conversationId }, { userId }) => relayTyping(context, userId, conversationId));
    commands.on(reportReceiptsCommand, async (reports, { userId }) => {
      await reportReceipts(reports, userId);
      return {};
    });
  },
};
