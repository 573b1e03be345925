import { randomId } from '@eme/protocol/core/ids';
import { isBlank } from '@eme/protocol/core/text';
import type { BlurbWriting } from '@eme/protocol/features/blurbs/content';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { StoredValue } from '../../core/store/stored-value';
import type { Table } from '../../core/store/table';
import type { Transaction } from '../../core/store/transaction';
import type { Audience } from './audiences';
import type { BlurbLife } from './lives';
import { swapPicture, type LocalPicture } from './pictures';

/** Everything that is chosen on the writing sheet. It need not be valid yet. */
export interface BlurbDraft extends BlurbWriting {
  picture?: LocalPicture;
  audience?: Audience;
  life?: BlurbLife;
}

export const isEmptyDraft = ({ text, picture, poll }: BlurbDraft) =>
  isBlank(text) && !picture && (poll?.choices.every(isBlank) ?? true);

export type DraftsNeeds = Pick<Core, 'encryptedFiles' | 'platform' | 'store'>;

/** What the user has written and not shared. Nothing here is thrown away unless they say so. */
export class Drafts {
  /** What the writing sheet opens with. */
  readonly current: StoredValue<BlurbDraft>;
  /** Drafts that had to make room, or that came back unshared while another was being written. */
  readonly setAside: Table<BlurbDraft>;
  /** A post or an edit ran out of time, and the user has not been told yet. */
  readonly wasDropped: StoredValue<boolean>;

  constructor(private readonly core: DraftsNeeds) {
    this.current = core.store.value<BlurbDraft>('blurb-draft', { text: '', color: 'paper' });
    this.setAside = core.store.table('blurb-drafts-set-aside');
    this.wasDropped = core.store.value('blurb-dropped', false);
  }

  save(draft: BlurbDraft) {
    return this.change((tx) => this.replace(tx, draft));
  }

  /** Begins with this, and sets aside whatever was being written. */
  startWith(draft: BlurbDraft) {
    return this.change((tx) => this.makeCurrent(tx, draft));
  }

  takeUp(id: string) {
    return this.change(async (tx) => {
      const draft = this.setAside.get(id, tx);
      if (draft) await this.makeCurrent(tx, draft);
      await this.putAside(tx, id);
    });
  }

  discard(id: string) {
    return this.change((tx) => this.putAside(tx, id));
  }

  dismissDropped() {
    return this.change((tx) => this.wasDropped.set(tx, false));
  }

  /** For what could not be shared in time. */
  async takeBack(tx: Transaction, draft: BlurbDraft) {
    this.wasDropped.set(tx, true);
    if (isEmptyDraft(this.current.get(tx))) await this.replace(tx, draft);
    else await this.putAside(tx, randomId(this.core.platform.random), draft);
  }

  async replace(tx: Transaction, draft: BlurbDraft) {
    await swapPicture(this.core, tx, 'blurb-draft', this.current.get(tx).picture, draft.picture);
    this.current.set(tx, draft);
  }

  private async makeCurrent(tx: Transaction, draft: BlurbDraft) {
    const current = this.current.get(tx);
    const isWorthKeeping = !isEmptyDraft(current) && JSON.stringify(current) !== JSON.stringify(draft);
    if (isWorthKeeping) await this.putAside(tx, randomId(this.core.platform.random), current);
    await this.replace(tx, draft);
  }

  /** Without a draft, it removes the one that was there. */
  private async putAside(tx: Transaction, id: string, draft?: BlurbDraft) {
    await swapPicture(this.core, tx, `blurb-draft/${id}`, this.setAside.get(id, tx)?.picture, draft?.picture);
    if (draft) this.setAside.put(tx, id, draft);
    else this.setAside.remove(tx, id);
  }

  private change(work: (tx: Transaction) => void | Promise<void>) {
    return attempt(() => this.core.store.transact(work));
  }
}
