import { z } from 'zod';
import { defineEndpoint, defineEvent } from '../../core/contract';
import { listEntrySchema } from '../../core/device-list/entry';
import { deliverySchema } from '../../core/envelope/format';
import { idSchema, instantSchema } from '../../core/ids';
import { stateUpdateSchema } from '../../core/sealed-state';
import { DAY } from '../../core/time';

export const ARCHIVE_SLOT = 'archive';
export const MAX_INDEX_BYTES = 1024 * 1024;

export const archiveUpdatedEvent = defineEvent('archive.updated', stateUpdateSchema);

/** After starting over, the old archive waits this long for a recovery phrase that is found late. */
export const KEPT_ARCHIVE_MS = 90 * DAY;

const keptArchiveSchema = z.object({
  id: idSchema,
  expiresAt: instantSchema,
  /** The device list of that time, by which the index's writer is checked. */
  entries: z.array(listEntrySchema),
  /** The index, by the id of each recovery phrase that it was sealed to. */
  deliveries: z.record(idSchema, deliverySchema),
});
export type KeptArchive = z.input<typeof keptArchiveSchema>;

export const keptArchivesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/archive/kept',
  summary: "List the caller's archives from before the account started over",
  access: 'device',
  packed: 'reply',
  input: z.object({}),
  reply: z.object({ items: z.array(keptArchiveSchema) }),
});
