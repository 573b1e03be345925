import type { ConsentGiver } from '@eme/client/features/account/signed-out';
import { signInEndpoint } from '@eme/protocol/features/account/api';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button } from '@/components/Button';
import { client } from '@/core/client';
import { useCredentialTexts } from '../credential-texts';
import { useAccountDetails } from '../hooks/use-account-details';
import { useActionForm } from '../hooks/use-action-form';
import { lastServerAddress } from '../server-address';
import { loadSignInOptions } from '../sign-in-options';
import { useAccountTexts } from '../texts';
import { PasswordField } from './fields';
import { SocialButton } from './SocialButton';
import { StepScreen } from './StepScreen';
import { UnfinishedStep } from './UnfinishedStep';

interface Props {
  consentId: string;
  app: string;
  onDone: (visitor: ConsentGiver) => void;
}

/** For a sister app that wants a newer sign-in than this device's. The new one serves that consent alone. */
export function SignInAgain({ consentId, app, onDone }: Props) {
  const t = useCredentialTexts();
  const title = useAccountTexts()('signIn');
  const { details, problem, reload } = useAccountDetails();
  const { form, submit, isSubmitting } = useActionForm({
    schema: signInEndpoint.input.pick({ password: true }),
    defaultValues: { password: '' },
    async action({ password }) {
      const visit = await client.signedOut.visit(lastServerAddress(), { email: details?.email ?? '', password });
      if (visit.ok) onDone(visit.value);
      return visit;
    },
  });
  useEffect(() => void loadSignInOptions(), []);
  if (!details) return <UnfinishedStep title={title} problem={problem} retry={reload} />;
  return (
    <StepScreen title={title} icon={LockKeyhole} text={t('signInAfresh', { app, email: details.email })}>
      {details.hasPassword ? (
        <FormProvider {...form}>
          <PasswordField next={submit} />
          <Button large label={title} busy={isSubmitting} onPress={submit} />
        </FormProvider>
      ) : (
        <SocialButton purpose={{ consentId, limitsAge: true }} />
      )}
    </StepScreen>
  );
}
