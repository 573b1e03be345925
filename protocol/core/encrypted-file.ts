import { z } from 'zod';
import { base64Of } from './bytes';
import { defineEndpoint } from './contract';
import { idSchema } from './ids';
import { DAY } from './time';

export const MAX_FILE_BYTES = 100 * 1024 * 1024;

/** Part of the stored format: each chunk is sealed alone, and gains a tag. */
export const CHUNK_BYTES = 256 * 1024;
export const CHUNK_TAG_BYTES = 16;
export const sealedSizeOf = (bytes: number) => bytes + Math.ceil(bytes / CHUNK_BYTES) * CHUNK_TAG_BYTES;

export const MAX_UPLOAD_BYTES = sealedSizeOf(MAX_FILE_BYTES);
/** An upload that no message or sealed state has claimed by then is removed. */
export const UNCLAIMED_UPLOAD_MS = DAY;

/** All that it takes to fetch and open a file. It holds the key, so it travels only inside an envelope. */
export const fileReferenceSchema = z.object({
  id: idSchema,
  key: base64Of(32),
  /** SHA-256 of the sealed chunks' SHA-256s. Every reader has the key, so the tags alone would not show a swap. */
  hash: base64Of(32),
  bytes: z.number().int().positive().max(MAX_FILE_BYTES, 'too_large'),
});
export type FileReference = z.infer<typeof fileReferenceSchema>;
/** A file has no id until it is uploaded. */
export type LocalFileReference = Omit<FileReference, 'id'> & { id?: string };

/** A broken upload loses at most one part. This size passes a proxy's usual limit on a request. */
export const UPLOAD_PART_BYTES = 1024 * 1024;

const uploadStateSchema = z.object({ id: idSchema, objectKey: z.string(), receivedBytes: z.number().int().positive() });
export type UploadState = z.infer<typeof uploadStateSchema>;

/** Decides which of the account's two limits an upload counts against, so that photos cannot crowd out the backup. */
const uploadPurposeSchema = z.enum(['files', 'archive']);
export type UploadPurpose = z.infer<typeof uploadPurposeSchema>;

export const uploadMediaEndpoint = defineEndpoint({
  method: 'POST',
  path: '/media',
  summary: 'Upload an encrypted file, or its first part. A message or a sealed state then claims it by naming its id',
  access: 'user',
  raw: 'request',
  input: z.object({
    totalBytes: z.coerce.number<number>().int().positive().optional(),
    purpose: uploadPurposeSchema.optional(),
  }),
  reply: uploadStateSchema,
  status: 201,
});

export const continueUploadEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/media/:id',
  summary: 'Add the next part to an upload. A part for any other offset is ignored, and the reply says where to go on',
  access: 'user',
  raw: 'request',
  input: z.object({ id: idSchema, offset: z.coerce.number<number>().int().positive() }),
  reply: uploadStateSchema,
});

export const downloadMediaEndpoint = defineEndpoint({
  method: 'GET',
  path: '/media/:id',
  summary: 'Download an encrypted file, as a reader of the message or the sealed state that claimed it',
  access: 'user',
  raw: 'reply',
  input: z.object({ id: idSchema }),
  reply: z.unknown(),
});
