import type { ByteSource, FileStore, Fill } from '@eme/client/core/files';
import { randomId } from '@eme/protocol/core/ids';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import type { Files, PlainFile } from './files-types';
import { random } from './random';

/** The pickers', the photo editor's and the recorder's own folders, then ours. */
const PLAIN_FOLDERS = ['ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Audio', 'ExpoAudio', 'plain'];

function removeIfThere(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

const sourceOfFile = (file: File): ByteSource => ({
  size: file.size,
  read(from, to) {
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = from;
      return Promise.resolve(handle.readBytes(to - from));
    } finally {
      handle.close();
    }
  },
});

/** In a folder of its own in the cache, so that it can keep the name that the user will see. */
async function writeTemporary(name: string, fill: Fill) {
  const folder = new Directory(Paths.cache, 'plain', randomId(random));
  const file = new File(folder, name.replace(/[/\\%#?]|^\.+/g, '_'));
  const dispose = () => removeIfThere(folder);
  file.create({ intermediates: true });
  const handle = file.open(FileMode.Append);
  try {
    await fill((bytes) => Promise.resolve(handle.writeBytes(bytes))).finally(() => handle.close());
  } catch (error) {
    dispose();
    throw error;
  }
  return { file, dispose };
}

function openStore(storeName: string): FileStore {
  const folder = new Directory(Paths.document, `files-${storeName}`);
  return {
    async write(name, fill) {
      const { file, dispose } = await writeTemporary(name, fill);
      folder.create({ idempotent: true });
      await file.move(new File(folder, name), { overwrite: true }).finally(dispose);
    },
    open(name) {
      const file = new File(folder, name);
      return Promise.resolve(file.exists ? sourceOfFile(file) : undefined);
    },
    remove: (name) => Promise.resolve(removeIfThere(new File(folder, name))),
    clear: () => Promise.resolve(removeIfThere(folder)),
  };
}

const share = ({ uri, mime }: PlainFile) => shareAsync(uri, { mimeType: mime });

export const files: Files = {
  openStore,
  sourceOf: (uri) => Promise.resolve(sourceOfFile(new File(uri))),
  discard: (uri) => void (uri.startsWith(Paths.cache.uri) && removeIfThere(new File(uri))),
  async createPlain(facts, fill) {
    const { file, dispose } = await writeTemporary(facts.name, fill);
    return { ...facts, uri: file.uri, dispose };
  },
  sweepPlain: () => PLAIN_FOLDERS.forEach((name) => removeIfThere(new Directory(Paths.cache, name))),
  share,
  canShare: true,
  export: share,
  async saveToLibrary({ uri }) {
    const { granted } = await requestPermissionsAsync(true, []);
    if (granted) await Asset.create(uri);
    return granted;
  },
};
