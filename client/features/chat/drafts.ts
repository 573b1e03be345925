import { Signal } from '../../core/concurrency';
import type { Core } from '../../core/core';
import type { Table } from '../../core/store/table';
import type { Timelines } from './timelines';
import type { Transaction } from '../../core/store/transaction';

export interface Draft {
  text: string;
  /** The message that it answers. */
  replyKey?: string;
}

/** Long enough that typing does not write on each key. */
const SAVE_DELAY_MS = 300;

export class Drafts {
  readonly table: Table<Draft>;
  /** Text was added to this chat's draft from outside its composer. */
  readonly appended = new Signal<[chatId: string]>();
  private readonly unsaved = new Map<string, Draft>();
  private cancelSave?: () => void;

  constructor(
    private readonly core: Pick<Core, 'store' | 'lifetime'>,
    timelines: Timelines,
  ) {
    this.table = core.store.table('drafts', 4);
    timelines.onWrite((tx, chatId, before, after) => {
      const isGone = before && after?.type !== 'message' && this.table.get(chatId, tx)?.replyKey === before.key;
      if (isGone) this.table.patch(tx, chatId, { replyKey: undefined });
    });
  }

  get(chatId: string): Draft {
    return this.unsaved.get(chatId) ?? this.table.get(chatId) ?? { text: '' };
  }

  set(chatId: string, draft: Draft) {
    const { lifetime } = this.core;
    this.unsaved.set(chatId, draft);
    this.cancelSave ??= lifetime.after(SAVE_DELAY_MS, () => lifetime.background(this.save()));
  }

  /** Keeps text that was written elsewhere and could not be sent, after whatever the draft holds. */
  append(tx: Transaction, chatId: string, text: string) {
    const draft = this.get(chatId);
    this.table.put(tx, chatId, { ...draft, text: draft.text ? `${draft.text}\n${text}` : text });
    tx.afterCommit(() => {
      this.unsaved.delete(chatId);
      this.appended.emit(chatId);
    });
  }

  /** Call on sending, so that a save which is still due cannot bring the draft back. */
  forgetUnsaved(chatId: string) {
    this.unsaved.delete(chatId);
  }

  save() {
    this.cancelSave?.();
    this.cancelSave = undefined;
    return this.core.store.transact((tx) => {
      for (const [chatId, draft] of this.unsaved) {
        if (draft.text || draft.replyKey) this.table.put(tx, chatId, draft);
        else this.table.remove(tx, chatId);
        tx.afterCommit(() => this.unsaved.get(chatId) === draft && this.unsaved.delete(chatId));
      }
    });
  }
}
