import { createReadStream } from 'node:fs';
import { continueUploadEndpoint, downloadMediaEndpoint, uploadMediaEndpoint } from '@eme/protocol/core/encrypted-file';
import { Refusal } from '@eme/protocol/core/errors';
import { SECOND } from '@eme/protocol/core/time';
import {
  clearMediaEndpoint,
  galleryFileEndpoint,
  listGalleryEndpoint,
  storageUseEndpoint,
} from '@eme/protocol/features/media/api';
import type { ServerFeature } from '../../core/context';
import { claimMediaForState, removeMediaWhere, SWEEP_JOB } from './claims';
import { readGallery } from './gallery';
import { clearMedia, storageUseOf } from './storage';
import { mediaMigrations } from './tables';
import { receivePart, receiveUpload, sendDownload } from './transfer';

export const mediaFeature: ServerFeature = {
  migrations: mediaMigrations,
  register(context, { router }) {
    let reading: ReturnType<typeof readGallery> | undefined;
    const gallery = () => (reading ??= readGallery(context));

    router.on(uploadMediaEndpoint, (upload, { userId }, exchange) => receiveUpload(context, userId, upload, exchange));
    router.on(continueUploadEndpoint, (part, { userId }, exchange) => receivePart(context, userId, part, exchange));
    router.on(downloadMediaEndpoint, ({ id }, { userId }, exchange) => sendDownload(context, userId, id, exchange));
    router.on(storageUseEndpoint, (_input, { userId }) => storageUseOf(context, userId));
    router.on(clearMediaEndpoint, ({ olderThanDays }, { userId }) => clearMedia(context, userId, olderThanDays));
    router.on(listGalleryEndpoint, async () => ({ items: [...(await gallery()).values()].map(({ item }) => item) }));
    router.on(galleryFileEndpoint, async ({ id }, _caller, { reply }) => {
      const found = (await gallery()).get(id);
      if (!found) throw new Refusal('not_found');
      return reply.type(found.item.mime).send(createReadStream(found.path));
    });

    context.jobs.every(20 * SECOND, SWEEP_JOB, () => removeMediaWhere(context, 'sweepAt', '<=', context.now()));
    context.hooks.stateReplaced.add((...replaced) => claimMediaForState(context, ...replaced));
    context.hooks.accountDeleted.add((userId) => removeMediaWhere(context, 'ownerId', '=', userId));
  },
};
