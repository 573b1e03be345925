import Info from 'lucide-react-native/icons/info';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { askToConfirm } from '@/components/confirm';
import { NoticeStrip } from '@/components/NoticeStrip';
import { runAction } from '@/components/toasts';
import { client } from '@/core/client';
import { useDeviceTexts } from '../device-texts';
import { WaitCard } from './WaitCard';

/** On the sign-in screen of a device that still holds an account's chats: why it is signed out, and what it can still do. */
export function SignedOutNotice({ hasExpired }: { hasExpired: boolean }) {
  const t = useDeviceTexts();
  const { account, reason = 'ended', waits = [] } = useStore(client.lastAccount.state);
  const isCutOff = reason !== 'ended';

  async function erase() {
    const question = { title: t('eraseTitle'), message: t('eraseHint'), action: t('erase'), danger: true };
    if (await askToConfirm(question)) await runAction(() => client.eraseSignedOut());
  }

  if (!account) return null;
  return (
    <>
      {(hasExpired || isCutOff) && <NoticeStrip icon={Info} text={t(reason)} />}
      {isCutOff && <Button look="neutral" label={t('eraseChats')} onPress={erase} />}
      {waits.map((wait) => (
        <WaitCard key={wait.id} wait={wait} cancel={(proof) => client.lastAccount.cancel(wait.id, proof)} />
      ))}
    </>
  );
}
