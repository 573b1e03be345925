import { SNIPPET_CHARACTERS } from '@eme/client/features/chat/model';
import { firstCharacters, toOneLine } from '@eme/protocol/core/text';
import { QuoteBox } from '@/components/QuoteBox';
import { useSession } from '@/core/session';
import { useNameOf } from '@/features/people';
import { useOpenChat } from '../hooks/use-open-chat';
import { useShownContent } from '../hooks/use-shown-content';
import { useTimelineItem } from '../hooks/use-timeline-item';
import { useMessageKinds } from '../message-kinds';
import { useChatTexts } from '../texts';

interface Props {
  messageKey: string;
  /** In place of the sender's name. */
  heading?: string;
  canJump?: boolean;
}

export function MessageQuote({ messageKey, heading, canJump = false }: Props) {
  const t = useChatTexts();
  const { snippetOf } = useMessageKinds();
  const { jumps } = useOpenChat();
  const item = useTimelineItem(messageKey);
  const content = useShownContent(item);
  const senderId = messageKey.split(':')[1];
  const name = useNameOf(senderId);
  const isOwn = senderId === useSession().userId;
  const title = heading ?? (isOwn ? t('you') : name);
  if (item === undefined) return <QuoteBox title={title} text=" " />;
  if (!content) return <QuoteBox title={title} text={t(item?.type === 'deleted' ? 'deleted' : 'notHere')} isGone />;
  const text = toOneLine(firstCharacters(snippetOf(content), 2 * SNIPPET_CHARACTERS));
  return <QuoteBox title={title} text={text} onPress={canJump ? () => jumps.emit(messageKey) : undefined} />;
}
