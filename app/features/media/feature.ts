import type { PendingMedia } from '@eme/client/features/media/media';
import { MEDIA_KINDS } from '@eme/protocol/features/media/file';
import type { AppFeature } from '@/core/feature';
import { defineMessageKind } from '@/features/chat';
import { MediaBubble } from './components/MediaBubble';
import { OpenViewer } from './components/OpenViewer';
import { StorageSettings } from './components/StorageSettings';
import { useComposerAttachments } from './hooks/use-composer-attachments';
import { SHOWS_TEXT, summaryOf } from './texts';

const viewOf = (kind: PendingMedia['kind']) =>
  defineMessageKind<PendingMedia>({ Bubble: MediaBubble, snippet: summaryOf, showsText: SHOWS_TEXT.includes(kind) });

export const mediaFeature: AppFeature = {
  messageKinds: Object.fromEntries(MEDIA_KINDS.map((kind) => [kind, viewOf(kind)])),
  useComposerAttachments,
  ChatOverlay: OpenViewer,
  SettingsSection: StorageSettings,
};
