import type { ErrorCode } from '@eme/protocol/core/errors';
import { attempt } from '@eme/client/core/result';
import { MAX_ALBUM_FILES } from '@eme/protocol/features/media/content';
import { useEffect, useRef, useState } from 'react';
import { showProblem, showToast } from '@/components/toasts';
import { files } from '@/core/platform/files';
import { prepareAttachment, type PickedFile, type Prepared } from '../prepare-attachment';
import { useMediaTexts } from '../texts';
import { useDroppedFiles } from './use-dropped-files';

/** The files that wait above the composer for a caption, and those that could not be taken. */
export function useAttachments() {
  const t = useMediaTexts();
  const [chosen, setChosen] = useState<Prepared[]>([]);
  const [refused, setRefused] = useState<{ name: string; code: ErrorCode }[]>([]);
  const [preparing, setPreparing] = useState(0);
  /** The pickers' copies that are still ours to discard. */
  const held = useRef(new Set<string>()).current;
  useEffect(() => () => held.forEach((uri) => files.discard(uri)), [held]);

  function discard({ uri }: { uri: string }) {
    held.delete(uri);
    files.discard(uri);
  }

  async function add(picked: PickedFile[]) {
    const room = Math.max(0, MAX_ALBUM_FILES - held.size);
    const taken = picked.slice(0, room);
    if (picked.length > room) showToast({ text: t('tooMany', { count: MAX_ALBUM_FILES }), isError: true });
    picked.slice(room).forEach(discard);
    for (const { uri } of taken) held.add(uri);
    setRefused([]);
    setPreparing((count) => count + taken.length);
    for (const file of taken) {
      const result = await prepareAttachment(file);
      if (result.ok) setChosen((before) => [...before, result.value]);
      else {
        setRefused((before) => [...before, { name: file.name ?? t('file'), code: result.problem.code }]);
        discard(file);
      }
      setPreparing((count) => count - 1);
    }
  }
  useDroppedFiles((dropped) => void add(dropped));

  async function pick(picker: () => Promise<PickedFile[]>) {
    const result = await attempt(picker);
    if (result.ok) await add(result.value);
    else showProblem(result.problem);
  }

  function remove(attachment: Prepared) {
    setChosen((before) => before.filter((each) => each !== attachment));
    discard(attachment);
  }

  /** Hands `send` the photos and videos together, then each other file. What it does not accept comes back. */
  async function sendAll(send: (group: [Prepared, ...Prepared[]], isFirst: boolean) => Promise<boolean>) {
    const documents = chosen.filter(({ kind }) => kind === 'file');
    const groups = [chosen.filter(({ kind }) => kind !== 'file'), ...documents.map((each) => [each])];
    const waiting = groups.filter((group): group is [Prepared, ...Prepared[]] => group.length > 0);
    setChosen([]);
    setRefused([]);
    setPreparing((count) => count + 1);
    for (const { uri } of chosen) held.delete(uri);
    for (let isFirst = true; waiting[0] && (await send(waiting[0], isFirst)); isFirst = false)
      waiting.shift()?.forEach(discard);
    for (const { uri } of waiting.flat()) held.add(uri);
    setChosen((since) => [...waiting.flat(), ...since]);
    setPreparing((count) => count - 1);
  }

  return { chosen, refused, preparing, pick, remove, sendAll, dismissRefused: () => setRefused([]) };
}

export type Attachments = ReturnType<typeof useAttachments>;
