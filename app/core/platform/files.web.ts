import { blobOf, openFileStore, sourceOfBlob } from './file-store.web';
import type { Files, PlainFile } from './files-types';

const blobAt = async (uri: string) => (await fetch(uri)).blob();

function download({ uri, name }: PlainFile) {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  return Promise.resolve();
}

export const files: Files = {
  openStore: openFileStore,
  sourceOf: async (uri) => sourceOfBlob(await blobAt(uri)),
  discard: (uri) => URL.revokeObjectURL(uri),
  async createPlain(facts, fill) {
    const uri = URL.createObjectURL(await blobOf(fill, facts.mime));
    return { ...facts, uri, dispose: () => URL.revokeObjectURL(uri) };
  },
  // Blobs end with their page.
  sweepPlain: () => undefined,
  async share({ uri, name, mime }) {
    const file = new File([await blobAt(uri)], name, { type: mime });
    // Closing the sheet counts as a failure.
    await navigator.share({ files: [file] }).catch(() => undefined);
  },
  canShare: 'share' in navigator,
  export: download,
  saveToLibrary: (file) => download(file).then(() => true),
};
