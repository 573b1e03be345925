import { TYPING_INTERVAL_MS, TYPING_LIFETIME_MS, typingCommand, typingEvent } from '@eme/protocol/features/chat/typing';
import { createStore } from 'zustand/vanilla';
import type { Core } from '../../core/core';
import type { Chats } from './chats';
import { HIDES_READING, isMemberOf } from './model';

export class Typing {
  /** Who is typing, by chat. */
  readonly typists = createStore<Record<string, string[] | undefined>>(() => ({}));
  private readonly lastSentAt = new Map<string, number>();
  private readonly expiries = new Map<string, () => void>();

  constructor(
    private readonly core: Pick<Core, 'userId' | 'platform' | 'lifetime' | 'connection' | 'sync' | 'settings'>,
    chats: Chats,
  ) {
    core.sync.onEvent(typingEvent, ({ conversationId: chatId, userId }) => {
      // The server counts someone who has started over among a group's members, but nobody writes to them.
      const chat = chats.table.get(chatId);
      if (chat && !isMemberOf(chat, core.userId)) return;
      this.expiries.get(chatId + userId)?.();
      this.expiries.set(
        chatId + userId,
        core.lifetime.after(TYPING_LIFETIME_MS, () => this.stop(chatId, userId)),
      );
      const typists = this.typists.getState()[chatId] ?? [];
      if (!typists.includes(userId)) this.typists.setState({ [chatId]: [...typists, userId] });
    });
  }

  /** Call on each keystroke. */
  announce(chatId: string) {
    const { platform, connection, lifetime, settings } = this.core;
    if (settings.get(HIDES_READING)) return;
    if (platform.elapsed() - (this.lastSentAt.get(chatId) ?? -Infinity) < TYPING_INTERVAL_MS) return;
    this.lastSentAt.set(chatId, platform.elapsed());
    lifetime.background(connection.request(typingCommand, { conversationId: chatId }));
  }

  stop(chatId: string, userId: string) {
    this.expiries.get(chatId + userId)?.();
    if (!this.expiries.delete(chatId + userId)) return;
    this.typists.setState((all) => ({ [chatId]: all[chatId]?.filter((id) => id !== userId) }));
  }
}
