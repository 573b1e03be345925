import type { ArchiveEntry, SegmentContent } from '@eme/protocol/features/archive/format';
import { groupProfileSchema } from '@eme/protocol/features/chat/groups';
import type { Transaction } from '../../core/store/transaction';
import type { ChatFeature } from '../chat';
import type { EntryPlace } from './entries';

// A group's profile can hold a picture, so it is one entry, and not a part of the record that each segment repeats.

const PROFILE_KEY = 'profile';

type Parts = Pick<ChatFeature, 'chats' | 'groups'>;

export const isProfile = ({ key }: EntryPlace) => key === PROFILE_KEY;

/** The group's first moment, which is the same on every device. */
export const profilePlaceOf = ({ chats }: Parts, chatId: string): EntryPlace => ({
  chatId,
  key: PROFILE_KEY,
  at: chats.table.get(chatId)?.createdAt ?? 0,
});

export function profileItemOf(tx: Transaction, { groups }: Parts, chatId: string) {
  const profile = groups.store.profileOf(chatId, tx);
  return profile && { type: PROFILE_KEY, profile };
}

/** It is taken only if the group's signed revision names it. */
export async function restoreProfile(tx: Transaction, { groups }: Parts, { chatId, item }: ArchiveEntry) {
  const profile = groupProfileSchema.safeParse(item?.profile).data;
  if (profile) await groups.store.offerProfile(tx, chatId, profile);
}

/** The title stands in until the profile has come, and for good in a group that the user has left. */
export function restoreTitle(
  tx: Transaction,
  { chats, groups }: Parts,
  chatId: string,
  record?: SegmentContent['chats'][string],
) {
  const isUntitled = chats.table.get(chatId, tx)?.title === null && !groups.store.profileOf(chatId, tx);
  if (isUntitled && typeof record?.title === 'string') chats.table.patch(tx, chatId, { title: record.title });
}
