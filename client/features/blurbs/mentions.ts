import { firstCharacters } from '@eme/protocol/core/text';
import { MAX_MENTION_NAME_LENGTH, type Mention } from '@eme/protocol/features/blurbs/content';
import { handlesIn } from '@eme/protocol/features/chat/mentions';
import type { People } from '../people';

/** Those of the readers whom a text names, in the text's order and under the names that they have now. */
export function mentionsIn(people: People, text: string, readerIds: string[]): Mention[] {
  const handles = handlesIn(text);
  if (handles.length === 0) return [];
  return readerIds
    .flatMap((id) => people.profiles.get(id) ?? [])
    .filter(({ handle }) => handles.includes(handle))
    .sort((a, b) => handles.indexOf(a.handle) - handles.indexOf(b.handle))
    .map(({ id, handle, displayName }) => {
      const name = displayName.length > MAX_MENTION_NAME_LENGTH ? firstCharacters(displayName, 3) : displayName;
      return { userId: id, handle, name };
    });
}
