import { askToConfirm } from '@/components/confirm';
import { runAction } from '@/components/toasts';
import { useSession } from '@/core/session';
import { useNameOf } from '@/features/people';
import { closeSheet } from '../open-sheet';
import { useBlurbTexts } from '../texts';

export function useConfirmMute(userId: string) {
  const t = useBlurbTexts();
  const { reading } = useSession().blurbs;
  const name = useNameOf(userId);
  return async () => {
    closeSheet();
    const question = { title: t('muteTitle', { name }), message: t('muteHint'), action: t('muteAction') };
    if (await askToConfirm(question)) await runAction(() => reading.setMuted(userId, true));
  };
}
