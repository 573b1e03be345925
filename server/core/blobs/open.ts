import { join } from 'node:path';
import type { ServerSettings } from '../settings';
import { DiskBlobs } from './disk';
import type { BlobStore } from './store';

export async function openBlobs(settings: ServerSettings): Promise<BlobStore> {
  if (!settings.S3_BUCKET) return new DiskBlobs(join(settings.DATA_DIR, 'blobs'));
  // The SDK is slow to load, and most servers do without it.
  const { S3Blobs } = await import('./s3');
  return S3Blobs.open(settings.S3_BUCKET, settings);
}
