import type { ServerEvent } from '@eme/protocol/core/contract';
import { listLogsEndpoint, reportSyncedEndpoint, type LogEntry, type LogSummary } from '@eme/protocol/core/logs';
import { CLOCK_SLACK_MS } from '@eme/protocol/core/sealed-state';
import type { Run, ServerFrame } from '@eme/protocol/core/socket';
import { HOUR } from '@eme/protocol/core/time';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { ServerClock } from '../clock';
import { createQueue, Signal } from '../concurrency';
import type { OpeningKeys } from '../keys/opening-keys';
import type { OwnKeys } from '../keys/own-keys';
import type { SentCapsules } from '../keys/sent-capsules';
import type { Upgrade } from '../keys/upgrade';
import type { Lifetime } from '../lifetime';
import type { Api } from '../net/api';
import type { Connection, Hello } from '../net/connection';
import type { LocalStore } from '../store/local-store';
import type { StoredValue } from '../store/stored-value';
import { CatchUp } from './catch-up';
import { FeatureSync, type FeatureFetch } from './feature-sync';
import type { LogReader } from './log-reader';

/** A device that stays connected still has to rotate and destroy its keys. */
const RESYNC_INTERVAL_MS = 6 * HOUR;

/**
 * At `ready`, keys are published and the account's own log is read, so sending may start.
 * At `synced`, every log is read and every feature has had one try at catching up.
 */
export type SyncPhase = 'idle' | 'ready' | 'synced';

export interface SyncFacts {
  /** When the last full sync began. It is 0 on a new device, and after the server was restored from a backup. */
  since: number;
  /** In the first sync after a restore: what happened from this time on may be lost to the server. */
  restoredTo: number | null;
}

/** A sync that has read the logs, and is waiting for the sealed state. */
interface Round extends SyncFacts {
  startedAt: number;
  /** The server accepted no older day key of this device when the sync began. */
  oldestAccepted: number;
  unread: Set<CatchUp>;
}

interface SyncParts {
  api: Api;
  connection: Connection;
  logs: LogReader;
  keys: OwnKeys;
  sentCapsules: SentCapsules;
  openingKeys: OpeningKeys;
  clock: ServerClock;
  store: LocalStore;
  lifetime: Lifetime;
  syncedUntil: StoredValue<number>;
  upgrade: Upgrade;
  /** False while the device waits for approval. It then reads only the account's own log, and no sealed state. */
  mayReadSealed: () => boolean;
}

/**
 * Brings the device up to date on each connection, and hands it what the socket brings. Keys and logs come first, and
 * a failure there drops the connection. Each feature then catches up by itself, and a failure there is its own.
 */
export class Sync {
  readonly phase = createStore<SyncPhase>(() => 'idle');
  /** A full sync has finished. */
  readonly finished = new Signal();
  private readonly epoch: StoredValue<string | null>;
  private readonly lastRun: StoredValue<Run | undefined>;
  private readonly restoredTo: StoredValue<number | null>;
  private readonly restoreSteps: ((restoredTo: number) => Promise<void>)[] = [];
  private readonly beforeSteps: ((facts: SyncFacts) => Promise<void>)[] = [];
  private readonly listingSteps: ((logs: LogSummary[]) => Promise<void>)[] = [];
  private readonly sealedCatchUps: CatchUp[] = [];
  private readonly features: FeatureSync[] = [];
  private readonly eventHandlers = new Map<string, ((data: unknown) => void | Promise<void>)[]>();
  private readonly inTurn = createQueue();
  /** Entries that came before the device was ready for them. */
  private early: LogEntry[] = [];
  private round?: Round;
  /** What `mayReadSealed` said for this connection, once it has been asked. */
  private readsSealed?: boolean;
  private cancelResync?: () => void;

  constructor(private readonly parts: SyncParts) {
    this.epoch = parts.store.value<string | null>('epoch', null);
    this.lastRun = parts.store.value<Run | undefined>('last-run', undefined);
    this.restoredTo = parts.store.value<number | null>('restored-to', null);
  }

  /** Only for what no message can safely be read or sent without. The steps run in order, and a failure stops chat. */
  beforeLogs(step: (facts: SyncFacts) => Promise<void>) {
    this.beforeSteps.push(step);
  }

  onLogsListed(step: (logs: LogSummary[]) => Promise<void>) {
    this.listingSteps.push(step);
  }

  /** The server has lost what came after `restoredTo`. These run once the logs are read, and before anything is sent. */
  onRestored(step: (restoredTo: number) => Promise<void>) {
    this.restoreSteps.push(step);
  }

  /** For reading sealed state. The step catches up by itself, and old day keys are kept until it has succeeded. */
  afterLogs(step: (facts: SyncFacts) => Promise<void>) {
    const catchUp: CatchUp = new CatchUp(this.parts.lifetime, this.isConnected, async () => {
      const { round } = this;
      if (!round || !this.readsSealed) return;
      await step(round);
      round.unread.delete(catchUp);
      await this.completeIfRead(round);
    });
    this.sealedCatchUps.push(catchUp);
    return catchUp;
  }

  /** For a feature that fetches nothing sealed. Nothing waits for it. `name` is part of the stored format. */
  addFeature(name: string, fetch: FeatureFetch) {
    const feature = new FeatureSync({ ...this.parts, isConnected: this.isConnected }, name, fetch);
    this.features.push(feature);
    return feature;
  }

  /** For passing events, which are in no log. If handling one fails, a new connection syncs afresh. */
  onEvent<Data extends z.ZodType>(event: ServerEvent<Data>, handle: (data: z.output<Data>) => void | Promise<void>) {
    const handlers = this.eventHandlers.get(event.type) ?? [];
    this.eventHandlers.set(event.type, handlers);
    handlers.push((data) => {
      const parsed = event.data.safeParse(data);
      return parsed.success ? handle(parsed.data) : undefined;
    });
  }

  start() {
    const { connection } = this.parts;
    connection.frames.listen((frame) => this.orReconnect(this.onFrame(frame)));
    connection.dropped.listen(() => {
      this.cancelResync?.();
      this.early = [];
      this.round = this.readsSealed = undefined;
      this.phase.setState('idle', true);
    });
    connection.start({
      lastRun: () => this.lastRun.get(),
      onOpen: async (hello) => {
        await this.noteHistory(hello);
        this.orReconnect(this.catchUpFeatures(await this.readLogs()));
      },
    });
  }

  /** Call when `mayReadSealed` may have changed. If it has, a new connection syncs afresh. */
  followAccess() {
    if (this.readsSealed === !this.parts.mayReadSealed()) this.parts.connection.drop();
  }

  /** One full sync. It runs by itself on each connection. */
  async run() {
    // A clock that has jumped since the connection opened must not date the sync.
    await this.parts.connection.checkTime();
    await this.catchUpFeatures(await this.readLogs());
  }

  private readonly isConnected = () => this.phase.getState() !== 'idle' && !this.parts.lifetime.ended;

  private readLogs(): Promise<Round> {
    return this.inTurn(async () => {
      const { api, logs, keys, sentCapsules, clock, store, syncedUntil } = this.parts;
      const startedAt = clock.now();
      const restoredTo = this.restoredTo.get();
      const facts = { since: syncedUntil.get(), restoredTo };
      for (const feature of this.features) feature.expectFetch(startedAt);
      await keys.rotateIfDue(api, startedAt);
      await sentCapsules.beginSet();
      const oldestAccepted = await keys.oldestAccepted(api);
      for (const step of this.beforeSteps) await step(facts);
      this.readsSealed = this.parts.mayReadSealed();
      await logs.readKept();

      const listed = (await api.listAll(listLogsEndpoint)).filter(({ logId }) => this.reads(logId));
      for (const step of this.readsSealed ? this.listingSteps : []) await step(listed);
      const behind = listed.filter(({ logId, head }) => head > logs.cursorOf(logId)).map(({ logId }) => logId);
      // The account's own log comes before sending starts, since it says who has been blocked or unfriended.
      await logs.catchUp(behind.filter((logId) => logId === logs.userId));
      if (restoredTo !== null && this.readsSealed) {
        await logs.catchUp(behind);
        for (const step of this.restoreSteps) await step(restoredTo);
        await store.transact((tx) => this.restoredTo.set(tx, null));
      }
      this.advance('ready');
      await logs.catchUp(behind.filter((logId) => logId !== logs.userId));
      await logs.take(this.early.splice(0).filter(({ logId }) => this.reads(logId)));
      return (this.round = { ...facts, startedAt, oldestAccepted, unread: new Set(this.sealedCatchUps) });
    });
  }

  private async catchUpFeatures(round: Round) {
    await Promise.all([...this.sealedCatchUps.map(({ run }) => run()), ...this.features.map(({ retry }) => retry())]);
    if (this.round !== round || !this.isConnected()) return;
    this.advance('synced');
    this.finished.emit();
    this.cancelResync?.();
    this.cancelResync = this.parts.lifetime.after(RESYNC_INTERVAL_MS, () => this.orReconnect(this.run()));
  }

  /** Once the logs and all sealed state are read, nothing is left that an old day key is needed for. */
  private async completeIfRead({ unread, startedAt, oldestAccepted }: Round) {
    const { api, keys, openingKeys, store, syncedUntil, upgrade } = this.parts;
    if (unread.size > 0) return;
    // It takes its turn, because the next sync may be saving a new key.
    const isLatest = await this.inTurn(async () => {
      if (this.round?.startedAt !== startedAt) return false;
      await store.transact((tx) => {
        syncedUntil.set(tx, startedAt);
        upgrade.finish(tx);
      });
      await keys.destroyBefore(oldestAccepted);
      await openingKeys.eraseSpentSecrets();
      return true;
    });
    if (isLatest) await api.call(reportSyncedEndpoint, { until: startedAt });
  }

  private reads(logId: string) {
    return this.readsSealed === true || logId === this.parts.logs.userId;
  }

  private advance(phase: SyncPhase) {
    const isOnline = this.parts.connection.status.getState() === 'online';
    if (isOnline && this.phase.getState() !== 'synced') this.phase.setState(phase, true);
  }

  /** Notices that the server has lost things. Cursors stay as they are, because it gives out no sequence number twice. */
  private async noteHistory({ epoch, restoredTo = 0, run, lostSince = Infinity }: Hello) {
    const { api, keys, sentCapsules, store, syncedUntil } = this.parts;
    const knownEpoch = this.epoch.get();
    const isNewEpoch = knownEpoch !== epoch;
    if (!isNewEpoch && this.lastRun.get()?.id === run?.id) return;
    const lostFrom = Math.min(lostSince, isNewEpoch && knownEpoch !== null ? restoredTo : Infinity);
    const hasLost = lostFrom !== Infinity;
    // It may have lost our newest key.
    if (hasLost) await keys.publish(api);
    await store.transact((tx) => {
      this.epoch.set(tx, epoch);
      this.lastRun.set(tx, run);
      if (hasLost) this.restoredTo.set(tx, Math.min(lostFrom - CLOCK_SLACK_MS, this.restoredTo.get(tx) ?? Infinity));
      if (!hasLost && !isNewEpoch) return;
      syncedUntil.set(tx, 0);
      sentCapsules.dropSet(tx);
      for (const feature of this.features) feature.startOver(tx);
    });
  }

  private async onFrame({ type, logId, seq, at, data }: ServerFrame) {
    if (logId === undefined || seq === undefined || at === undefined) {
      for (const handle of this.eventHandlers.get(type) ?? []) await handle(data);
    } else if (this.phase.getState() === 'idle') this.early.push({ type, logId, seq, at, data });
    else if (this.reads(logId)) await this.parts.logs.take([{ type, logId, seq, at, data }]);
  }

  private orReconnect(work: Promise<void>) {
    work.catch((error: unknown) => {
      this.parts.lifetime.report(error);
      this.parts.connection.drop();
    });
  }
}
