import { createQueue } from '@eme/client/core/concurrency';
import { picturesOf, type PendingContent } from '@eme/client/features/media/content';
import type { LocalFile } from '@eme/protocol/features/media/file';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSession } from '@/core/session';

/** One picture of a message. A message that is not sent yet has no key. */
export interface Viewing {
  content: PendingContent;
  messageKey?: string;
  index: number;
}

type Direction = 'older' | 'newer';

/** A sticker or a GIF is shown alone. */
export const viewedFilesOf = (content: PendingContent): LocalFile[] =>
  content.kind === 'sticker' || content.kind === 'gif' ? [content.file] : picturesOf(content);

/** Moves through a chat's pictures, and follows the one in view as its message is edited or deleted. */
export function usePaging(chatId: string, opened: Viewing, onGone: () => void) {
  const { chat, media, lifetime } = useSession();
  const [shown, setShown] = useState({ viewing: opened, older: false, newer: false });
  const current = useRef(opened);
  // Keys that are pressed quickly must each move one step.
  const [inTurn] = useState(createQueue);

  async function messageOf({ messageKey }: Viewing) {
    const found = messageKey === undefined ? undefined : await chat.findItem(chatId, messageKey);
    return found?.item.type === 'message' ? found.item : undefined;
  }

  async function beside(viewing: Viewing, towards: Direction): Promise<Viewing | undefined> {
    const pictures = picturesOf(viewing.content);
    const index = viewing.index + (towards === 'newer' ? 1 : -1);
    if (pictures[index]) return { ...viewing, index };
    const from = pictures.length > 0 && (await messageOf(viewing));
    const result = from && (await media.shared.read(chatId, 'pictures', { from, towards, limit: 1 }));
    const [next] = result && result.ok ? result.value : [];
    if (!next) return undefined;
    const { content, key } = next;
    return { content, messageKey: key, index: towards === 'newer' ? 0 : picturesOf(content).length - 1 };
  }

  async function show(wanted: Viewing) {
    const message = await messageOf(wanted);
    if (wanted.messageKey && !message) return onGone();
    const viewing = (current.current = { ...wanted, content: message?.content ?? wanted.content });
    const [older, newer] = [await beside(viewing, 'older'), await beside(viewing, 'newer')];
    setShown({ viewing, older: older !== undefined, newer: newer !== undefined });
  }

  const refresh = useEffectEvent(() => lifetime.background(inTurn(() => show(current.current))));
  useEffect(() => {
    refresh();
    return chat.chats.timelines.changed.listen((changedId) => changedId === chatId && refresh());
  }, [chat, chatId]);

  const move = (towards: Direction) =>
    lifetime.background(inTurn(async () => show((await beside(current.current, towards)) ?? current.current)));

  return { ...shown, move };
}
