import { setTimeout as sleep } from 'node:timers/promises';
import type { Device } from '../support/device';
import { World } from '../support/world';
import { forgeriesIn } from './forgeries';
import { liesIn } from './lies';
import { setScene } from './scene';
import { LATEST, userActionsIn } from './user-actions';

const OPERATIONS_PER_CHECK = 50;

const WEIGHTS = {
  send: 30,
  react: 4,
  post: 4,
  setting: 5,
  look: 8,
  accept: 2,
  remove: 4,
  // The rest are the liar's.
  listIntruder: 3,
  relist: 6,
  fork: 3,
  startOver: 3,
  swapDayKey: 2,
  swapKemKey: 1,
  spoilCapsules: 1,
  stopLying: 8,
  hide: 1,
  skip: 3,
  forgeEntry: 10,
  forgeSettings: 2,
  forgeBlurb: 2,
  forgeMood: 2,
  askForRepair: 2,
  answerRepair: 3,
  joinCall: 2,
  addMember: 2,
  fakeRestore: 1,
  fakeReceipts: 1,
  rollBack: 2,
  replay: 3,
  backdate: 1,
};
/** How much more often a favoured kind of operation comes up. */
const FAVOUR = 6;

export interface Variation {
  /** Switches off one of each honest device's checks, to show that the simulation would notice. */
  sabotage?: (device: Device) => void;
  favoured?: (keyof typeof WEIGHTS)[];
}

/** Gives the operation that wrote a genuine text. */
const writtenAtOf = (text = '') => (text.startsWith('text ') ? Number(text.slice(5)) : undefined);

export async function simulateLies(seed: number, operations: number, { sabotage, favoured = [] }: Variation = {}) {
  const kinds = Object.entries(WEIGHTS).flatMap(([kind, weight]) =>
    Array(weight * (favoured.includes(kind as never) ? FAVOUR : 1)).fill(kind),
  );
  const world = await World.create({ LOG_LEVEL: 'error' });
  try {
    const scene = await setScene(world, seed, operations);
    const { witness, phones, undos, roll, oneOf } = scene;
    for (const phone of phones) sabotage?.(phone);
    const actions = { ...userActionsIn(scene), ...liesIn(scene), ...forgeriesIn(scene) };

    for (witness.now = 1; witness.now <= operations; witness.now++) {
      await actions[oneOf(kinds)](oneOf(phones), `text ${witness.now}`, `forged ${witness.now}`);
      // Waiting messages would otherwise rest for a minute, and the liar would have less to try its keys on.
      oneOf(phones).core.outbox.wake();
      await sleep(roll(4));
      await witness.glance();
      for (const phone of phones) {
        witness.noteShown(phone, 'a setting', phone.core.settings.get(LATEST) ?? 0);
        for (const { id, handle } of phones) {
          witness.noteShown(phone, `the mood of ${handle}`, writtenAtOf(phone.blurbs.feed.moodOf(id)?.label));
          // A server can withhold someone's newest blurb, which uncovers another live one. So each slot is judged alone.
          for (const { slot, content } of phone.blurbs.tables.blurbs.allOf(id))
            witness.noteShown(phone, `the ${slot} of ${handle}`, writtenAtOf(content.text));
        }
      }
      if (witness.now % OPERATIONS_PER_CHECK !== 0) continue;
      for (const undo of undos.splice(0)) await undo();
      await Promise.all(phones.map((phone) => phone.reconnect()));
      await witness.check(phones);
    }
    return witness.counts;
  } finally {
    await world.close();
  }
}
