import { askToConfirm } from '@/components/confirm';
import { runAction } from '@/components/toasts';
import { useSession } from '@/core/session';
import { useChatTexts } from '../texts';

export function useRequestAnswers(chatId: string, name: string, onAccepted?: () => void) {
  const t = useChatTexts();
  const { requests } = useSession().chat;
  return {
    accept: () => runAction(() => requests.accept(chatId), onAccepted),
    decline: async () => {
      const question = {
        title: t('declineTitle', { name }),
        message: t('declineMessage'),
        action: t('decline'),
        danger: true,
      };
      if (await askToConfirm(question)) await runAction(() => requests.decline(chatId));
    },
  };
}
