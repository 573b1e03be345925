import type { CallKind, Outcome } from '@eme/protocol/features/calls/call';
import type { MessageContent, ReceivedContent } from '@eme/protocol/features/chat/content';
import type { ConversationFacts } from '@eme/protocol/features/chat/conversations';
import type { Range } from '@eme/protocol/features/chat/ranges';
import { statusAt, type Position, type Receipt } from '@eme/protocol/features/chat/receipts';
import type { UnopenedReason } from '../../core/keys/sealer';
import { z } from 'zod';
import type { OutboxItem } from '../../core/outbox';
import { defineSetting } from '../../core/setting-keys';
import type { Stamp } from './marks';

interface ItemBase {
  /** Unique in its conversation, and starts with a timed id. */
  key: string;
  /** By the server's clock. */
  at: number;
  /** Its place in the conversation's log, if it came from there. */
  seq?: number;
  /** When a disappearing message ends, and whatever stands in its place. */
  expiresAt?: number;
}

export interface ChatMessage extends ItemBase {
  type: 'message';
  id: string;
  senderId: string;
  seq: number;
  /** What this version can read of it. */
  content: MessageContent;
  /** The content as it arrived, with whatever this version does not know. This is what is stored. */
  received: ReceivedContent;
  /** When it was last edited, and that edit's place in the log. The content holds the edited text. */
  editedAt?: number;
  editSeq?: number;
  /** See `ChangePlace`. */
  firstEditSeq?: number;
  /** While it is pinned, the place in the log where that was done. */
  pinSeq?: number;
  /** Whom it was meant for, as its header said. See `Readers`. */
  addressed?: string;
  /** Its second place in the log, if it was sent again after a restore of the server. */
  resentSeq?: number;
  /** Some member's device was skipped, so it cannot read this. */
  skippedSome?: true;
  /** It came from a device that was known by then to be off its sender's list. */
  fromUnlistedDevice?: true;
  /** Its sender's identity, if the user had not accepted that when it came. */
  unacceptedIdentity?: string;
  /** Emoji by user id. */
  reactions?: Record<string, string>;
  /** Values by type and then by user id, as they arrived. */
  annotations?: Record<string, Record<string, unknown>>;
  /** Where in the log each reaction, annotation and pin was last set. See `Mark`. */
  stamps?: Record<string, Stamp>;
}

export type StoredMessage = Omit<ChatMessage, 'content' | 'received'> & { content: ReceivedContent };

export const storedFormOf = ({ received, ...message }: ChatMessage): StoredMessage => ({
  ...message,
  content: received,
});

/** What is left where a message was deleted for everyone. */
export interface DeletedMessage extends ItemBase {
  type: 'deleted';
  senderId: string;
}

/** Something that arrived and could not be shown. Its sender is only what the server claims. */
export interface SetAside extends ItemBase {
  type: 'set-aside';
  senderId?: string;
  /** Only version 0.1.0 wrote `held`, for a message from a verified contact's unknown device. */
  reason: Exclude<UnopenedReason, 'removed_device'> | 'held' | 'earlier';
  json?: string;
}

/** A line that this device wrote itself. */
export interface ChatNotice extends ItemBase {
  type: 'notice';
  notice:
    | 'earlier-history'
    | 'missed'
    | 'device-added'
    | 'identity-changed'
    | 'not-deleted'
    | 'not-edited'
    | 'joined'
    | 'created'
    | 'dropped'
    | 'gone'
    | 'succeeded'
    | 'took-over'
    | 'started-over'
    | 'let-back-in'
    | 'unconfirmed'
    | 'unconfirmed-admin'
    | 'unconfirmed-sender'
    | 'forked'
    | 'withheld'
    | 'described'
    | 'pictured'
    | 'left'
    | 'added'
    | 'removed'
    | 'renamed'
    | 'promoted'
    | 'demoted';
  /** Whom it is about. */
  userIds?: string[];
  /** Who did it. */
  byId?: string;
  title?: string | null;
}

/** A call that has ended. `result` is how it went for this user. */
export interface CallRecord extends ItemBase {
  type: 'call';
  kind: CallKind;
  result: Outcome | 'missed';
  /** This user's own time in the call. */
  durationMs: number;
  /** Lines that 0.1.0 wrote have neither of these. */
  callerId?: string;
  startedAt?: number;
}

export type TimelineItem = ChatMessage | DeletedMessage | SetAside | ChatNotice | CallRecord;

export type StoredItem = Exclude<TimelineItem, ChatMessage> | StoredMessage;

/** What the chat list needs, so that it reads no messages. */
export interface Chat extends ConversationFacts {
  /** False until a direct chat's first message, or a group's first revision, creates it there. */
  onServer: boolean;
  /** What a new group's id was made from. */
  seed?: string;
  /** Null while there is nothing to list it for. */
  lastActivityAt: number | null;
  latest?: TimelineItem;
  unread: number;
  /** `delivered` is the last message from someone else that this device holds. */
  mine: Position;
  /** The entries that this device has opened, and those of them that it has shown. */
  opened?: Range[];
  seen?: Range[];
  /** The other members' receipts, joined into one. */
  theirs: Receipt;
  /** Where the timeline ended when a former friend's new request began. Declining keeps what is before it. */
  requestFrom?: number;
  /** The time of the last "Delete chat" that this device has carried out. */
  deletedAt?: number;
}

/** It holds the place of a message that this device was not there for. That is nobody's fault, so a run of them shows as one line. */
export const isGap = (item?: TimelineItem) =>
  item?.type === 'set-aside' && ['earlier', 'dormant', 'unlisted'].includes(item.reason);

export const otherMemberIds = (chat: Chat, userId: string) => chat.memberIds.filter((id) => id !== userId);

export const isChatWithSelf = ({ type, memberIds }: Chat) => type === 'direct' && memberIds.length === 1;

export const isMemberOf = (chat: Chat, userId: string) => chat.memberIds.includes(userId);

export const isLiveGroup = (chat: Chat, userId: string) => chat.type === 'group' && isMemberOf(chat, userId);

/** The user lets nobody see that they have read a message, or that they are typing. */
export const HIDES_READING = defineSetting('hides-reading', z.boolean(), { narrower: 'set' });

/** A message in the outbox. Its files have no ids until they are uploaded. */
export type OutgoingMessage = OutboxItem<MessageContent>;

/** In the outbox. A chat's messages wait under its own id, and one that would hold them up waits in a queue like this. */
export const uploadQueueOf = (chatId: string, id = '') => `upload/${chatId}${id && `/${id}`}`;

/** What a restored server gets again of a chat goes in one queue, since a message needs the acceptance before it. */
export const resendQueueOf = (chatId: string) => `resend/${chatId}`;

export const resendIdOf = (key: string) => `resend/${key}`;

/** The chat whose messages or files wait in a queue. For any other queue, it is the id of no chat. */
export const chatIdOfQueue = (queue: string) => /^upload\/([^/]+)/.exec(queue)?.[1] ?? queue;

export const peerIdOf = (chat: Chat, userId: string) =>
  chat.type === 'direct' ? otherMemberIds(chat, userId)[0] : undefined;

export type { SentStatus } from '@eme/protocol/features/chat/receipts';

export function statusOf({ seq, resentSeq = seq }: ChatMessage, receipt: Receipt) {
  const statuses = [statusAt(seq, receipt), statusAt(resentSeq, receipt)];
  return statuses.includes('read') ? 'read' : statuses.includes('delivered') ? 'delivered' : 'sent';
}

export const SNIPPET_CHARACTERS = 100;
