import { getMailEndpoint } from '@eme/protocol/features/mail/api';
import { isInInbox, mailBodySchema, type MailBody } from '@eme/protocol/features/mail/model';
import { coalesce } from '../../core/concurrency';
import type { Core } from '../../core/core';
import type { Fill } from '../../core/files';
import { download } from '../../core/net/download';
import { attempt } from '../../core/result';
import type { Transaction } from '../../core/store/transaction';
import { LAYOUT_VERSION, type ShownBody } from './shown-body';
import { loadHtmlTools } from './load-html-tools';
import type { Mailbox } from './mailbox';

/** So many of the newest mails are fetched ahead, so that they can be read offline without having been opened. */
const FETCHED_AHEAD = 20;

type StoredBody = MailBody & { shown?: ShownBody };
export type OpenedMail = MailBody & { shown: ShownBody };

const recordOf = (id: string) => `mail-body/${id}`;

/** A body stays on the device for as long as its row does. */
export class Bodies {
  private readonly known = new Set<string>();

  constructor(
    private readonly core: Pick<Core, 'api' | 'lifetime' | 'platform' | 'store'>,
    private readonly mailbox: Mailbox,
  ) {
    const waiting = new WeakSet<Transaction>();
    mailbox.changed.listen((tx, id, mail) => {
      if (!mail) {
        tx.remove(recordOf(id));
        this.known.delete(id);
      } else if (!waiting.has(tx)) {
        waiting.add(tx);
        tx.afterCommit(() => core.lifetime.background(this.fetchAhead()));
      }
    });
  }

  /** Gives the mail with its body made safe to show. That takes a while on a phone, so the result is kept. */
  open(id: string) {
    return attempt(async (): Promise<OpenedMail> => {
      const body = await this.get(id);
      if (body.shown?.version === LAYOUT_VERSION) return { ...body, shown: body.shown };
      const opened = { ...body, shown: (await loadHtmlTools()).shownBodyOf(body.html) };
      await this.keep(id, opened);
      return opened;
    });
  }

  async get(id: string): Promise<StoredBody> {
    const stored = await this.core.store.transact((tx) => tx.get<StoredBody>(recordOf(id)));
    if (stored) return stored;
    const body = mailBodySchema.parse(await this.core.api.call(getMailEndpoint, { id }));
    await this.keep(id, body);
    return body;
  }

  contentOf(id: string, attachmentId: string): Fill {
    return (append) => download(this.core, `/mail/${id}/attachments/${attachmentId}`, append);
  }

  private keep(id: string, body: StoredBody) {
    return this.core.store.transact((tx) => this.mailbox.mails.get(id, tx) && tx.set(recordOf(id), body));
  }

  private readonly fetchAhead = coalesce(async () => {
    const inbox = this.mailbox.mails.all().filter(isInInbox);
    for (const { id } of inbox.sort((a, b) => b.receivedAt - a.receivedAt).slice(0, FETCHED_AHEAD)) {
      if (!this.known.has(id)) await this.get(id);
      this.known.add(id);
    }
  });
}
