import type { Result } from '@eme/client/core/result';
import type { CancelProof } from '@eme/client/features/trust/index';
import type { Wait } from '@eme/protocol/features/trust/waits';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { TextField } from '@/components/TextField';
import { showProblem, showToast } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { useRecoveryTexts } from '../recovery-texts';
import { useSignInWords } from '../use-sign-in-words';
import { PhraseForm } from './PhraseForm';

/** A change that someone has asked for, which happens by itself unless it is cancelled here. */
export function WaitCard({ wait, cancel }: { wait: Wait; cancel: (proof: CancelProof) => Promise<Result> }) {
  const t = useRecoveryTexts();
  const { when } = useSignInWords();
  const [needsProof, setNeedsProof] = useState(false);
  const [password, setPassword] = useState('');
  const [reason, setReason] = useState<string>();
  const onDone = () => showToast({ text: t('cancelled') });

  async function tryToCancel() {
    const result = await cancel(needsProof ? { password } : {});
    if (result.ok) return onDone();
    const { code } = result.problem;
    if (code !== 'wrong_password' && code !== 'sign_in_again') return showProblem(result.problem, tryToCancel);
    if (needsProof) setReason('wrong_password');
    setNeedsProof(true);
  }

  return (
    <CardSection padded role="alert" title={t('wasThisYou')}>
      <Txt>{t(`${wait.kind}Waits`, { when: when(wait.dueAt) })}</Txt>
      {needsProof && <Txt color="quiet">{t('cancelAgain')}</Txt>}
      {needsProof && (
        <TextField secureTextEntry label={t('password')} value={password} reason={reason} onChangeText={setPassword} />
      )}
      <Button look="red" label={t('stopIt')} onPress={tryToCancel} />
      {needsProof && (
        <PhraseForm
          label={t('phrase')}
          action={t('stopWithPhrase')}
          onSubmit={(phrase) => cancel({ phrase })}
          onDone={onDone}
        />
      )}
    </CardSection>
  );
}
