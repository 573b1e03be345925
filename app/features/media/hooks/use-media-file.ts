import { localNameOf } from '@eme/client/core/encrypted-files/encrypted-files';
import { FILE_EXTENSIONS, type LocalFile } from '@eme/protocol/features/media/file';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { usePlainFile } from '@/core/platform/use-plain-file';
import { useSession } from '@/core/session';

/** From 0 to 1 while the file is on its way, in either direction. */
export function useProgress(file: Pick<LocalFile, 'key'>) {
  const name = localNameOf(file);
  return useStore(useSession().media.files.progress, (progress) => progress[name]);
}

/** The decrypted file, which is fetched if it is not here. */
export function useMediaFile(file: LocalFile, isWanted = true) {
  const { syncFinished, media } = useSession();
  const id = localNameOf(file);
  const facts = { name: `${file.mime.split('/')[0]}-${id.slice(0, 8)}.${FILE_EXTENSIONS[file.mime]}`, mime: file.mime };
  const state = usePlainFile(isWanted ? `${id}/${file.hash}` : undefined, facts, (append) =>
    media.files.read(file, append),
  );
  const retryIfOffline = useEffectEvent(() => state.problem?.code === 'unreachable' && state.retry());
  useEffect(() => syncFinished.listen(() => retryIfOffline()), [syncFinished]);
  return state;
}
