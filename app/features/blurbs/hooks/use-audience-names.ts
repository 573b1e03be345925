import type { Audience, AudienceName } from '@eme/client/features/blurbs/index';
import ListIcon from 'lucide-react-native/icons/list';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Star from 'lucide-react-native/icons/star';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Users from 'lucide-react-native/icons/users';
import { useSession } from '@/core/session';
import { titleOf } from '@/features/chat';
import { shortNameOf } from '../shown-words';
import { useBlurbTexts } from '../texts';
import { useAudienceTexts } from '../audience-texts';
import { useBlurbs } from './use-blurbs';

export const AUDIENCE_ICONS = {
  all: Users,
  close: Star,
  list: ListIcon,
  group: MessagesSquare,
  except: UserMinus,
  only: UserCheck,
};

const NAMES_SHOWN = 2;

/** With its people, an audience that was picked by hand is named after them: "Only Cy". */
export function useAudienceNames() {
  const t = useAudienceTexts();
  const blurbTexts = useBlurbTexts();
  const session = useSession();
  const { blurbs, chat, people } = session;
  const lists = useBlurbs(({ lists }) => lists.named());
  return (audience: AudienceName | Audience) => {
    const { kind, id = '' } = audience;
    if (kind === 'list') return lists.find((list) => list.id === id)?.name ?? t('deletedList');
    if (kind === 'group') {
      const group = chat.chats.table.get(id);
      return group ? titleOf(session, group) : t('formerGroup');
    }
    if (kind === 'close') return blurbTexts(kind);
    if (kind === 'all' || !('ids' in audience)) return t(kind);
    const ticked = blurbs.audiences.tickedIn(audience);
    if (ticked.length === 0 || ticked.length > NAMES_SHOWN) return t(`${kind}Some`);
    const names = ticked.map((userId) => shortNameOf(people.profiles.get(userId)?.displayName ?? '')).join(', ');
    return t(`${kind}Named`, { names });
  };
}

/** Such as "Close friends · 3 people". */
export function useAudienceLine(audience: Audience | undefined) {
  const t = useAudienceTexts();
  const nameOf = useAudienceNames();
  const readerIds = useBlurbs(({ audiences }) => audience && audiences.readersOf(audience));
  if (!audience || !readerIds) return t('chooseSomeone');
  return `${nameOf(audience)} · ${t('people', { count: readerIds.length })}`;
}
