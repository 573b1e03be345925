import type { EnvelopeHeader } from '@eme/protocol/core/envelope/header';
import type { Migration } from 'kysely';
import type { Logger } from 'pino';
import type { BlobStore } from './blobs/store';
import type { Check, Checkup } from './checkup/check';
import type { Database, Work } from './database/database';
import type { ListExtension } from './devices/list';
import type { Hook } from './hooks';
import type { Router } from './http/router';
import type { Jobs } from './jobs';
import type { Epoch } from './logs/epoch';
import type { RateLimits } from './rate-limits';
import type { Environment, ServerSettings } from './settings';
import type { Commands } from './socket/commands';
import type { FanOut } from './socket/fan-out';
import type { StateRules } from './state/rules';

/** What services work with. */
export interface Context {
  settings: ServerSettings;
  /** For settings that only one feature knows; see `readEnvironment`. */
  environment: Environment;
  db: Database;
  epoch: Epoch;
  blobs: BlobStore;
  log: Logger;
  now: () => number;
  fanOut: FanOut;
  limits: RateLimits;
  jobs: Jobs;
  hooks: {
    /** A device was added to, or retired from, this account. */
    devicesChanged: Hook<[work: Work, userId: string]>;
    /** These entries are about to join the account's device list. Throw a refusal to stop that. */
    listExtending: Hook<[work: Work, extension: ListExtension]>;
    /** The account has started over: it has a new identity, and its earlier devices are signed out. */
    startedOver: Hook<[work: Work, userId: string]>;
    /** The account was created, or its name or picture changed. */
    profileChanged: Hook<[work: Work, userId: string]>;
    /** Two people are no longer contacts. */
    contactEnded: Hook<[work: Work, userId: string, otherId: string]>;
    /** A sealed state was written, or with no header erased. A listener refuses the write by throwing. */
    stateReplaced: Hook<[work: Work, ownerId: string, slot: string, header?: EnvelopeHeader]>;
    /** Erase what the account holds, in slices. After a stop it is called again. Its own row goes last. */
    accountDeleted: Hook<[userId: string]>;
    /** The server takes no more requests, and its database is about to close. */
    stopping: Hook<[]>;
  };
}

/** Where a feature plugs itself in. */
export interface Registries {
  router: Router;
  commands: Commands;
  /** Who may be given each class of sealed state. */
  stateRules: Map<string, StateRules>;
}

export interface ServerFeature {
  migrations: Record<string, Migration>;
  register: (context: Context, registries: Registries) => void | Promise<void>;
  /** Its lines of `eme doctor`. */
  checks?: (checkup: Checkup) => Check[];
}
