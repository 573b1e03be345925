import type { SentStatus } from '@eme/client/features/chat/model';
import type { ContentBase } from '@eme/protocol/features/chat/content';
import { useMemo, use, type ComponentType } from 'react';
import { FeaturesContext } from '@/core/feature';
import { useChatTexts } from './texts';

export type BubbleStatus = SentStatus | 'sending' | 'waiting' | 'failed';

/** What messages of every kind have. */
export type AnyContent = ContentBase & { kind: string };

export interface BubbleProps<Content = AnyContent> {
  content: Content;
  /** Missing until it is sent. */
  messageKey?: string;
  at: number;
  /** Whose name it shows. In a group, that is for the first of a run of someone else's messages. */
  authorId?: string;
  isEdited?: boolean;
  expiresAt?: number;
  /** Only one's own messages have one. */
  status?: BubbleStatus;
  /** Makes the bubble offer the message's menu to screen readers. */
  onMenu?: () => void;
}

export interface MessageKindView<Content = AnyContent> {
  Bubble: ComponentType<BubbleProps<Content>>;
  /** The message as one line, for a row or a quote. */
  snippet: (content: Content) => string;
  /** Whether its `text` was written to be read, and so can be copied. A sticker's text is only its name. */
  showsText: boolean;
}

/** The client has checked a message against its kind's schema, so a view is given only its own kind's content. */
export const defineMessageKind = <Content>(view: MessageKindView<Content>) => view as unknown as MessageKindView;

/** The kinds that the features have registered. */
export function useMessageKinds() {
  const t = useChatTexts();
  const features = use(FeaturesContext);
  return useMemo(() => {
    const views = new Map(features.flatMap(({ messageKinds = {} }) => Object.entries(messageKinds)));
    return {
      viewOf: ({ kind }: AnyContent) => views.get(kind),
      snippetOf: (content: AnyContent) => views.get(content.kind)?.snippet(content) ?? t('unknownKind'),
    };
  }, [features, t]);
}
