import type { Transaction } from '../../core/store/transaction';
import type { Chats } from './chats';
import { prefetchEarlyChanges, withEarlyChanges } from './message-changes';
import type { Chat } from './model';
import type { Receipts } from './receipts';
import type { LoggedItem } from './timelines';

interface Parts {
  userId: string;
  chats: Chats;
  receipts: Pick<Receipts, 'noteDelivered' | 'noteOpened'>;
}

/** A new device's first line in a chat says that its history is missing, which is no longer so. */
async function removeOpeningNotice(tx: Transaction, { timelines }: Chats, chatId: string) {
  const [opening] = await timelines.range(tx, chatId, 0, 1);
  if (opening?.item.type === 'notice' && opening.item.notice === 'earlier-history')
    await timelines.replace(tx, chatId, 0, null);
}

/**
 * Puts items that did not come through the log, in any order, into their places. One that is here already,
 * or was deleted here, is left out, so merging twice does no harm.
 */
export async function mergeHistory(
  tx: Transaction,
  { userId, chats, receipts }: Parts,
  chatId: string,
  items: LoggedItem[],
  { isFromArchive = false } = {},
) {
  const { table, timelines } = chats;
  const chat = table.get(chatId, tx);
  if (!chat || (chat.state === 'declined' && items.length === 0)) return;
  // Declining erases a request, so messages from someone who is shut out are history from before that.
  if (chat.state === 'declined') table.patch(tx, chatId, { state: 'active' });
  await removeOpeningNotice(tx, chats, chatId);

  const byKey = new Map(items.filter((item) => !chats.wasDeleted(tx, chatId, item)).map((item) => [item.key, item]));
  await prefetchEarlyChanges(tx, chatId, [...byKey.keys()]);
  const missing: LoggedItem[] = [];
  let lastActivityAt = chat.lastActivityAt;
  for (const [key, given] of byKey) {
    const place = await timelines.find(tx, chatId, key);
    const isUnopened = place?.item.type === 'set-aside' && place.item.reason !== 'held';
    if (!isUnopened && (await timelines.hasSeen(tx, chatId, key))) continue;
    const item = given.type === 'message' ? await withEarlyChanges(tx, chats, chatId, given) : given;
    if (place) await timelines.replace(tx, chatId, place.position, item);
    else missing.push(item);
    // The device that saved a message which has been read has also sent its receipts.
    const needsReceipt = item.type === 'message' && !(isFromArchive && item.seq <= chat.mine.read);
    if (needsReceipt && item.senderId === userId) receipts.noteOpened(tx, chatId, item.seq);
    else if (needsReceipt) receipts.noteDelivered(tx, chatId, item.seq);
    lastActivityAt = Math.max(lastActivityAt ?? 0, item.at);
  }

  const requestFrom = await keepingRequestStart(tx, chats, chat, () => timelines.insertInOrder(tx, chatId, missing));
  table.patch(tx, chatId, { lastActivityAt, requestFrom });
  await chats.summarize(tx, chatId);
}

/** Items may shift, so this gives the position at which the chat's open request begins afterwards. */
async function keepingRequestStart(
  tx: Transaction,
  { timelines }: Chats,
  { id, requestFrom }: Chat,
  shift: () => Promise<void>,
) {
  const { next } = await timelines.boundsOf(tx, id);
  const [start] = await timelines.range(tx, id, requestFrom ?? next, next);
  await shift();
  return start ? (await timelines.find(tx, id, start.item.key))?.position : requestFrom;
}
