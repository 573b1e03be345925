import type { Attachment } from '@eme/client/features/media/attachment';
import type { GalleryItem } from '@eme/protocol/features/media/api';
import { useState } from 'react';
import { useConfirmLeave } from '@/components/use-confirm-leave';
import { useSession } from '@/core/session';
import type { ComposerAttachments, ComposerHandle } from '@/features/chat';
import { AttachButton } from '../components/AttachButton';
import { AttachmentTray } from '../components/AttachmentTray';
import { GalleryPanel } from '../components/GalleryPanel';
import { RecordButton, RecordingStatus } from '../components/recording';
import { useMediaTexts } from '../texts';
import { useAttachments } from './use-attachments';
import { useRecorder } from './use-recorder';

/** Media's share of the composer: Attach, the chosen files, the sticker panel and the microphone. */
export function useComposerAttachments({ chatId, takeReply, onSent, onRefused }: ComposerHandle): ComposerAttachments {
  const { media } = useSession();
  const attachments = useAttachments();
  const recorder = useRecorder(sendAlone);
  const [galleryKind, setGalleryKind] = useState<GalleryItem['kind']>();
  const isRecording = recorder.phase !== 'idle';
  useConfirmLeave(isRecording || attachments.chosen.length > 0, useMediaTexts()('unsent'));

  /** For a voice note, a sticker or a GIF, which leave what is typed where it is. */
  async function sendAlone(attachment: Attachment, name = '') {
    const result = await media.send(chatId, attachment, { text: name, replyTo: takeReply() });
    if (result.ok) onSent();
    else onRefused(result.problem, '');
  }

  return {
    count: attachments.chosen.length,
    isPreparing: attachments.preparing > 0,
    send: (caption) =>
      attachments.sendAll(async (group, isFirst) => {
        const words = isFirst ? caption : undefined;
        const pictures = group.filter((each) => each.kind !== 'file');
        const result = await (pictures.length > 1
          ? media.sendAlbum(chatId, pictures, words)
          : media.send(chatId, group[0], words));
        if (result.ok) onSent();
        else onRefused(result.problem, words?.text ?? '');
        return result.ok;
      }),
    panel: galleryKind && (
      <GalleryPanel kind={galleryKind} onChoose={sendAlone} onClose={() => setGalleryKind(undefined)} />
    ),
    tray: <AttachmentTray attachments={attachments} />,
    button: <AttachButton onPick={attachments.pick} onGallery={setGalleryKind} />,
    takeover: isRecording ? <RecordingStatus recorder={recorder} /> : undefined,
    idleAction: <RecordButton recorder={recorder} />,
  };
}
