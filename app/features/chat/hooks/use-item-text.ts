import type { TimelineItem } from '@eme/client/features/chat/model';
import { useSession } from '@/core/session';
import { useNameOf } from '@/features/people/hooks/use-person';
import { useChatTexts } from '../texts';

/** What an item says, in words: a message's text, or the line for a notice. */
export function useItemText(item: TimelineItem | undefined): string {
  const t = useChatTexts();
  const { userId } = useSession().core;
  const subjectId = item?.type === 'notice' ? item.userId : undefined;
  const name = useNameOf(subjectId);
  if (!item) return t('noMessages');
  if (item.type === 'message') return item.content.text;
  return item.type === 'notice' ? t(item.notice, { name: subjectId === userId ? t('you') : name }) : t(item.reason);
}
