import { isRefusal } from '@eme/protocol/core/errors';
import type { StateUpdate, StateVersion } from '@eme/protocol/core/sealed-state';
import { HISTORY_CLASS, HISTORY_LIFETIME_MS, historyPartEvent, historySlotOf } from '@eme/protocol/features/trust/api';
import { coalesce } from '../../core/concurrency';
import type { Core } from '../../core/core';
import type { StoredValue } from '../../core/store/stored-value';
import type { Table } from '../../core/store/table';
import type { Transaction } from '../../core/store/transaction';
import type { ChatFeature } from '../chat/chat';
import type { People } from '../people/people';
import { cutPart, historyPartSchema, mergePart, readPart, sizeOf, type Stretch } from './history-parts';

interface Sending {
  number: number;
  /** Fixed before it is sent, so that sending it again after a crash covers the same messages. */
  part: Stretch[];
  rest: Stretch[];
  total: number;
}

export const progressOf = ({ rest, total }: Sending) => 1 - sizeOf(rest) / Math.max(1, total);

/** Hands this device's messages to a newly approved one, and takes them on that side. Either can stop, and carries on where it was. */
export class Handover {
  /** By the receiving device's id. */
  readonly sending: Table<Sending>;
  /** The next part that this device needs, and how much it has, from 0 to 1. */
  readonly receiving: StoredValue<{ deviceId?: string; next: number; progress: number }>;
  private readonly enqueue;

  constructor(
    private readonly core: Core,
    private readonly people: People,
    private readonly chat: ChatFeature,
  ) {
    this.sending = core.store.table('history-sending');
    this.receiving = core.store.value('history-receiving', { next: 0, progress: 0 });
    this.enqueue = core.outbox.define<null>(HISTORY_CLASS, ({ id }) => this.send(id), { untiring: true });
    core.sealer.addGate(
      ({ deviceId }, { header }) => header.class === HISTORY_CLASS && !header.scope.includes(deviceId),
    );

    const takeSoon = () => core.lifetime.background(this.take());
    core.sync.afterLogs(() => this.take());
    core.sync.onEvent(historyPartEvent, ({ delivery }) => void (delivery && 'box' in delivery.wrap && takeSoon()));
    const { standing } = core.settings;
    standing.rows.subscribe((now, before) => {
      const isJustApproved = standing.select(now).deviceId !== standing.select(before).deviceId;
      if (isJustApproved && core.sync.phase.getState() !== 'idle') takeSoon();
    });
  }

  begin(tx: Transaction, deviceId: string) {
    this.enqueue(tx, { id: deviceId, queue: `${HISTORY_CLASS}/${deviceId}`, payload: null });
  }

  /** An account's only device need not ask. */
  private isExpecting() {
    const { settings, pins, userId, deviceId } = this.core;
    const receiving = this.receiving.get();
    const isComplete = receiving.deviceId === deviceId && receiving.progress >= 1;
    return settings.access === 'approved' && !isComplete && Object.keys(pins.people.get(userId) ?? {}).length > 1;
  }

  private async send(deviceId: string) {
    const { store, states, settings, pins, clock, sync, userId } = this.core;
    await settings.flush();
    // What is sent must include all that came before the other device was added.
    if (!this.sending.get(deviceId)) await sync.run();
    while (pins.people.get(userId)?.[deviceId]?.listed && settings.isApproved(deviceId)) {
      const sending = this.sending.get(deviceId) ?? (await store.transact((tx) => this.plan(tx, deviceId)));
      const content = {
        progress: progressOf(sending),
        chats: await store.transact((tx) => readPart(tx, this.chat, sending.part)),
      };
      const slot = historySlotOf(deviceId, sending.number);
      await states.overwrite({
        slot,
        replaces: 0,
        content,
        userIds: [userId],
        expiresAt: clock.now() + HISTORY_LIFETIME_MS,
      });
      if (sending.rest.length === 0) break;
      await store.transact(async (tx) => {
        this.sending.put(tx, deviceId, {
          ...sending,
          number: sending.number + 1,
          ...(await cutPart(tx, this.chat, sending.rest)),
        });
      });
    }
    await store.transact((tx) => {
      this.sending.remove(tx, deviceId);
      this.core.outbox.items.remove(tx, deviceId);
    });
  }

  private async plan(tx: Transaction, deviceId: string): Promise<Sending> {
    const { table, timelines } = this.chat.chats;
    const chats = table.all(tx).filter(({ onServer, latest }) => onServer && latest);
    await timelines.prefetchBounds(
      tx,
      chats.map(({ id }) => id),
    );
    const all: Stretch[] = [];
    for (const { id: chatId } of chats.sort((a, b) => (b.lastActivityAt ?? 0) - (a.lastActivityAt ?? 0))) {
      const { first, next } = await timelines.boundsOf(tx, chatId);
      all.push({ chatId, from: first, to: next });
    }
    const sending = { number: 0, total: sizeOf(all), ...(await cutPart(tx, this.chat, all)) };
    this.sending.put(tx, deviceId, sending);
    return sending;
  }

  private readonly take = coalesce(async () => {
    if (!this.isExpecting()) return;
    // Parts that come out of turn are left on the server, and asked for again once the one before them is in.
    for (let isAdvancing = true; isAdvancing && this.isExpecting();) {
      isAdvancing = false;
      await this.core.states.catchUp([HISTORY_CLASS], [], async (updates) => {
        for (const update of updates) isAdvancing = (await this.takePart(update)) || isAdvancing;
      });
    }
  });

  private async takePart(update: StateUpdate): Promise<boolean> {
    const { states, settings, store, logs, userId, deviceId } = this.core;
    const before = this.receiving.get();
    const next = before.deviceId === deviceId ? before.next : 0;
    if (update.ownerId !== userId || update.slot !== historySlotOf(deviceId, next)) return false;
    const opened = await states.open(update, historyPartSchema);
    if (!opened?.ok || !settings.isApproved(opened.senderDeviceId)) return false;

    const part = opened.content;
    const chatIds = part.chats.map(({ chatId }) => chatId);
    // Whatever the logs have for this device goes in first, so that only older messages are put in front.
    await logs.catchUp(chatIds);
    await this.chat.chats.ensure(chatIds);
    await this.people.ensure(part.chats.flatMap(({ messages }) => messages.map(({ senderId }) => senderId)));
    await store.transact(async (tx) => {
      await mergePart(tx, this.chat, part);
      this.receiving.set(tx, { deviceId, next: next + 1, progress: part.progress });
    });
    await this.erase(update);
    return true;
  }

  private async erase({ slot, revision }: StateVersion) {
    // One that is left behind expires by itself.
    await this.core.states.erase(slot, revision).catch((error: unknown) => {
      if (!isRefusal(error, 'revision_conflict')) throw error;
    });
  }
}
