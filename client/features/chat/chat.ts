import type { Person } from '@eme/protocol/features/people/profile';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { People, Relations } from '../people';
import type { Transaction } from '../../core/store/transaction';
import { Annotations } from './annotations';
import { Arrivals } from './arrivals';
import { ChatDeletion } from './chat-deletion';
import { ChatList } from './chat-list';
import { Chats } from './chats';
import { Drafts } from './drafts';
import { Edits } from './edits';
import { Expiry } from './expiry';
import { Forwarding } from './forward';
import { GroupChains } from './groups/group-chains';
import { GroupSigner } from './groups/group-signer';
import { GroupStore } from './groups/group-store';
import { GroupUpkeep } from './groups/group-upkeep';
import { Groups } from './groups/groups';
import { releaseHeldArrivals } from './held-arrivals';
import { writeIdentityLines } from './identity-lines';
import { Inbound } from './inbound';
import { MessageKinds } from './kinds';
import { mentionsIn } from './mentions';
import { mergeHistory } from './merge-history';
import { MessageActions } from './message-actions';
import { HIDES_READING } from './model';
import { Outbound } from './outbound';
import { listPinnedChats } from './pinned-chats';
import { PinnedMessages } from './pinned-messages';
import { Readers } from './readers';
import { Receipts } from './receipts';
import { Removals } from './removals';
import { Deliveries } from './repair/deliveries';
import { MarkIndex } from './repair/mark-index';
import { Repair } from './repair/repair';
import { RepairAnswers } from './repair/repair-answers';
import { RepairChannel } from './repair/repair-channel';
import { Resealing } from './repair/resealing';
import { Requests } from './requests';
import { ChatRestore } from './restore';
import { searchMessages, type SearchHit } from './search';
import { SearchIndex } from './search-index';
import { takeSignedDeletions } from './signed-deletions';
import { ChatStarter } from './start-chat';
import type { LoggedItem } from './timelines';
import { TimelineWindow } from './timeline-window';
import { Timers } from './timers';
import { Typing } from './typing';

type Needs =
  | 'userId'
  | 'deviceId'
  | 'keys'
  | 'platform'
  | 'lifetime'
  | 'clock'
  | 'store'
  | 'api'
  | 'connection'
  | 'logs'
  | 'sync'
  | 'outbox'
  | 'deviceLists'
  | 'identities'
  | 'sealer'
  | 'settings';

export function createChat(core: Pick<Core, Needs>, people: People, relations: Relations) {
  const kinds = new MessageKinds();
  const chats = new Chats(core, people, relations, kinds);
  const receipts = new Receipts(core, chats);
  receipts.sharesReading = () => !core.settings.get(HIDES_READING);
  const groupStore = new GroupStore(core, chats);
  const chains = new GroupChains(core, people, chats, groupStore, receipts);
  const signer = new GroupSigner(core, chats, groupStore, chains);
  const groups = new Groups(core, relations, chats, groupStore, signer);
  const upkeep = new GroupUpkeep(core, chats, groupStore, chains, signer, groups);
  const starter = new ChatStarter(core, people, chats, groupStore, upkeep);
  const readers = new Readers(core, chats, groupStore, chains, signer);
  const requests = new Requests(core, chats, relations, groups);
  const drafts = new Drafts(core, chats.timelines);
  const typing = new Typing(core, chats);
  const arrivals = new Arrivals(core, chats, receipts, typing);
  const channel = new RepairChannel(core, chats, readers);
  const marks = new MarkIndex(chats.timelines);
  const repair = new Repair(core, { chats, groups: groupStore, readers, receipts, arrivals, channel, marks });
  const inbound = new Inbound(core, people, chats, readers, requests, arrivals, repair);
  const outbound = new Outbound(core, relations, chats, readers, kinds, drafts, inbound);
  const resealing = new Resealing(core, relations, readers);
  new RepairAnswers(core, chats, groupStore, readers, resealing, channel, marks, repair);
  const actions = new MessageActions(core, chats, outbound, new Removals(core, chats, channel));
  new ChatRestore(core, { relations, chats, chains, requests, readers, outbound, resealing, actions });
  const searchIndex = new SearchIndex(core, chats, kinds);
  const edits = new Edits(core, chats, arrivals, outbound);
  takeSignedDeletions(core, readers, arrivals);
  writeIdentityLines(core, chats);
  releaseHeldArrivals(core, arrivals);
  listPinnedChats(core, { people, relations, chats, starter });
  return {
    kinds,
    chats,
    list: new ChatList(core, chats, receipts, edits),
    deletion: new ChatDeletion(core, chats, drafts),
    requests,
    receipts,
    drafts,
    typing,
    outbound,
    actions,
    edits,
    forwarding: new Forwarding(core, kinds, outbound, edits),
    pinned: new PinnedMessages(core, chats, arrivals, outbound),
    timers: new Timers(core, chats, outbound),
    expiry: new Expiry(core, chats),
    mentionsIn: (chatId: string, text: string) => mentionsIn(people, chats.table.get(chatId), text),
    annotations: new Annotations(core, chats, arrivals, outbound),
    mergeHistory: (tx: Transaction, chatId: string, items: LoggedItem[], options?: { isFromArchive: boolean }) =>
      mergeHistory(tx, { userId: core.userId, chats, receipts }, chatId, items, options),
    groups,
    readers,
    repair,
    deliveries: new Deliveries(core, chats, readers, outbound),
    starter,
    start: (others: Person[], title?: string) => starter.start(others, title),
    findItem: (chatId: string, key: string) => core.store.transact((tx) => chats.timelines.find(tx, chatId, key)),
    windowOn: (chatId: string) => new TimelineWindow(core, chats, chatId),
    searchIndex,
    search: (query: string, chatId: string | undefined, onHits: (hits: SearchHit[]) => boolean) =>
      attempt(() =>
        searchMessages(
          { store: core.store, clock: core.clock, chats, kinds, index: searchIndex },
          query,
          chatId,
          onHits,
        ),
      ),
  };
}

export type ChatFeature = ReturnType<typeof createChat>;
