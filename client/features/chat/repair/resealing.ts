import { REPAIR_WINDOW_MS } from '@eme/protocol/features/chat/repair';
import type { Core } from '../../../core/core';
import type { Transaction } from '../../../core/store/transaction';
import type { Relations } from '../../people';
import type { Mark } from '../marks';
import { peerIdOf, type Chat, type ChatMessage } from '../model';
import type { Readers } from '../readers';

type Sent = Pick<ChatMessage, 'at' | 'addressed' | 'expiresAt' | 'fromUnlistedDevice'> & { senderId?: string };

/** The one rule for sealing a message or a mark again without asking the user: for a repair, and after a restore of the server. */
export class Resealing {
  constructor(
    private readonly core: Pick<Core, 'userId' | 'clock'>,
    private readonly relations: Relations,
    private readonly readers: Readers,
  ) {}

  async allows(tx: Transaction, chat: Chat, message: Sent, readerId: string) {
    const { userId, clock } = this.core;
    if ((message.expiresAt ?? Infinity) <= clock.now()) return false;
    if (readerId === userId) return true;
    // What a removed device wrote in the user's name must not go out again as theirs.
    if (message.senderId !== userId || message.fromUnlistedDevice || clock.now() - message.at >= REPAIR_WINDOW_MS)
      return false;
    const peerId = peerIdOf(chat, userId);
    if (peerId && this.relations.stanceTo(peerId, tx) !== 'open') return false;
    return this.readers.wasAddressed(tx, chat, message.addressed, readerId);
  }

  /** A mark is judged by when and to whom it was sent itself, and ends with its message. */
  allowsMark(tx: Transaction, chat: Chat, { sent }: Mark, { expiresAt }: ChatMessage, readerId: string) {
    return this.allows(tx, chat, { at: 0, ...sent, senderId: sent && this.core.userId, expiresAt }, readerId);
  }
}
