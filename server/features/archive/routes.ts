import { Refusal } from '@eme/protocol/core/errors';
import { HOUR } from '@eme/protocol/core/time';
import {
  ARCHIVE_SLOT,
  archiveUpdatedEvent,
  keptArchivesEndpoint,
  MAX_INDEX_BYTES,
} from '@eme/protocol/features/archive/api';
import type { ServerFeature } from '../../core/context';
import { requireOwnDevices, type StateRules } from '../../core/state/rules';
import { keepArchive, listKeptArchives, sweepKeptArchives } from './kept';
import { archiveMigrations } from './tables';

const indexRules: StateRules = {
  event: archiveUpdatedEvent,
  maxBytes: MAX_INDEX_BYTES,
  onWrite(_work, write) {
    const { slot, caller, formerReaderIds } = write;
    if (slot !== ARCHIVE_SLOT) throw new Refusal('not_found');
    requireOwnDevices(write);
    // Replacing the index erases the segments that it named, so it takes a device that could read it, while one is left.
    if (formerReaderIds.length > 0 && !formerReaderIds.includes(caller.deviceId)) throw new Refusal('archive_not_here');
  },
};

export const archiveFeature: ServerFeature = {
  migrations: archiveMigrations,
  register(context, { router, stateRules }) {
    stateRules.set(ARCHIVE_SLOT, indexRules);
    router.on(keptArchivesEndpoint, async (_input, { userId }) => ({ items: await listKeptArchives(context, userId) }));
    context.hooks.startedOver.add((work, userId) => keepArchive(context, work, userId));
    context.jobs.every(HOUR, 'sweep kept archives', () => sweepKeptArchives(context));
  },
};
