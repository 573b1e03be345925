import { fromBase64, unpack } from '@eme/protocol/core/bytes';
import { deliverySchema } from '@eme/protocol/core/envelope/format';
import { firstCharacters, toOneLine } from '@eme/protocol/core/text';
import { receivedContentSchema, messageKeyOf, type MessageContent } from '@eme/protocol/features/chat/content';
import type { Core } from '../../core/core';
import type { ChatMessage, MessageKinds, Chats } from '../chat';
import type { PushPayload } from './push-channel';

const PREVIEW_CHARACTERS = 200;

export type Preview =
  | { type: 'request' }
  | { type: 'unopened' }
  | ({ type: 'opened'; key: string; senderId: string; isDisappearing?: true } & Pick<MessageContent, 'kind' | 'text'>);

/**
 * A disappearing message is announced without its words: the system keeps a notification while the app
 * is not running, and nothing could then take it down on time.
 */
export function openedPreviewOf(message: Pick<ChatMessage, 'key' | 'senderId' | 'content' | 'expiresAt'>) {
  const { key, senderId, content, expiresAt } = message;
  const preview = { type: 'opened', key, senderId, kind: content.kind } as const;
  if (expiresAt !== undefined) return { ...preview, text: '', isDisappearing: true } as const;
  return { ...preview, text: toOneLine(firstCharacters(content.text, PREVIEW_CHARACTERS)) };
}

export const deliveryIn = ({ ciphertext }: PushPayload) => deliverySchema.parse(unpack(fromBase64(ciphertext)));

/** Turns a payload into what its notification says. It needs no screen, and writes nothing. */
export async function previewOf(
  { core, chats, kinds }: { core: Pick<Core, 'sealer' | 'identities'>; chats: Chats; kinds: MessageKinds },
  payload: PushPayload,
): Promise<Preview> {
  const { conversationId } = payload;
  const chat = chats.table.get(conversationId);
  if (chat?.state !== 'active') return { type: 'request' };
  try {
    const delivery = deliveryIn(payload);
    const { senderId, id, expiresAt } = delivery.header;
    // A notification has no room for the line that warns of a changed safety number.
    if (!chat.memberIds.includes(senderId) || core.identities.hasChanged(senderId)) return { type: 'unopened' };
    const opened = await core.sealer.open(delivery, { class: 'message', scope: conversationId }, receivedContentSchema);
    if (!opened.ok) return { type: 'unopened' };
    const content = kinds.read(opened.content);
    return openedPreviewOf({ key: messageKeyOf(senderId, id), senderId, content, expiresAt });
  } catch {
    return { type: 'unopened' };
  }
}
