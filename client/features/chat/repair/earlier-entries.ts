import { chunk } from '@eme/protocol/core/collections';
import { CONVERSATIONS_PER_LOOKUP } from '@eme/protocol/features/chat/conversations';
import { listEarlierEntriesEndpoint } from '@eme/protocol/features/chat/repair';
import type { Api } from '../../../core/net/api';

/** A server cannot keep a device busy for ever with the same conversations. */
const MAX_PAGES = 2000;

/**
 * Lists, newest first, all that the account was sent before this device was added, as far back as the server has it.
 * A message that is here says nothing of those before it: the device that saved it may itself have had gaps.
 */
export async function* earlierEntriesOf(api: Api, chatIds: string[]) {
  for (const ids of chunk(chatIds, CONVERSATIONS_PER_LOOKUP)) {
    let conversations: { id: string; before?: number }[] = ids.map((id) => ({ id }));
    for (let pages = 0; conversations.length > 0 && pages < MAX_PAGES; pages++) {
      const asked = new Map(conversations.map(({ id, before }) => [id, before]));
      const { items } = await api.call(listEarlierEntriesEndpoint, { conversations });
      conversations = [];
      for (const { id, entries, more } of items.filter((item) => asked.has(item.id))) {
        if (entries.length > 0) yield { chatId: id, entries };
        if (more) conversations.push({ id, before: entries.at(-1)?.seq ?? asked.get(id) });
      }
    }
  }
}
