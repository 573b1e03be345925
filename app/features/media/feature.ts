import type { PendingMedia } from '@eme/client/features/media/content';
import { CAPTIONED_KINDS, MEDIA_CONTENT_KINDS } from '@eme/protocol/features/media/content';
import type { AppFeature } from '@/core/feature';
import { defineMessageKind } from '@/features/chat';
import { ChatOverlay } from './components/ChatOverlay';
import { FreeSpaceScreen } from './components/FreeSpaceScreen';
import { MediaBubble } from './components/MediaBubble';
import { StorageSettings } from './components/StorageSettings';
import { useComposerAttachments } from './hooks/use-composer-attachments';
import { SharedInChat, SharedInChatRow } from './screens/SharedInChat';
import { summaryOf } from './texts';

declare module '@/core/navigation/routes' {
  interface Routes {
    SharedInChat: { chatId: string };
  }
}

const viewOf = (kind: string) =>
  defineMessageKind<PendingMedia>({
    Bubble: MediaBubble,
    snippet: summaryOf,
    showsText: CAPTIONED_KINDS.includes(kind),
  });

export const mediaFeature: AppFeature = {
  messageKinds: Object.fromEntries(MEDIA_CONTENT_KINDS.map((kind) => [kind, viewOf(kind)])),
  screens: { SharedInChat, FreeSpace: FreeSpaceScreen },
  useComposerAttachments,
  ChatOverlay,
  ChatSettingsRow: SharedInChatRow,
  SettingsSection: StorageSettings,
};
