import { randomId } from '@eme/protocol/core/ids';
import { BLURB_CLASS } from '@eme/protocol/features/blurbs/api';
import type { Core } from '../../core/core';
import type { OutboxItem } from '../../core/outbox';
import type { Transaction } from '../../core/store/transaction';
import type { ChosenAudience } from './audiences';
import type { BlurbDraft } from './drafts';
import { swapPicture } from './pictures';

/** A `post` starts a new life; an `edit` keeps the deadline and the answers. */
export interface BlurbWrite extends BlurbDraft {
  type: 'post' | 'edit';
  blurbId: string;
  audience: ChosenAudience;
  /** For an edit: the deadline of the blurb, and whether only its audience was changed. */
  expiresAt?: number;
  keepsWriting?: boolean;
}

export type BlurbChange = BlurbWrite | { type: 'clear'; blurbId?: string };
export type QueuedChange = OutboxItem<BlurbChange>;

const pictureOf = (change: BlurbChange) => (change.type === 'clear' ? undefined : change.picture);

export type BlurbQueueNeeds = Pick<Core, 'encryptedFiles' | 'outbox' | 'platform'>;

/** The changes that the server does not have yet: the latest one for each slot. Each is tried until it is done. */
export class BlurbQueue {
  private readonly enqueue;

  constructor(
    private readonly core: BlurbQueueNeeds,
    send: (item: QueuedChange) => Promise<void>,
  ) {
    this.enqueue = core.outbox.define<BlurbChange>(BLURB_CLASS, send, { untiring: true });
  }

  all() {
    return this.core.outbox.items.all().filter(({ kind }) => kind === BLURB_CLASS) as QueuedChange[];
  }

  waitingIn(slot: string, tx?: Transaction): QueuedChange | undefined {
    return this.core.outbox.queued<BlurbChange>(slot, tx).at(-1);
  }

  async put(tx: Transaction, slot: string, change: BlurbChange) {
    const id = randomId(this.core.platform.random);
    await swapPicture(this.core, tx, `blurb-change/${id}`, undefined, pictureOf(change));
    const replaced = this.waitingIn(slot, tx);
    if (replaced) await this.remove(tx, replaced);
    this.enqueue(tx, { id, queue: slot, payload: change });
  }

  async remove(tx: Transaction, { id, payload }: QueuedChange) {
    this.core.outbox.remove(tx, id);
    await swapPicture(this.core, tx, `blurb-change/${id}`, pictureOf(payload));
  }
}
