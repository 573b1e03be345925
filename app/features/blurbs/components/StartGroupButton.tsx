import type { Blurb } from '@eme/client/features/blurbs/index';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { Button } from '@/components/Button';
import { runAction } from '@/components/toasts';
import { useSession } from '@/core/session';
import { openChat } from '@/features/chat';
import { useBlurbs } from '../hooks/use-blurbs';
import { usePlanWords } from '../hooks/use-plan-words';
import { closeSheet } from '../open-sheet';
import { useBlurbTexts } from '../texts';

/** Makes the group of those who are in. Afterwards it opens that group, and adds those who have joined since. */
export function StartGroupButton({ blurb }: { blurb: Blurb }) {
  const t = useBlurbTexts();
  const words = usePlanWords();
  const { planGroups } = useSession().blurbs;
  const { hasGroup, newcomers } = useBlurbs(() => ({
    hasGroup: planGroups.groupIdOf(blurb) !== undefined,
    newcomers: planGroups.newcomerIdsOf(blurb).length,
  }));
  const startsAt = blurb.content.plan?.startsAt;

  const start = () =>
    runAction(
      () => planGroups.start(blurb, startsAt === undefined ? undefined : words.lastingWhen(startsAt)),
      (chatId) => {
        closeSheet();
        openChat(chatId);
      },
    );
  const label = !hasGroup ? t('startGroup') : newcomers > 0 ? t('addToGroup', { count: newcomers }) : t('openGroup');
  return <Button icon={MessagesSquare} label={label} onPress={start} />;
}
