import { htmlOfText } from '../html-of-text';
import { Table } from './table';
import { takeRows } from './take-rows';
import type { Transaction } from './transaction';

/** Version 0.1.0 kept a draft's body as plain text. It opens as it was typed. */
export async function enrichMailDrafts(tx: Transaction) {
  const drafts = new Table<object>('mail-drafts', 8);
  for (const [key, { body, ...draft }] of await takeRows<{ body: string }>(tx, 'mail-drafts', 8))
    drafts.put(tx, key, { ...draft, html: htmlOfText(body) });
}
