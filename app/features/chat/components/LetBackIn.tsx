import { Button } from '@/components/Button';
import { runAction } from '@/components/toasts';
import { useSession } from '@/core/session';
import { useGroupTexts } from '../group-texts';
import { useStartedOver } from '../hooks/use-group';

/** For an admin, for as long as this member is waiting after starting over. */
export function LetBackIn({ chatId, userId }: { chatId: string; userId: string }) {
  const t = useGroupTexts();
  const { groups } = useSession().chat;
  const { userIds, canLetIn } = useStartedOver(chatId);
  if (!canLetIn || !userIds.includes(userId)) return null;
  const letIn = () => runAction(() => groups.letBackIn(chatId, userId));
  return <Button look="text" label={t('letBackIn')} onPress={letIn} />;
}
