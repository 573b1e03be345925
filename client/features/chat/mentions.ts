import type { ContentBase } from '@eme/protocol/features/chat/content';
import { handlesIn } from '@eme/protocol/features/chat/mentions';
import type { People } from '../people';
import type { Chat } from './model';

/** The members of a group whose handles a text names. */
export function mentionsIn(people: People, chat: Chat | undefined, text: string): ContentBase['mentions'] {
  const handles = new Set(handlesIn(text));
  if (chat?.type !== 'group' || handles.size === 0) return undefined;
  const mentions = chat.memberIds.flatMap((userId) => {
    const handle = people.profiles.get(userId)?.handle;
    return handle && handles.has(handle) ? { userId, handle } : [];
  });
  return mentions.length > 0 ? mentions : undefined;
}
