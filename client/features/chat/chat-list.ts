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

type Place = 'main' | 'archived' | 'anywhere' | 'requests';

interface Arrangement {
  /** What it was worked out from. */
  sources: unknown[];
  /** When the next mute ends. */
  holdsUntil: number;
  ids: Record<Place, string[]>;
  unreadIds: Set<string>;
}

/** The order of the chats, and what the user has done to each: pinned, archived, marked unread or muted it. */
export class ChatList {
  private readonly ticks = createStore(() => 0);
  private readonly beingRead = createStore<string | null>(() => null);
  private arrangement?: Arrangement;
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

  /**
   * Pinned chats first, in the order that they were pinned; then the most recently active. Requests are newest first.
   * A list keeps its identity until something changes.
   */
  idsIn(place: Place) {
    return this.arranged().ids[place];
  }

  /** For the badge: unread chats that are neither muted nor archived. */
  countUnread() {
    const { unreadIds } = this.arranged();
    return unreadIds.size - Number(unreadIds.has(this.beingRead.getState() ?? ''));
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

  /** Screens ask many times for each change, and the chats are gone through once. */
  private arranged() {
    const { settings, outbox, clock } = this.core;
    const sources = [this.chats.table.rows, settings.values, outbox.items.rows].map((store) => store.getState());
    const held = this.arrangement;
    if (held?.sources.every((source, index) => source === sources[index]) && clock.now() < held.holdsUntil) return held;
    return (this.arrangement = { sources, holdsUntil: this.nextMuteEnd(), ...this.arrange() });
  }

  private arrange() {
    const { settings } = this.core;
    const unsent = this.unsentTimes();
    // Few chats have a mark, so the marks are listed and no chat is looked up for each.
    const pinTimes = new Map(settings.idsOf(pinnedChatKeyOf).map((id) => [id, settings.get(pinnedChatKeyOf(id))]));
    const onceArchivedIds = new Set(settings.idsOf(archivedChatKeyOf));
    const markedIds = new Set(settings.idsOf(markedUnreadKeyOf).filter((id) => settings.get(markedUnreadKeyOf(id))));
    const rows = [];
    const requests = [];
    const unreadIds = new Set<string>();
    for (const chat of this.chats.table.entries().values()) {
      const { id, state, lastActivityAt } = chat;
      if (state === 'request' && lastActivityAt !== null) requests.push({ id, lastActivityAt });
      if (state !== 'active') continue;
      const activeAt = activityOf(chat, unsent);
      const isArchived = onceArchivedIds.has(id) && this.isArchivedAt(id, activeAt);
      if ((chat.unread || markedIds.has(id)) && !isArchived && !this.chats.isMuted(id)) unreadIds.add(id);
      const pinnedAt = pinTimes.get(id) ?? Number.MAX_SAFE_INTEGER;
      if (lastActivityAt !== null) rows.push({ id, isArchived, pinnedAt, activeAt: activeAt ?? lastActivityAt });
    }
    rows.sort((a, b) => a.pinnedAt - b.pinnedAt || b.activeAt - a.activeAt);
    const ids = {
      main: idsOf(rows.filter(({ isArchived }) => !isArchived)),
      archived: idsOf(rows.filter(({ isArchived }) => isArchived)),
      anywhere: idsOf(rows),
      requests: idsOf(requests.sort((a, b) => b.lastActivityAt - a.lastActivityAt)),
    };
    return { ids, unreadIds };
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

  private nextMuteEnd() {
    const { settings, clock } = this.core;
    const ends = settings.idsOf(muteKeyOf).map((chatId) => Number(settings.get(muteKeyOf(chatId))));
    return Math.min(...ends.filter((end) => end > clock.now()));
  }

  private tickWhenAMuteEnds() {
    const { clock, lifetime } = this.core;
    const wait = this.nextMuteEnd() - clock.now();
    this.cancelTick?.();
    if (wait === Infinity) return;
    // A sleeping device holds its timers back, so one long wait would end late.
    this.cancelTick = lifetime.after(Math.min(MINUTE, wait), () => {
      this.ticks.setState((count) => count + 1);
      this.tickWhenAMuteEnds();
    });
  }
}

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

/** Worked out from what is there now, so that a message takes its time with it when it is deleted or taken back. */
const activityOf = ({ id, latest }: Chat, unsent: Map<string, number>) =>
  Math.max(unsent.get(id) ?? 0, latest?.at ?? 0) || undefined;
