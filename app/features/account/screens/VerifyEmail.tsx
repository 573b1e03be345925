import type { Problem } from '@eme/protocol/core/errors';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { showToast } from '@/components/toasts';
import { client } from '@/core/client';
import { goBack } from '@/core/navigation/navigator';
import { useRouteParams } from '@/core/navigation/routes';
import { StepScreen } from '../components/StepScreen';
import { UnfinishedStep } from '../components/UnfinishedStep';
import { lastServerAddress } from '../server-address';
import { useCredentialTexts } from '../credential-texts';

/** It waits for a press, because mail filters open links by themselves. */
export function VerifyEmail() {
  const t = useCredentialTexts();
  const { code } = useRouteParams<'VerifyEmail'>();
  const [problem, setProblem] = useState<Problem>();

  async function verify() {
    const result = await client.signedOut.verifyEmail(lastServerAddress(), code);
    if (!result.ok) return setProblem(result.problem);
    showToast({ text: t('emailVerified') });
    goBack();
  }

  const title = t('verifyEmail');
  if (problem) return <UnfinishedStep title={title} problem={problem} retry={verify} advice={t('verifyAgain')} />;
  return (
    <StepScreen title={title} icon={MailCheck} text={t('verifyHint')}>
      <Button large label={t('itIsMine')} onPress={verify} />
    </StepScreen>
  );
}
