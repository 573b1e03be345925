import type { Delivery } from '@eme/protocol/core/envelope/format';
import type { LogEntry } from '@eme/protocol/core/logs';
import { messageKeyOf } from '@eme/protocol/features/chat/content';
import { CHAT_EVENTS, hasTarget, type ChatClass } from '@eme/protocol/features/chat/messages';
import type { Core } from '../../core/core';
import type { Table } from '../../core/store/table';
import type { Transaction } from '../../core/store/transaction';
import type { People } from '../people/people';
import type { Verification } from '../trust/verification';
import type { Arrival, Arrivals } from './arrivals';
import type { Chats } from './chats';
import type { SetAside } from './model';
import type { Readers } from './readers';
import type { Requests } from './requests';

type Entry = LogEntry<Delivery & { inPlace?: boolean }>;

/** Finds the line for an entry of an unknown type again, once an update has made it readable. */
const placeholderKeyOf = ({ at, seq }: LogEntry) => `${at.toString(16).padStart(12, '0')}-${seq}`;

/** Opens the entries of conversations' logs, and decides which are let in. One's own come this way too. */
export class Inbound {
  /** The ids of messages being sent that some member's device gets no key for. */
  readonly partlySkipped = new Set<string>();
  /** What verified contacts' unknown devices sent. It is kept opened, since day keys do not wait for the user. */
  private readonly held: Table<{ deviceId: string; arrival: Arrival }>;

  constructor(
    private readonly core: Pick<Core, 'userId' | 'lifetime' | 'store' | 'logs' | 'pins' | 'sealer' | 'settings'>,
    private readonly people: People,
    private readonly verification: Verification,
    private readonly chats: Chats,
    private readonly readers: Readers,
    private readonly requests: Requests,
    private readonly arrivals: Arrivals,
  ) {
    this.held = core.store.table('held-arrivals', 4);
    const prepare = (entries: Entry[]) => this.prepare(entries);
    for (const [name, event] of Object.entries(CHAT_EVENTS)) {
      core.logs.on(event, { prepare, apply: (tx, entry) => this.apply(tx, name as ChatClass, entry) });
    }
    core.logs.onUnparsed({
      prepare: (entries) => chats.ensure(entries.map(({ logId }) => logId)),
      apply: (tx, entry) => this.setAside(tx, entry, { reason: 'unknown_format' }, placeholderKeyOf(entry)),
      withdraw: async (tx, entry) => {
        const found = await chats.timelines.find(tx, entry.logId, placeholderKeyOf(entry));
        if (found) await chats.replace(tx, entry.logId, found, null);
      },
    });
    core.settings.values.subscribe(() => this.held.entries().size > 0 && core.lifetime.background(this.release()));
  }

  private async prepare(entries: Entry[]) {
    const senderIds = entries.map(({ data }) => data.header.senderId);
    await Promise.all([this.readers.ensure(entries.map(({ logId }) => logId)), this.core.pins.ensure(senderIds)]);
    await this.people.ensure(senderIds);
  }

  private async apply(tx: Transaction, name: ChatClass, entry: Entry) {
    const { core, chats } = this;
    const { logId: chatId, seq, at, data: delivery } = entry;
    const { id, senderId, target, expiresAt } = delivery.header;
    const key = messageKeyOf(senderId, id);
    const isOwn = senderId === core.userId;
    const chat = chats.table.get(chatId, tx);
    if (!chat) return;
    if (await chats.timelines.hasSeen(tx, chatId, key)) {
      const found = await chats.timelines.find(tx, chatId, key);
      return found?.item.type === 'set-aside' ? undefined : this.arrivals.noteRepeat(tx, chatId, seq, found);
    }

    const opened = await core.sealer.open(delivery, { class: name, scope: chatId }, this.arrivals.schemaOf(name), tx);
    if (!opened.ok) {
      const wasSkipped = 'reason' in delivery.wrap;
      if (wasSkipped && name !== 'message') return;
      // A skipped message keeps its own key, so that handed-over history can fill its place.
      return this.setAside(
        tx,
        entry,
        { senderId, reason: opened.reason, json: opened.json, expiresAt },
        wasSkipped ? key : undefined,
      );
    }
    if (!(await this.readers.admits(tx, chat, delivery.header)) || (hasTarget(name) && !target))
      return this.setAside(tx, entry, { reason: 'forged' });
    if (!isOwn && (name === 'message' ? !(await this.requests.admits(tx, chat, at)) : chat.state === 'declined'))
      return;
    if (!chat.onServer) chats.table.patch(tx, chatId, { onServer: true });
    if (name !== 'message') await chats.timelines.markSeen(tx, chatId, key);

    const skippedSome = (isOwn && this.partlySkipped.has(id)) || undefined;
    const { inPlace, header } = delivery;
    const addressed = header.firstAddressed ?? header.addressed;
    const { content } = opened;
    const arrival = {
      class: name,
      chatId,
      seq,
      at,
      id,
      senderId,
      content,
      target,
      inPlace,
      expiresAt,
      addressed,
      skippedSome,
    };
    if (!this.verification.awaitsApproval(senderId, opened.senderDeviceId)) return this.arrivals.apply(tx, arrival);
    this.held.put(tx, `${chatId}/${seq}`, { deviceId: opened.senderDeviceId, arrival });
    if (name === 'message') await this.setAside(tx, entry, { senderId, reason: 'held', expiresAt }, key);
  }

  private release() {
    return this.core.store.transact(async (tx) => {
      for (const [id, { deviceId, arrival }] of [...this.held.entries(tx)].sort(
        ([, a], [, b]) => a.arrival.seq - b.arrival.seq,
      )) {
        if (this.verification.awaitsApproval(arrival.senderId, deviceId)) continue;
        this.held.remove(tx, id);
        await this.arrivals.apply(tx, arrival);
      }
    });
  }

  /** Leaves a line for an entry that cannot be shown. It gets a new key by default, so that a forgery cannot take a real message's place. */
  private async setAside(
    tx: Transaction,
    { logId, seq, at }: LogEntry,
    why: Pick<SetAside, 'senderId' | 'reason' | 'json' | 'expiresAt'>,
    key = this.chats.newId(),
  ) {
    const chat = this.chats.table.get(logId, tx);
    if (!chat || !(await this.requests.admits(tx, chat, at))) return;
    await this.chats.add(tx, logId, { ...why, type: 'set-aside', key, seq, at });
  }
}
