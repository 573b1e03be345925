import { rosterChangedSchema } from '@eme/protocol/core/devices';
import { packEnvelope } from '@eme/protocol/core/envelope/format';
import { isRefusal, type ErrorCode } from '@eme/protocol/core/errors';
import { randomId } from '@eme/protocol/core/ids';
import {
  classOfSlot,
  nextRevision,
  revisionConflictSchema,
  stateChangesEndpoint,
  writeStateEndpoint,
  type StateUpdate,
  type StateVersion,
} from '@eme/protocol/core/sealed-state';
import type { z } from 'zod';
import type { ServerClock } from './clock';
import type { DeviceLists } from './keys/device-lists';
import type { Opened, Sealed, Sealer, Sealing } from './keys/sealer';
import type { Api } from './net/api';
import type { Connection } from './net/connection';
import { parseReply } from './net/http';
import type { Platform } from './platform';
import type { Transaction } from './store/transaction';

export interface StateWrite extends Omit<Sealing, 'header'> {
  slot: string;
  /** The revision that the server must still hold; 0 for an empty slot. Otherwise `revision_conflict`. */
  replaces: number;
  /** The highest revision that the slot is known to have had, where that is above `replaces`. */
  after?: number;
  /** A random one unless given. */
  id?: string;
  expiresAt?: number;
  /** The uploads that the value points at. Those that the last value named, and this one does not, are erased. */
  mediaIds?: string[];
  /** The private settings that `userIds` came from. If they have changed since, `revision_conflict`. */
  settingsRevision?: number;
}

const MAX_CONFLICTS = 8;

interface CompareAndSet<Value> {
  /** Works out the value from what the device knows now, and writes it. */
  write: () => Promise<Value>;
  /** Learns what was written first. `claimed` is the revision that the server says it holds: 0 for an empty slot. */
  catchUp: (claimed?: number) => unknown;
  /** Other refusals that mean that the device was behind. They claim no revision. */
  alsoOn?: ErrorCode[];
}

/** The one way to write a slot that another device may write too. */
export async function retryOnConflict<Value>({ write, catchUp, alsoOn = [] }: CompareAndSet<Value>): Promise<Value> {
  for (let conflicts = 0; ; conflicts++) {
    try {
      return await write();
    } catch (error) {
      if (!isRefusal(error, 'revision_conflict', ...alsoOn) || conflicts === MAX_CONFLICTS) throw error;
      const { code, context } = error.problem;
      await catchUp(code === 'revision_conflict' ? parseReply(revisionConflictSchema, context).revision : undefined);
    }
  }
}

/** Current values rather than history: one in each of an owner's slots, replaced by compare-and-set. */
export class SealedState {
  constructor(
    private readonly platform: Platform,
    private readonly api: Api,
    private readonly connection: Connection,
    private readonly clock: ServerClock,
    private readonly deviceLists: DeviceLists,
    private readonly sealer: Sealer,
  ) {}

  async write(write: StateWrite, resealsLeft = 2): Promise<Sealed & { revision: number }> {
    const {
      slot,
      replaces,
      after = 0,
      expiresAt,
      mediaIds,
      settingsRevision,
      id = randomId(this.platform.random),
      ...sealing
    } = write;
    const revision = nextRevision(Math.max(replaces, after), this.clock.now());
    const header = { class: classOfSlot(slot), scope: slot, id, revision, expiresAt, mediaIds };
    const sealed = await this.sealer.seal({ ...sealing, header });
    try {
      await this.api.call(writeStateEndpoint, {
        slot,
        replaces,
        settingsRevision,
        envelope: packEnvelope(sealed.envelope),
      });
      return { ...sealed, revision };
    } catch (error) {
      if (isRefusal(error, 'clock_wrong')) await this.connection.checkTime();
      if (!isRefusal(error, 'roster_changed', 'capsule_missing') || resealsLeft === 0) throw error;
      if (error.problem.code === 'roster_changed')
        await this.deviceLists.learn(parseReply(rosterChangedSchema, error.problem.context).roster);
      return this.write(write, resealsLeft - 1);
    }
  }

  /** For a slot where the last writer wins. */
  overwrite(write: StateWrite) {
    let { replaces } = write;
    return retryOnConflict({
      write: () => this.write({ ...write, replaces }),
      catchUp: (claimed = 0) => (replaces = claimed),
    });
  }

  erase(slot: string, replaces: number) {
    return this.api.call(writeStateEndpoint, { slot, replaces, envelope: null });
  }

  /** Hands `apply` whatever differs from `held`, a page at a time. No body is sent for what is unchanged. */
  async catchUp(classes: string[], held: StateVersion[], apply: (updates: StateUpdate[]) => Promise<void>) {
    const known = new Map(held.map((version) => [`${version.ownerId}/${version.slot}`, version]));
    for (let more = true; more;) {
      const page = await this.api.call(stateChangesEndpoint, { classes, known: [...known.values()] });
      await this.prepareToOpen(page.updates);
      if (page.updates.length > 0) await apply(page.updates);
      for (const { delivery, ...version } of page.updates) {
        if (delivery) known.set(`${version.ownerId}/${version.slot}`, version);
        else known.delete(`${version.ownerId}/${version.slot}`);
      }
      more = page.more;
    }
  }

  /** Call before `open`, outside the transaction, for updates that came as events. `catchUp` does it for its own. */
  prepareToOpen(updates: StateUpdate[]) {
    return this.sealer.prepareToOpen(
      updates.flatMap(({ delivery }) => (delivery && 'box' in delivery.wrap ? delivery : [])),
    );
  }

  /** Null when the value is gone. Owner, slot and revision are held to what the owner's device sealed. */
  async open<Schema extends z.ZodType>(
    { ownerId, slot, revision, delivery }: StateUpdate,
    schema: Schema,
    tx?: Transaction,
  ): Promise<Opened<z.output<Schema>> | null> {
    if (!delivery) return null;
    const { header } = delivery;
    if (header.senderId !== ownerId || header.revision !== revision) return { ok: false, reason: 'forged' };
    return this.sealer.open(delivery, { class: classOfSlot(slot), scope: slot, isState: true }, schema, tx);
  }
}
