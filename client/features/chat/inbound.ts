import type { Delivery } from '@eme/protocol/core/envelope/format';
import type { LogEntry } from '@eme/protocol/core/logs';
import { messageKeyOf } from '@eme/protocol/features/chat/content';
import { CHAT_EVENTS, hasTarget, type ChatClass } from '@eme/protocol/features/chat/messages';
import type { Core } from '../../core/core';
import type { Transaction } from '../../core/store/transaction';
import type { People } from '../people';
import type { Arrivals } from './arrivals';
import type { Chats } from './chats';
import type { SetAside } from './model';
import type { Readers } from './readers';
import type { Repair } from './repair/repair';
import type { Requests } from './requests';

type Entry = LogEntry<Delivery & { inPlace?: boolean }>;
type Unshown = Pick<SetAside, 'senderId' | 'reason' | 'json' | 'expiresAt'>;

/** Finds the line for an entry of an unknown type again, once an update has made it readable. */
const placeholderKeyOf = ({ at, seq }: LogEntry) => `${at.toString(16).padStart(12, '0')}-${seq}`;

/** Opens the entries of conversations' logs, and decides which are let in. One's own come this way too. */
export class Inbound {
  /** The ids of messages being sent that some member's device gets no key for. */
  readonly partlySkipped = new Set<string>();

  constructor(
    private readonly core: Pick<Core, 'userId' | 'logs' | 'sealer'>,
    private readonly people: People,
    private readonly chats: Chats,
    private readonly readers: Readers,
    private readonly requests: Requests,
    private readonly arrivals: Arrivals,
    private readonly repair: Repair,
  ) {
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
  }

  private async prepare(entries: Entry[]) {
    const headers = entries.map(({ data }) => data.header);
    // The chats come first, so that a changed safety number finds them and leaves its line.
    await this.readers.ensure(entries.map(({ logId }) => logId));
    await Promise.all([
      this.core.sealer.prepareToOpen(entries.map(({ data }) => data)),
      this.people.ensure(headers.map(({ senderId }) => senderId)),
    ]);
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

    // It was not meant for the user, so nothing is missing and nobody would repair it.
    if (await this.readers.wasWaitingFor(tx, chatId, delivery)) return;

    const opened = await core.sealer.open(delivery, { class: name, scope: chatId }, this.arrivals.schemaOf(name), tx);
    // Of what a removed device sends, only a message is shown, since its date is only the server's word.
    // An edit or a deletion may be from before the removal, and then the sender's other devices can tell.
    if (!opened.ok && opened.reason === 'removed_device' && name !== 'message') return this.noteMissed(tx, name, entry);
    if (!opened.ok && opened.reason !== 'removed_device') {
      const why = { senderId, reason: opened.reason, json: opened.json, expiresAt };
      const canBeRepaired = 'reason' in delivery.wrap || opened.reason === 'key_destroyed';
      return canBeRepaired ? this.leaveToRepair(tx, name, entry, why) : this.setAside(tx, entry, why);
    }
    if (hasTarget(name) && !target) return this.setAside(tx, entry, { reason: 'forged' });
    if (!(await this.readers.admits(tx, chat, delivery.header))) {
      const why = { reason: 'forged', expiresAt } as const;
      // In a group, the user may yet confirm the sender.
      return chat.type === 'group' ? this.leaveToRepair(tx, name, entry, why) : this.setAside(tx, entry, why);
    }
    if (!isOwn && (name === 'message' ? !(await this.requests.admits(tx, chat, at)) : chat.state === 'declined'))
      return;
    const writer = { senderId, identityKey: delivery.header.senderKey.identityKey };
    // It is asked for again once the user has accepted the change.
    if (name !== 'message' && !(await this.readers.mayChange(tx, chatId, writer, target)))
      return this.noteMissed(tx, name, entry);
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
      firstSeq: header.firstSeq,
      at,
      id,
      senderId,
      content,
      target,
      inPlace,
      expiresAt,
      addressed,
      isResent: header.firstAddressed !== undefined,
      skippedSome,
      unacceptedIdentity: name === 'message' ? this.readers.unacceptedIdentityOf(tx, chatId, writer) : undefined,
    };
    await this.arrivals.apply(tx, opened.ok ? arrival : { ...arrival, fromUnlistedDevice: true });
  }

  /** A message's line takes the message's own key, so that a repair or the archive can fill its place. */
  private async leaveToRepair(tx: Transaction, name: ChatClass, entry: Entry, why: Unshown) {
    const { header } = entry.data;
    if (name === 'message') await this.setAside(tx, entry, why, messageKeyOf(header.senderId, header.id));
    await this.noteMissed(tx, name, entry);
  }

  private noteMissed(tx: Transaction, name: ChatClass, { logId, seq, at, data: { header } }: Entry) {
    const addressed = header.firstAddressed ?? header.addressed;
    return this.repair.noteMissed(tx, logId, { ...header, class: name, addressed, seq, at });
  }

  /** Leaves a line for an entry that cannot be shown. It gets a new key by default, so that a forgery cannot take a real message's place. */
  private async setAside(tx: Transaction, { logId, seq, at }: LogEntry, why: Unshown, key = this.chats.newId()) {
    const chat = this.chats.table.get(logId, tx);
    if (!chat || !(await this.requests.admits(tx, chat, at))) return;
    await this.chats.add(tx, logId, { ...why, type: 'set-aside', key, seq, at });
  }
}
