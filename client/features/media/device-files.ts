import type { LocalFileReference } from '@eme/protocol/core/encrypted-file';
import type { Core } from '../../core/core';
import { localNameOf } from '../../core/encrypted-files/encrypted-files';
import { attempt } from '../../core/result';
import type { ChatFeature } from '../chat';

/** The copies that this device holds of its messages' files. Nothing here needs room to write, so it works when storage is full. */
export function createDeviceFiles({ store, files }: Pick<Core, 'store' | 'files'>, { chats, kinds }: ChatFeature) {
  /** A file that is still to be sent is in no timeline, and so is never among these. */
  async function sizesByName() {
    const found: LocalFileReference[] = [];
    for (const { id } of chats.table.all()) {
      await store.transact((tx) =>
        chats.timelines.walkBack(tx, id, (item) => {
          if (item.type === 'message') found.push(...kinds.filesOf(item.content));
          return true;
        }),
      );
    }
    const sizes = new Map<string, number>();
    for (const name of found.map(localNameOf)) sizes.set(name, (await files.open(name))?.size ?? 0);
    return sizes;
  }

  return {
    bytes: () => attempt(async () => [...(await sizesByName()).values()].reduce((sum, size) => sum + size, 0)),
    /** Each is fetched again when it is next opened, if the server still has it. */
    removeAll: () =>
      attempt(async () => {
        for (const [name, size] of await sizesByName()) if (size > 0) await files.remove(name);
      }),
  };
}
