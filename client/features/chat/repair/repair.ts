import { chunk, groupBy, unique } from '@eme/protocol/core/collections';
import type { EnvelopeHeader } from '@eme/protocol/core/envelope/format';
import { DAY } from '@eme/protocol/core/time';
import { editContentSchema, messageKeyOf } from '@eme/protocol/features/chat/content';
import { KEYS_PER_REQUEST, REPAIR_WINDOW_MS, type EarlierMessage } from '@eme/protocol/features/chat/repair';
import type { Core } from '../../../core/core';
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
import { findEarlierMessages } from './earlier-messages';
import { sendersPartOf, type Correspondent, type RepairAnswer, type RepairChannel } from './repair-channel';

/** A request waits in the other's log, and is repeated in case their devices have changed unnoticed. */
const ASK_AGAIN_MS = DAY;
/** Any member can pass on a group's profile, so a few are enough to ask. */
const MEMBERS_ASKED_FOR_PROFILE = 3;

/** A message that this device could not open, or whose edit or deletion it could not. */
interface Wanted extends Omit<EarlierMessage, 'expiresAt'> {
  chatId: string;
  notedAt: number;
  askedAt?: number;
}

export const wantedIdOf = (chatId: string, key: string) => `${chatId}/${key}`;
const keyOf = ({ senderId, id }: Pick<Wanted, 'senderId' | 'id'>) => messageKeyOf(senderId, id);

interface Parts {
  chats: Chats;
  groups: GroupStore;
  readers: Readers;
  receipts: Receipts;
  arrivals: Arrivals;
  channel: RepairChannel;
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
  /** The device id under which the earlier messages were looked for. */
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
      if (this.searchedAs.get() !== core.deviceId) await this.noteEarlierMessages();
      await this.askForMessages();
      await this.askForProfiles();
    });
    sync.finished.listen(this.resume);
    settings.approval.rows.subscribe(this.resume);
    core.deviceLists.onDeviceAdded((tx, userId) => this.askAgain(tx, userId));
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

  /** For an entry of a conversation's log that this device could not take. */
  async noteMissed(tx: Transaction, chatId: string, header: EnvelopeHeader, { seq, at }: { seq: number; at: number }) {
    const { senderId, target, class: name } = header;
    const id = name === 'message' ? header.id : target;
    const item = id && (await this.parts.chats.timelines.find(tx, chatId, messageKeyOf(senderId, id)))?.item;
    if (!item || (target && item.type !== 'message')) return;
    const addressed = header.firstAddressed ?? header.addressed;
    this.want(tx, chatId, { id, senderId, seq, at, addressed });
  }

  private want(tx: Transaction, chatId: string, { id, senderId, seq, at, addressed }: EarlierMessage) {
    const wanted = { chatId, id, senderId, seq, at, addressed, notedAt: this.core.clock.now() };
    this.wanted.put(tx, wantedIdOf(chatId, keyOf(wanted)), wanted);
    tx.afterCommit(this.resume);
  }

  /** Their new device cannot open the earlier request, and the one that could may be lost. */
  private askAgain(tx: Transaction, senderId: string) {
    const asked = this.wanted.all(tx).filter((wanted) => wanted.senderId === senderId);
    for (const wanted of asked) this.wanted.patch(tx, wantedIdOf(wanted.chatId, keyOf(wanted)), { askedAt: undefined });
    if (asked.length > 0) tx.afterCommit(this.resume);
  }

  private get hasOtherDevices() {
    return this.core.deviceLists.deviceIdsOf(this.core.userId).length > 1;
  }

  /** The sender answers only the identity that they wrote to, so someone who has started over does not ask. */
  private async canAskSender(tx: Transaction, chat: Chat, { senderId, addressed, at }: Omit<EarlierMessage, 'id'>) {
    const { userId, clock, deviceLists } = this.core;
    if (senderId === userId || !isMemberOf(chat, senderId) || clock.now() - at >= REPAIR_WINDOW_MS) return false;
    return chat.type === 'direct'
      ? addressed === deviceLists.identityOf(userId, tx)
      : this.parts.readers.wasAddressed(tx, chat, addressed, userId);
  }

  /** Each gets a line that keeps its place, and that stays as the gap if nobody answers. */
  private async noteEarlierMessages() {
    const { store, userId, deviceId } = this.core;
    const { chats, receipts, readers } = this.parts;
    for await (const { chatId, messages } of findEarlierMessages(this.core, chats)) {
      await readers.ensure([chatId]);
      await store.transact(async (tx) => {
        const chat = chats.table.get(chatId, tx);
        if (!chat || chat.state === 'declined') return;
        const gaps: (SetAside & { seq: number })[] = [];
        for (const message of messages) {
          const { senderId, seq, at, expiresAt } = message;
          const key = keyOf(message);
          const canArrive = this.hasOtherDevices || (await this.canAskSender(tx, chat, message));
          if (!canArrive || (await chats.timelines.hasSeen(tx, chatId, key))) continue;
          gaps.push({ type: 'set-aside', reason: 'earlier', key, senderId, seq, at, expiresAt });
          this.want(tx, chatId, message);
        }
        if (gaps.length > 0) await mergeHistory(tx, { userId, chats, receipts }, chatId, gaps);
      });
    }
    await store.transact((tx) => this.searchedAs.set(tx, deviceId));
  }

  private async askForMessages() {
    const { store, clock, userId } = this.core;
    const due = this.wanted.all().filter(({ askedAt }) => clock.now() - (askedAt ?? -Infinity) >= ASK_AGAIN_MS);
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
      if (this.hasOtherDevices) await this.ask(chatId, userId, asked.map(keyOf));
      for (const [senderId, theirs] of groupBy(ofSenders, (wanted) => wanted.senderId))
        await this.ask(chatId, senderId, theirs.map(keyOf));

      await store.transact((tx) => {
        for (const wanted of asked) {
          const id = wantedIdOf(chatId, keyOf(wanted));
          const hasHope =
            (this.hasOtherDevices || ofSenders.includes(wanted)) && clock.now() - wanted.notedAt < REPAIR_WINDOW_MS;
          if (this.wanted.get(id, tx) !== wanted) continue;
          if (hasHope) this.wanted.patch(tx, id, { askedAt: clock.now() });
          else this.wanted.remove(tx, id);
        }
      });
    }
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
        await this.ask(groupId, id, [], true);
      await store.transact((tx) => this.profileRequests.put(tx, groupId, { hash, askedAt: clock.now() }));
    }
  }

  private async ask(chatId: string, userId: string, keys: string[], wantsProfile = false) {
    const { deviceLists, identities } = this.core;
    const batches = wantsProfile ? [keys] : chunk(keys, KEYS_PER_REQUEST);
    if (batches.length > 0) await deviceLists.refresh([userId]);
    // Naming an identity overrides an unanswered change, so only an accepted one is asked.
    const to = { userId, identity: identities.acceptedOf(userId) };
    for (const some of batches)
      await this.parts.channel.send(chatId, to, { type: 'request', keys: some, wantsProfile });
  }

  /** Only what was asked for is taken, and from another person only what they wrote themselves. */
  private async take(
    tx: Transaction,
    chat: Chat,
    from: Correspondent,
    { messages, deletedKeys, profile }: RepairAnswer,
  ) {
    const { userId, clock } = this.core;
    const { chats, groups, receipts, arrivals } = this.parts;
    const chatId = chat.id;
    const isOwn = from.userId === userId;
    const claim = (key: string) => {
      const wanted = this.wanted.get(wantedIdOf(chatId, key), tx);
      if (!wanted || !(isOwn || wanted.senderId === from.userId)) return undefined;
      this.wanted.remove(tx, wantedIdOf(chatId, key));
      return wanted;
    };
    if (chat.state === 'declined') return;
    if (profile) await groups.offerProfile(tx, chatId, profile);
    for (const { senderId, id, at } of deletedKeys.flatMap((key) => claim(key) ?? []))
      await arrivals.delete(tx, { chatId, senderId, target: id, at });

    const arrived: StoredMessage[] = [];
    for (const message of messages) {
      const held = (await chats.timelines.find(tx, chatId, message.key))?.item;
      // A device that has missed the same edit has nothing to tell.
      if (held?.type === 'message' && (message.editSeq ?? 0) <= (held.editSeq ?? 0)) continue;
      const wanted = claim(message.key);
      if (!wanted || (message.expiresAt ?? Infinity) <= clock.now()) continue;
      const edit = editContentSchema.safeParse(message.content).data;
      const { seq, at } = wanted;
      if (held?.type !== 'message') arrived.push(isOwn ? message : { ...sendersPartOf(message), seq, at });
      else if (edit) await changeMessage(tx, chats, chatId, message.key, { type: 'edit', seq, at, content: edit });
    }
    if (arrived.length > 0) await mergeHistory(tx, { userId, chats, receipts }, chatId, arrived);
  }
}
