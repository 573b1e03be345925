import type { TimelineItem } from '@eme/client/features/chat/model';
import { useStore } from 'zustand';
import { useFeatureParts } from '@/core/feature';
import { isolate } from '@/core/i18n/direction';
import { useSession } from '@/core/session';
import { usePeopleTexts } from '@/features/people';
import { useMessageKinds } from '../message-kinds';
import { useChatTexts } from '../texts';
import { useShownContent } from './use-shown-content';

const NAMES_IN_NOTICE = 4;

/** What an item says, in words: a message's text, or the line for anything else. */
export function useItemText(item: TimelineItem | undefined): string {
  const t = useChatTexts();
  const { snippetOf } = useMessageKinds();
  const [callLineOf] = useFeatureParts('callLineOf');
  const peopleTexts = usePeopleTexts();
  const { userId, people } = useSession();
  const content = useShownContent(item);
  return useStore(people.profiles.rows, (profiles) => {
    if (!item) return t('noMessages');
    if (item.type === 'message') return snippetOf(content ?? item.content);
    if (item.type === 'call') return callLineOf?.(item) ?? t('unknownKind');
    if (item.type !== 'notice') return t(item.type === 'deleted' ? 'deleted' : item.reason);

    const { notice, userIds = [], byId, title } = item;
    const nameOf = (id: string | undefined, you: 'you' | 'youAsObject') =>
      id === userId ? t(you) : (profiles.get(id ?? '')?.displayName ?? peopleTexts('someone'));
    const isSubject = ['left', 'joined', 'succeeded', 'took-over'].includes(notice);
    const shown = userIds.slice(0, NAMES_IN_NOTICE).map((id) => nameOf(id, isSubject ? 'you' : 'youAsObject'));
    const names = (shown.length > 1 ? shown.map(isolate) : shown).join(', ');
    const name = userIds.length > shown.length ? t('andMore', { names, count: userIds.length - shown.length }) : names;
    return t(notice === 'renamed' && !title ? 'unnamed' : notice, {
      name,
      by: nameOf(byId, 'you'),
      title: title ?? '',
    });
  });
}
