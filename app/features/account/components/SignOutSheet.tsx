import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { askToConfirm } from '@/components/confirm';
import { OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';
import { showProblem } from '@/components/toasts';
import { client } from '@/core/client';
import { useSession } from '@/core/session';
import { useAccountTexts } from '../texts';

const ERASE_WARNINGS = {
  backup: 'eraseBackedUp',
  'other-devices': 'eraseOneCopy',
  uncertain: 'eraseUncertain',
  none: 'eraseLastCopy',
} as const;

async function signOut(erase: boolean) {
  const result = await client.signOut({ erase });
  if (!result.ok) showProblem(result.problem, () => signOut(erase));
}

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const t = useAccountTexts();
  const { archive } = useSession();

  async function confirmErasing() {
    const message = t(ERASE_WARNINGS[await archive.copyAfterErasing()]);
    onClose();
    if (await askToConfirm({ title: t('eraseTitle'), message, action: t('erase'), danger: true })) await signOut(true);
  }

  return (
    <Sheet title={t('signOut')} onClose={onClose}>
      <OptionRow icon={Archive} label={t('keepHistory')} hint={t('keepHistoryHint')} onPress={() => signOut(false)} />
      <OptionRow danger icon={Trash} label={t('eraseHistory')} hint={t('eraseHistoryHint')} onPress={confirmErasing} />
    </Sheet>
  );
}
