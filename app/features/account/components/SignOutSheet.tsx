import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { askToConfirm } from '@/components/confirm';
import { OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';
import { runAction } from '@/components/toasts';
import { client } from '@/core/client';
import { useSession } from '@/core/session';
import { useAccountTexts } from '../texts';

const signOut = (erase: boolean) => runAction(() => client.signOut({ erase }));

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const t = useAccountTexts();
  const { pins, userId } = useSession().core;

  async function confirmErasing() {
    onClose();
    const message = t(pins.devicesOf(userId).length > 1 ? 'eraseOneCopy' : 'eraseLastCopy');
    if (await askToConfirm({ title: t('eraseTitle'), message, action: t('erase'), danger: true })) await signOut(true);
  }

  return (
    <Sheet title={t('signOut')} onClose={onClose}>
      <OptionRow icon={Archive} label={t('keepHistory')} hint={t('keepHistoryHint')} onPress={() => signOut(false)} />
      <OptionRow danger icon={Trash} label={t('eraseHistory')} hint={t('eraseHistoryHint')} onPress={confirmErasing} />
    </Sheet>
  );
}
