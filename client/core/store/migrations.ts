import { Refusal } from '@eme/protocol/core/errors';
import { countSettings } from './count-settings';
import { enrichMailDrafts } from './enrich-mail-drafts';
import { freezePins } from './freeze-pins';
import { spreadBlurbs } from './spread-blurbs';
import type { Transaction } from './transaction';

const VERSION_RECORD = 'format-version';

/** Step `n` takes a store from version `n` to the next. A new store is at 0, and has nothing to change. */
const STEPS: ((tx: Transaction) => void | Promise<void>)[] = [
  () => undefined,
  countSettings,
  freezePins,
  spreadBlurbs,
  enrichMailDrafts,
];

export async function migrateStore(tx: Transaction) {
  const version = (await tx.get<number>(VERSION_RECORD)) ?? 0;
  // An older app would misread a newer store, and then overwrite it.
  if (version > STEPS.length) throw new Refusal('store_too_new');
  if (version === STEPS.length) return;
  for (const step of STEPS.slice(version)) await step(tx);
  tx.set(VERSION_RECORD, STEPS.length);
}
