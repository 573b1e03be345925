import { chunk, groupBy, unique } from '@eme/protocol/core/collections';
import { DAY } from '@eme/protocol/core/time';
import { editContentSchema, messageKeyOf } from '@eme/protocol/features/chat/content';
import { hasTarget, isChatClass } from '@eme/protocol/features/chat/messages';
import { KEYS_PER_REQUEST, REPAIR_WINDOW_MS, type EarlierEntry } from '@eme/protocol/features/chat/repair';
import type { Core } from '../../../core/core';
import { notePassedHeads } from '../../../core/keys/passed-heads';
import type { StoredValue } from '../../../core/store/stored-value';
import type { Table } from '../../../core/store/table';
import type { Transaction } from '../../../core/store/transaction';
import { CatchUp } from '../../../core/sync/catch-up';
import type { Arrivals } from '../arrivals';
import type { Chats } from '../chats';
import type { GroupStore } from '../groups/group-store';
import { mergeHistory } from '../merge-history';
import { changeMessage } from '../message-changes';
import { isMemberOf, otherMemberIds, type Chat, type SetAside, type StoredMessage } from '../model';
import type { Readers } from '../readers';
import type { Receipts } from '../receipts';
import { earlierEntriesOf } from './earlier-entries';
import type { MarkIndex } from './mark-index';
import {
  sendersPartOf,
  type Correspondent,
  type RepairAnswer,
  type RepairChannel,
  type RepairRequest,
} from './repair-channel';

/** A request waits in the other's log, and is repeated in case their devices have changed unnoticed. */
const ASK_AGAIN_MS = DAY;
/** Nobody answers for a mark that a later one has replaced, so silence is usual. */
const ASK_AGAIN_FOR_MARK_MS = 7 * DAY;
/** Any member can pass on a group's profile, so a few are enough to ask. */
const MEMBERS_ASKED_FOR_PROFILE = 3;

type Origin = Pick<EarlierEntry, 'senderId' | 'seq' | 'at' | 'addressed'>;

/** A mark that this device could not open, or a message that it could not, or whose edit or deletion it could not. */
interface Wanted extends Origin {
  /** The message's id. A mark has none here, and is known by its place in the log. */
  id?: string;
  chatId: string;
  notedAt: number;
  askedAt?: number;
}

export const wantedIdOf = (chatId: string, keyOrSeq: string | number) => `${chatId}/${keyOrSeq}`;
const rowIdOf = ({ chatId, senderId, id, seq }: Wanted) => wantedIdOf(chatId, id ? messageKeyOf(senderId, id) : seq);

const requestsFor = (all: Wanted[]): RepairRequest[] =>
  chunk(all, KEYS_PER_REQUEST).map((some) => ({
    type: 'request',
    keys: some.flatMap(({ senderId, id }) => (id ? messageKeyOf(senderId, id) : [])),
    markSeqs: some.flatMap(({ id, seq }) => (id ? [] : seq)),
    wantsProfile: false,
  }));

const PROFILE_REQUEST: RepairRequest = { type: 'request', keys: [], markSeqs: [], wantsProfile: true };

interface Parts {
  chats: Chats;
  groups: GroupStore;
  readers: Readers;
  receipts: Receipts;
  arrivals: Arrivals;
  channel: RepairChannel;
  marks: MarkIndex;
}

type Needs =
  | 'userId'
  | 'deviceId'
  | 'lifetime'
  | 'clock'
  | 'store'
  | 'api'
  | 'logs'
  | 'outbox'
  | 'sync'
  | 'settings'
  | 'deviceLists'
  | 'identities';

/** Asks the user's other devices, and the sender's, for what this device could not open. */
export class Repair {
  readonly wanted: Table<Wanted>;
  /** While the archive is being read, most of what is missing is about to arrive. Call `resume` when that ends. */
  isHistoryArriving = () => false;
  private readonly profileRequests: Table<{ hash: string | null | undefined; askedAt: number }>;
  /** The device id under which the earlier entries were looked for. */
  private readonly searchedAs: StoredValue<string | null>;
  private readonly catchUp: CatchUp;

  constructor(
    private readonly core: Pick<Core, Needs>,
    private readonly parts: Parts,
  ) {
    const { store, sync, settings, lifetime } = core;
    this.wanted = store.table('repair-wanted', 16);
    this.profileRequests = store.table('repair-profile-requests');
    this.searchedAs = store.value<string | null>('repair-searched-as', null);
    const canAsk = () => sync.phase.getState() === 'synced' && settings.access === 'approved' && !lifetime.ended;
    this.catchUp = new CatchUp(lifetime, canAsk, async () => {
      if (this.isHistoryArriving()) return;
      if (this.searchedAs.get() !== core.deviceId) await this.noteEarlierEntries();
      await this.askForEntries();
      await this.askForProfiles();
    });
    sync.finished.listen(this.resume);
    // Only a device that is online is told of someone's new device.
    sync.afterLogs(() =>
      core.deviceLists.refresh(this.wanted.all().flatMap(({ senderId, askedAt }) => (askedAt ? senderId : []))),
    );
    settings.approval.rows.subscribe(this.resume);
    const askSenderAgain = (tx: Transaction, userId: string) =>
      this.askAgain(tx, ({ senderId }) => senderId === userId);
    // Their new device cannot open the earlier request, and the one that could may be lost.
    core.deviceLists.onDeviceAdded(askSenderAgain);
    core.identities.accepted.listen(askSenderAgain);
    sync.onRestored(() => store.transact((tx) => this.askAgain(tx, () => true)));
    parts.marks.onAdded = (tx, chatId, seq) => this.wanted.remove(tx, wantedIdOf(chatId, seq));
    parts.groups.changed.listen(this.resume);
    parts.channel.onAnswer = (tx, chat, from, answer) => this.take(tx, chat, from, answer);
    parts.chats.timelines.onWrite((tx, chatId, before, after) => {
      if (before?.type === 'set-aside' && after?.type !== 'set-aside')
        this.wanted.remove(tx, wantedIdOf(chatId, before.key));
    });
  }

  readonly resume = () => {
    const { outbox } = this.core;
    void this.catchUp.run();
    if (outbox.items.all().some(({ reason }) => reason === 'archive_not_here')) outbox.wake();
  };

  /** For an entry of a conversation's log that this device could not take. A message must have its line already. */
  async noteMissed(tx: Transaction, chatId: string, entry: EarlierEntry) {
    const { class: name, senderId, seq } = entry;
    if (!isChatClass(name)) return;
    if (name !== 'message' && !hasTarget(name)) {
      if (!(await this.parts.marks.find(tx, chatId, seq))) this.want(tx, chatId, entry);
      return;
    }
    const id = name === 'message' ? entry.id : entry.target;
    const item = id && (await this.parts.chats.timelines.find(tx, chatId, messageKeyOf(senderId, id)))?.item;
    if (!item) return;
    if (name === 'message' || (item.type === 'message' && (name === 'deletion' || seq > (item.editSeq ?? 0))))
      this.want(tx, chatId, entry, id);
  }

  private want(tx: Transaction, chatId: string, { senderId, seq, at, addressed }: Origin, id?: string) {
    const wanted = { chatId, id, senderId, seq, at, addressed, notedAt: this.core.clock.now() };
    if (seq <= (this.wanted.get(rowIdOf(wanted), tx)?.seq ?? 0)) return;
    this.wanted.put(tx, rowIdOf(wanted), wanted);
    tx.afterCommit(this.resume);
  }

  private askAgain(tx: Transaction, isConcerned: (wanted: Wanted) => boolean) {
    const asked = this.wanted.all(tx).filter(isConcerned);
    for (const wanted of asked) this.wanted.patch(tx, rowIdOf(wanted), { askedAt: undefined });
    if (asked.length > 0) tx.afterCommit(this.resume);
  }

  private get hasOtherDevices() {
    return this.core.deviceLists.deviceIdsOf(this.core.userId).length > 1;
  }

  /** The sender answers only the identity that they wrote to, so someone who has started over does not ask. */
  private async canAskSender(tx: Transaction, chat: Chat, { senderId, addressed, at }: Origin) {
    const { userId, clock, deviceLists } = this.core;
    if (senderId === userId || !isMemberOf(chat, senderId) || clock.now() - at >= REPAIR_WINDOW_MS) return false;
    return chat.type === 'direct'
      ? addressed === deviceLists.identityOf(userId, tx)
      : this.parts.readers.wasAddressed(tx, chat, addressed, userId);
  }

  /** Each missing message gets a line that keeps its place, and that stays as the gap if nobody answers. */
  private async noteEarlierEntries() {
    const { api, store, userId, deviceId } = this.core;
    const { chats, receipts, readers } = this.parts;
    const chatIds = chats.table
      .all()
      .flatMap(({ id, onServer, state }) => (onServer && state !== 'declined' ? id : []));
    for await (const { chatId, entries } of earlierEntriesOf(api, chatIds)) {
      await readers.ensure([chatId]);
      await store.transact(async (tx) => {
        const chat = chats.table.get(chatId, tx);
        if (!chat || chat.state === 'declined') return;
        const keyOf = ({ senderId, id }: EarlierEntry) => messageKeyOf(senderId, id);
        await chats.timelines.prefetchKeys(tx, chatId, entries.map(keyOf));
        const gaps: (SetAside & { seq: number })[] = [];
        for (const entry of entries) {
          const { senderId, seq, at, expiresAt } = entry;
          const key = keyOf(entry);
          if (chats.wasDeleted(tx, chatId, entry) || (await chats.timelines.hasSeen(tx, chatId, key))) continue;
          if (!this.hasOtherDevices && !(await this.canAskSender(tx, chat, entry))) continue;
          if (entry.class === 'message') {
            gaps.push({ type: 'set-aside', reason: 'earlier', key, senderId, seq, at, expiresAt });
            this.want(tx, chatId, entry, entry.id);
          } else await this.noteMissed(tx, chatId, entry);
        }
        if (gaps.length > 0) await mergeHistory(tx, { userId, chats, receipts }, chatId, gaps);
      });
    }
    await store.transact((tx) => this.searchedAs.set(tx, deviceId));
  }

  private async askForEntries() {
    const { store, clock, userId } = this.core;
    const isDue = ({ id, askedAt = -Infinity }: Wanted) =>
      clock.now() - askedAt >= (id ? ASK_AGAIN_MS : ASK_AGAIN_FOR_MARK_MS);
    const due = this.wanted.all().filter(isDue);
    for (const [chatId, all] of groupBy(due, (wanted) => wanted.chatId)) {
      const ofSenders: Wanted[] = [];
      const waitsForSender = new Set<Wanted>();
      await store.transact(async (tx) => {
        const chat = this.parts.chats.table.get(chatId, tx);
        for (const wanted of all) {
          if (chat && (await this.canAskSender(tx, chat, wanted))) ofSenders.push(wanted);
          // The user may still confirm this sender.
          else if (this.parts.groups.table.get(chatId, tx)?.unconfirmedIds.includes(wanted.senderId))
            waitsForSender.add(wanted);
        }
      });
      const asked = all.filter((wanted) => !waitsForSender.has(wanted));
      if (this.hasOtherDevices) await this.ask(chatId, userId, requestsFor(asked));
      // A large group can use up the rate of sending, so each sender who has been asked is recorded at once.
      for (const [senderId, theirs] of groupBy(ofSenders, (wanted) => wanted.senderId)) {
        await this.ask(chatId, senderId, requestsFor(theirs));
        await this.noteAsked(theirs, true);
      }
      await this.noteAsked(asked, this.hasOtherDevices);
    }
  }

  /** A row that has changed since it was read is left as it is. */
  private noteAsked(asked: Wanted[], canBeAnswered: boolean) {
    const { store, clock } = this.core;
    return store.transact((tx) => {
      for (const wanted of asked) {
        const id = rowIdOf(wanted);
        if (this.wanted.get(id, tx) !== wanted) continue;
        const hasHope = canBeAnswered && clock.now() - wanted.notedAt < REPAIR_WINDOW_MS;
        if (hasHope) this.wanted.patch(tx, id, { askedAt: clock.now() });
        else this.wanted.remove(tx, id);
      }
    });
  }

  private async askForProfiles() {
    const { store, logs, clock, userId } = this.core;
    const { groups, chats } = this.parts;
    for (const [groupId, { profileHash: hash, voucher }] of groups.table.entries()) {
      const chat = chats.table.get(groupId);
      const last = this.profileRequests.get(groupId);
      const wasAsked = last?.hash === hash && clock.now() - last.askedAt < ASK_AGAIN_MS;
      if (!chat || !isMemberOf(chat, userId) || !groups.lacksProfile(groupId) || wasAsked) continue;
      // The profile is the entry after its revision, and may simply not have been read yet.
      await logs.catchUp([groupId]);
      if (!groups.lacksProfile(groupId)) continue;
      const likeliest = unique([voucher?.userId ?? userId, ...chat.adminIds, ...chat.memberIds]);
      const memberIds = likeliest.filter((id) => otherMemberIds(chat, userId).includes(id));
      for (const id of [userId, ...memberIds.slice(0, MEMBERS_ASKED_FOR_PROFILE)])
        await this.ask(groupId, id, [PROFILE_REQUEST]);
      await store.transact((tx) => this.profileRequests.put(tx, groupId, { hash, askedAt: clock.now() }));
    }
  }

  private async ask(chatId: string, userId: string, requests: RepairRequest[]) {
    const { readers, channel } = this.parts;
    if (requests.length > 0) await this.core.deviceLists.refresh([userId]);
    const to = { userId, identity: readers.readerIdentityIn(chatId, userId) };
    for (const request of requests) await channel.send(chatId, to, request);
  }

  /** Only what was asked for is taken, and from another person only what they wrote themselves. */
  private async take(tx: Transaction, chat: Chat, from: Correspondent, answer: RepairAnswer) {
    const { userId, clock } = this.core;
    const { chats, groups, receipts, arrivals } = this.parts;
    const chatId = chat.id;
    const isOwn = from.userId === userId;
    const wantedFor = (keyOrSeq: string | number) => {
      const wanted = this.wanted.get(wantedIdOf(chatId, keyOrSeq), tx);
      return isOwn || wanted?.senderId === from.userId ? wanted : undefined;
    };
    const settle = (wanted: Wanted) => this.wanted.remove(tx, rowIdOf(wanted));
    if (chat.state === 'declined') return;
    if (isOwn) notePassedHeads(this.core, tx, answer.heads, from.deviceId);
    if (answer.profile) await groups.offerProfile(tx, chatId, answer.profile);
    for (const wanted of answer.deletedKeys.flatMap((key) => wantedFor(key) ?? [])) {
      settle(wanted);
      await arrivals.delete(tx, { chatId, senderId: wanted.senderId, target: wanted.id, at: wanted.at });
    }

    const arrived: StoredMessage[] = [];
    for (const message of answer.messages) {
      const wanted = wantedFor(message.key);
      if (!wanted) continue;
      const { seq, at } = wanted;
      const { editSeq = 0, firstEditSeq: firstSeq, expiresAt = Infinity } = message;
      const isHeld = (await chats.timelines.find(tx, chatId, message.key))?.item.type === 'message';
      // A device that has missed the same edit or deletion tells only a part, so the others are still waited for.
      if (!isHeld || editSeq >= seq) settle(wanted);
      if (expiresAt <= clock.now()) continue;
      const content = editContentSchema.safeParse(message.content).data;
      if (!isHeld) arrived.push(isOwn ? message : { ...sendersPartOf(message), seq, at });
      else if (content)
        await changeMessage(tx, chats, chatId, message.key, {
          type: 'edit',
          seq: Math.min(seq, editSeq),
          firstSeq,
          at,
          content,
        });
    }
    if (arrived.length > 0) await mergeHistory(tx, { userId, chats, receipts }, chatId, arrived);

    for (const { key, mark } of answer.marks) {
      const wanted = wantedFor(mark.seq);
      if (!wanted || !(isOwn || mark.type === 'pin' || mark.userId === from.userId)) continue;
      settle(wanted);
      await changeMessage(tx, chats, chatId, key, isOwn ? mark : { ...mark, sent: undefined });
    }
  }
}
