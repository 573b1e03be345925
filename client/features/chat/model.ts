import { firstCharacters } from '@eme/protocol/core/text';
import type { CallKind, Outcome } from '@eme/protocol/features/calls/call';
import type { MessageContent } from '@eme/protocol/features/chat/content';
import type { ConversationFacts } from '@eme/protocol/features/chat/conversations';
import type { Position } from '@eme/protocol/features/chat/receipts';
import type { UnopenedReason } from '../../core/keys/sealer';
import { z } from 'zod';
import { defineSettingFamily } from '../../core/setting-keys';

interface Placed {
  /** Unique in its conversation, and starts with a timed id. */
  key: string;
  /** By the server's clock. */
  at: number;
}

export interface ChatMessage extends Placed {
  type: 'message';
  id: string;
  senderId: string;
  seq: number;
  content: MessageContent;
  /** Some member's device was skipped, so it cannot read this. */
  skippedSome?: true;
  /** Emoji by user id. */
  reactions?: Record<string, string>;
}

/** What is left where a message was deleted for everyone. */
export interface DeletedMessage extends Placed {
  type: 'deleted';
  senderId: string;
}

/** Something that arrived and could not be shown. Its sender is only what the server claims. */
export interface SetAside extends Placed {
  type: 'set-aside';
  senderId?: string;
  /** `held`: it came from a verified contact's unknown device, and is shown once that is approved. */
  reason: UnopenedReason | 'held';
  json?: string;
}

/** A line that this device wrote itself. */
export interface ChatNotice extends Placed {
  type: 'notice';
  notice:
    | 'earlier-history'
    | 'missed'
    | 'device-added'
    | 'not-deleted'
    | 'joined'
    | 'left'
    | 'added'
    | 'removed'
    | 'renamed'
    | 'promoted'
    | 'demoted';
  /** Whom it is about. */
  userIds?: string[];
  /** Who did it, by the server's word. */
  byId?: string;
  title?: string | null;
}

/** A call that has ended. `result` is how it went for this user. */
export interface CallRecord extends Placed {
  type: 'call';
  kind: CallKind;
  result: Outcome | 'missed';
  durationMs: number;
}

export type TimelineItem = ChatMessage | DeletedMessage | SetAside | ChatNotice | CallRecord;

/** What the chat list needs, so that it reads no messages. */
export interface Chat extends ConversationFacts {
  /** False until the first message creates it there. */
  onServer: boolean;
  /** What a new group's id was made from. */
  seed?: string;
  /** Null while there is nothing to list it for. */
  lastActivityAt: number | null;
  latest?: TimelineItem;
  unread: number;
  /** `delivered` is the last message from someone else that this device holds. */
  mine: Position;
  theirs: Position;
  /** Where the timeline ended when a former friend's new request began. Declining keeps what is before it. */
  requestFrom?: number;
}

export const otherMemberIds = (chat: Chat, userId: string) => chat.memberIds.filter((id) => id !== userId);

export const isMemberOf = (chat: Chat, userId: string) => chat.memberIds.includes(userId);

/** In the private settings. */
export const muteKeyOf = defineSettingFamily('muted/', z.boolean(), { narrower: 'set' });

/** In the outbox. A chat's messages wait under its own id, and its files here until they are uploaded. */
export const uploadQueueOf = (chatId: string) => `upload/${chatId}`;

export const peerIdOf = (chat: Chat, userId: string) =>
  chat.type === 'direct' ? otherMemberIds(chat, userId)[0] : undefined;

export type SentStatus = 'sent' | 'delivered' | 'read';

export const statusOf = ({ seq }: ChatMessage, { delivered, read }: Position): SentStatus =>
  seq <= read ? 'read' : seq <= delivered ? 'delivered' : 'sent';

export const SNIPPET_CHARACTERS = 100;

/** The item, with no more of it than one row can show. */
export function snippetOf(item: TimelineItem): TimelineItem {
  if (item.type === 'set-aside') return { ...item, json: undefined };
  if (item.type !== 'message') return item;
  const text = firstCharacters(item.content.text, SNIPPET_CHARACTERS);
  const content = { ...item.content, text, replyTo: undefined };
  if ('file' in content) content.file = { ...content.file, preview: undefined };
  return { ...item, reactions: undefined, content };
}
