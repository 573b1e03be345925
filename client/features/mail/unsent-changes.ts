import { randomId } from '@eme/protocol/core/ids';
import type { MailChange } from '@eme/protocol/features/mail/api';
import { placeAfter, type MailSummary } from '@eme/protocol/features/mail/model';
import type { Core } from '../../core/core';
import type { Transaction } from '../../core/store/transaction';

const KIND = 'mail-change';

export type UnsentChange = MailChange & { erased?: true };

export function withChange(mail: MailSummary | undefined, change: UnsentChange): MailSummary | undefined {
  if (!mail || change.erased) return undefined;
  return { ...mail, ...placeAfter(mail, change), read: change.read ?? mail.read };
}

/** What was done to mail on this device, and has yet to reach the server. The changes go in the order they were made. */
export class UnsentChanges {
  private readonly enqueue;

  /** `send` gives the mail as the server has it afterwards, which `settle` stores. */
  constructor(
    private readonly core: Pick<Core, 'lifetime' | 'outbox' | 'platform' | 'store'>,
    send: (change: UnsentChange) => Promise<MailSummary | undefined>,
    settle: (tx: Transaction, id: string, mail: MailSummary | undefined) => void,
  ) {
    const { lifetime, outbox, store } = core;
    this.enqueue = outbox.define<UnsentChange>(
      KIND,
      async ({ id, payload }) => {
        const mail = await send(payload);
        await store.transact((tx) => {
          outbox.items.remove(tx, id);
          settle(tx, payload.id, mail);
        });
      },
      { untiring: true },
    );

    // Version 0.1.0 kept the marks that it had not sent in a table of their own.
    const oldReads = store.table<true>('mail-reads');
    lifetime.onStart(async () => {
      if (oldReads.entries().size === 0) return;
      await store.transact((tx) => {
        for (const id of oldReads.entries().keys()) {
          this.add(tx, { id, read: true });
          oldReads.remove(tx, id);
        }
      });
    });
  }

  add(tx: Transaction, change: UnsentChange) {
    this.enqueue(tx, { id: randomId(this.core.platform.random), queue: KIND, payload: change });
  }

  /** The moves and erasures that the server has not confirmed, oldest first. */
  filings() {
    return this.core.outbox.queued<UnsentChange>(KIND).filter(({ payload }) => payload.read === undefined);
  }

  areSentWithin(ms: number) {
    const { outbox, lifetime } = this.core;
    return new Promise<boolean>((resolve) => {
      const end = (areSent: boolean) => {
        unsubscribe();
        resolve(areSent);
      };
      const check = () => outbox.queued(KIND).length === 0 && end(true);
      const unsubscribe = outbox.items.rows.subscribe(check);
      lifetime.after(ms, () => end(false));
      check();
    });
  }

  /** The server's version of a mail, as it will be once the changes are sent. */
  applyTo(tx: Transaction, mail: MailSummary | undefined) {
    const changes = this.core.outbox.queued<UnsentChange>(KIND, tx).map(({ payload }) => payload);
    return changes.filter(({ id }) => id === mail?.id).reduce(withChange, mail);
  }
}
