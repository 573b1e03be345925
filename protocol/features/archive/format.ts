import { z } from 'zod';
import { passedHeadsSchema } from '../../core/device-list/passed-heads';
import { fileReferenceSchema } from '../../core/encrypted-file';
import { idSchema, instantSchema, sequenceSchema } from '../../core/ids';

// Every object here keeps fields that it does not know, so that rewriting loses nothing that a later version wrote.

/** `from` and `to` are the times of its oldest and newest entries. No two segments' times overlap. */
const segmentSchema = fileReferenceSchema
  .extend({ from: instantSchema, to: instantSchema, count: sequenceSchema })
  .loose();
export type Segment = z.infer<typeof segmentSchema>;

export const archiveIndexSchema = z.looseObject({
  /** Oldest first. */
  segments: z.array(segmentSchema),
  /** How often each device has written it. An index that lacks a write that a device has seen is an old copy. */
  writes: z.record(idSchema, sequenceSchema),
  /** The devices and recovery phrases that were listed when it was sealed. */
  listedIds: z.array(idSchema),
  savedAt: instantSchema,
  /** Its writer had more to add. */
  isPartial: z.boolean(),
});
export type ArchiveIndex = z.infer<typeof archiveIndexSchema>;

const entrySchema = z.looseObject({
  chatId: idSchema,
  key: z.string(),
  at: instantSchema,
  /** A timeline item as a device stores it, or a group's profile. Null records that the user deleted it. */
  item: z.looseObject({ type: z.string() }).nullable(),
  /** How far its writer had read the chat's log. */
  asOf: sequenceSchema,
  /** For an item that is in no log: the log position that it follows. */
  after: sequenceSchema.optional(),
  /** For a line that each device writes for itself: the device that wrote this one. */
  by: idSchema.optional(),
});
export type ArchiveEntry = z.infer<typeof entrySchema>;

export const segmentContentSchema = z.looseObject({
  /** Oldest first. */
  entries: z.array(entrySchema),
  /** The record of each chat that has entries here, for when the server no longer lists that chat. */
  chats: z.record(idSchema, z.looseObject({ type: z.string(), state: z.string() })),
  /** What its writers knew of the device lists of those who sent its messages. */
  heads: passedHeadsSchema.optional(),
});
export type SegmentContent = z.infer<typeof segmentContentSchema>;
