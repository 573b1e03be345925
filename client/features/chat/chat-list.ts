import { groupBy } from '@eme/protocol/core/collections';
import { MINUTE } from '@eme/protocol/core/time';
import { createStore } from 'zustand/vanilla';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { Transaction } from '../../core/store/transaction';
import type { Chats } from './chats';
import type { Edits } from './edits';
import { archivedChatKeyOf, markedUnreadKeyOf, muteKeyOf, pinnedChatKeyOf } from './list-settings';
import { chatIdOfQueue, type Chat } from './model';
import type { Receipts } from './receipts';

/** The order of the chats, and what the user has done to each: pinned, archived, marked unread or muted it. */
export class ChatList {
  private readonly ticks = createStore(() => 0);
  private readonly beingRead = createStore<string | null>(() => null);
  private cancelTick?: () => void;

  constructor(
    private readonly core: Pick<Core, 'clock' | 'lifetime' | 'store' | 'settings' | 'outbox'>,
    private readonly chats: Chats,
    private readonly receipts: Receipts,
    private readonly edits: Edits,
  ) {
    core.settings.values.subscribe(() => this.tickWhenAMuteEnds());
  }

  /** Calls back whenever an answer from this class may have changed, as when a mute ends. Gives the way to stop. */
  readonly subscribe = (onChange: () => void) => {
    const { settings, outbox } = this.core;
    const stores = [this.chats.table.rows, settings.values, outbox.items.rows, this.ticks, this.beingRead];
    const stops = stores.map((store) => store.subscribe(onChange));
    return () => stops.forEach((stop) => stop());
  };

  /** Pinned chats first, in the order that they were pinned; then the most recently active. */
  idsIn(place: 'main' | 'archived' | 'anywhere') {
    const unsent = this.unsentTimes();
    const rows = this.chats.table.all().flatMap((chat) => {
      if (chat.state !== 'active' || chat.lastActivityAt === null) return [];
      const activeAt = activityOf(chat, unsent);
      if (place !== 'anywhere' && this.isArchivedAt(chat.id, activeAt) !== (place === 'archived')) return [];
      const pinnedAt = this.core.settings.get(pinnedChatKeyOf(chat.id)) ?? Number.MAX_SAFE_INTEGER;
      return { id: chat.id, pinnedAt, activeAt: activeAt ?? chat.lastActivityAt };
    });
    return rows.sort((a, b) => a.pinnedAt - b.pinnedAt || b.activeAt - a.activeAt).map(({ id }) => id);
  }

  /** For the badge: unread chats that are neither muted nor archived. */
  countUnread() {
    const unread = this.chats.table.all().filter(({ id, state }) => state === 'active' && this.isUnread(id));
    return unread.filter(({ id }) => !this.chats.isMuted(id) && !this.marksOf(id).isArchived).length;
  }

  /** While its newest message is in view, a chat is not unread for the moment that marking one takes. Gives the way to stop. */
  showAsRead(chatId: string) {
    this.beingRead.setState(chatId, true);
    return () => this.beingRead.setState((current) => (current === chatId ? null : current), true);
  }

  isUnread(chatId: string) {
    if (chatId === this.beingRead.getState()) return false;
    return Boolean(this.chats.table.get(chatId)?.unread || this.core.settings.get(markedUnreadKeyOf(chatId)));
  }

  marksOf(chatId: string) {
    const { settings } = this.core;
    const chat = this.chats.table.get(chatId);
    const activeAt = chat && activityOf(chat, this.unsentTimes());
    const isMuted = this.chats.isMuted(chatId);
    const mute = settings.get(muteKeyOf(chatId));
    return {
      /** The time of what its row shows. An empty chat has none. */
      activeAt,
      isPinned: settings.get(pinnedChatKeyOf(chatId)) !== undefined,
      isArchived: this.isArchivedAt(chatId, activeAt),
      isUnread: this.isUnread(chatId),
      isMuted,
      mutedUntil: isMuted && typeof mute === 'number' ? mute : undefined,
      /** How it stands with the user's words that the server does not have yet. */
      unsent: chat && this.unsentStateOf(chat),
    };
  }

  /** A chat is pinned or archived, never both. */
  setPinned(chatId: string, isPinned: boolean) {
    const { settings, clock } = this.core;
    return this.edit((tx) => {
      settings.edit(tx, pinnedChatKeyOf(chatId), isPinned ? clock.now() : null);
      if (isPinned && settings.get(archivedChatKeyOf(chatId), tx)) settings.edit(tx, archivedChatKeyOf(chatId), null);
    });
  }

  setArchived(chatId: string, isArchived: boolean) {
    const { settings, clock } = this.core;
    const { activeAt = 0, isPinned } = this.marksOf(chatId);
    return this.edit((tx) => {
      settings.edit(tx, archivedChatKeyOf(chatId), isArchived ? Math.max(clock.now(), activeAt) : null);
      if (isArchived && isPinned) settings.edit(tx, pinnedChatKeyOf(chatId), null);
    });
  }

  /** Only a reminder for the user. The receipts that others have are not taken back. */
  setMarkedUnread(chatId: string, isMarked: boolean) {
    const { settings } = this.core;
    const key = markedUnreadKeyOf(chatId);
    return this.edit((tx) => {
      if (isMarked || settings.get(key, tx)) settings.edit(tx, key, isMarked || null);
    });
  }

  async markRead(chatId: string) {
    const unmarked = await this.setMarkedUnread(chatId, false);
    return unmarked.ok ? this.receipts.markRead(chatId) : unmarked;
  }

  /** With no length of time, until it is unmuted. */
  mute(chatId: string, forMs?: number) {
    const { settings, clock } = this.core;
    return this.edit((tx) => settings.edit(tx, muteKeyOf(chatId), forMs === undefined || clock.now() + forMs));
  }

  unmute(chatId: string) {
    return this.edit((tx) => this.core.settings.edit(tx, muteKeyOf(chatId), null));
  }

  private edit(change: (tx: Transaction) => void) {
    return attempt(() => this.core.store.transact(change));
  }

  private isArchivedAt(chatId: string, activeAt = 0) {
    const archivedAt = this.core.settings.get(archivedChatKeyOf(chatId));
    return archivedAt !== undefined && (activeAt <= archivedAt || this.chats.isMuted(chatId));
  }

  private unsentStateOf({ id, latest }: Chat) {
    const states = this.chats.unsentIn(id).map(({ state }) => state);
    if (latest && this.edits.unsent(latest.key)) states.push('sending');
    return (['failed', 'waiting', 'sending'] as const).find((state) => states.includes(state));
  }

  /** By chat, when its last unsent message was written. */
  private unsentTimes() {
    const byChat = groupBy(this.core.outbox.items.all(), ({ queue }) => chatIdOfQueue(queue));
    return new Map([...byChat].map(([chatId, items]) => [chatId, Math.max(...items.map(({ queuedAt }) => queuedAt))]));
  }

  private tickWhenAMuteEnds() {
    const { settings, clock, lifetime } = this.core;
    const waits = settings.idsOf(muteKeyOf).map((chatId) => Number(settings.get(muteKeyOf(chatId))) - clock.now());
    const coming = waits.filter((wait) => wait > 0);
    this.cancelTick?.();
    if (coming.length === 0) return;
    // A sleeping device holds its timers back, so one long wait would end late.
    this.cancelTick = lifetime.after(Math.min(MINUTE, ...coming), () => {
      this.ticks.setState((count) => count + 1);
      this.tickWhenAMuteEnds();
    });
  }
}

/** Worked out from what is there now, so that a message takes its time with it when it is deleted or taken back. */
const activityOf = ({ id, latest }: Chat, unsent: Map<string, number>) =>
  Math.max(unsent.get(id) ?? 0, latest?.at ?? 0) || undefined;
