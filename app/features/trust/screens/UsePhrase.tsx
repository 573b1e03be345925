import type { OwnSignIn } from '@eme/client/features/trust/index';
import { MAX_DEVICES } from '@eme/protocol/core/device-list/entry';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { askToConfirm } from '@/components/confirm';
import { OptionRow } from '@/components/OptionRow';
import { Paragraph } from '@/components/Paragraph';
import { Sheet } from '@/components/Sheet';
import { runAction } from '@/components/toasts';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { goHome } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { StepScreen } from '@/features/account';
import { PhraseForm } from '../components/PhraseForm';
import { useDeviceTexts } from '../device-texts';
import { useRecoveryTexts } from '../recovery-texts';
import { useSignInWords } from '../use-sign-in-words';

function MakeRoomSheet({ typed, onClose }: { typed: string; onClose: () => void }) {
  const t = useDeviceTexts();
  const common = useCommonTexts();
  const { devices, recovery } = useSession().trust;
  const { fullNameOf } = useSignInWords();
  async function replace(signIn: OwnSignIn) {
    const title = t('removeTitle', { name: fullNameOf(signIn) });
    if (await askToConfirm({ title, message: t('removeHint'), action: common('remove'), danger: true }))
      await runAction(() => recovery.restore(typed, { replacedId: signIn.id }), goHome);
  }
  return (
    <Sheet title={t('makeRoomTitle')} onClose={onClose}>
      <Paragraph text={t('makeRoomHint', { most: MAX_DEVICES })} />
      {devices
        .all()
        .map(
          (signIn) =>
            signIn.kind === 'listed' && (
              <OptionRow key={signIn.id} icon={Smartphone} label={fullNameOf(signIn)} onPress={() => replace(signIn)} />
            ),
        )}
    </Sheet>
  );
}

export function UsePhrase() {
  const t = useRecoveryTexts();
  const { recovery } = useSession().trust;
  const [typedAtLimit, setTypedAtLimit] = useState<string>();
  async function offerToGoOn(typed: string) {
    const question = { title: t('noBackupTitle'), message: t('noBackupHint'), action: t('goOnWithout'), danger: true };
    if (await askToConfirm(question)) await runAction(() => recovery.restore(typed, { withoutBackup: true }), goHome);
  }
  return (
    <StepScreen title={t('usePhrase')} icon={KeyRound} text={t('usePhraseHint')}>
      <PhraseForm
        label={t('phrase')}
        action={t('restore')}
        onSubmit={(typed) => recovery.restore(typed)}
        onDone={goHome}
        onProblem={({ code }, typed) => {
          if (code === 'too_many_devices') setTypedAtLimit(typed);
          if (code === 'no_backup') void offerToGoOn(typed);
          return code === 'too_many_devices' || code === 'no_backup';
        }}
      />
      {typedAtLimit !== undefined && <MakeRoomSheet typed={typedAtLimit} onClose={() => setTypedAtLimit(undefined)} />}
    </StepScreen>
  );
}
