import type { Result } from '@eme/client/core/result';
import {
  newcomerSchema,
  newProfileSchema,
  type Newcomer,
  type NewProfile,
} from '@eme/protocol/features/account/social';
import AtSign from 'lucide-react-native/icons/at-sign';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button } from '@/components/Button';
import { useLoaded } from '@/components/use-loaded';
import { useRouteParams } from '@/core/navigation/routes';
import { useSignInPurpose } from '../opening-link';
import { EmailField, NewProfileFields } from '../components/fields';
import { StepScreen } from '../components/StepScreen';
import { UnfinishedStep } from '../components/UnfinishedStep';
import { enter } from '../enter';
import { useActionForm } from '../hooks/use-action-form';
import { noteInvitationNeeded } from '../sign-in-options';
import { useAccountTexts } from '../texts';
import { useCredentialTexts } from '../credential-texts';

function FirstLogin({ email, name, finish }: Newcomer & { finish: (profile: NewProfile) => Promise<Result> }) {
  const t = useCredentialTexts();
  const account = useAccountTexts();
  const invitation = useSignInPurpose((purpose) => purpose.invitation ?? '');
  const { form, submit, isSubmitting } = useActionForm({
    schema: newProfileSchema,
    defaultValues: { invitation, displayName: name, handle: '', email: email ? undefined : '' },
    action: (profile) => finish(profile).then(noteInvitationNeeded),
  });
  const title = account('createAccount');
  return (
    <StepScreen
      title={title}
      icon={AtSign}
      heading={t('chooseHandle')}
      text={email ? t('firstLogin', { email }) : t('firstLoginNoEmail')}
    >
      <FormProvider {...form}>
        <NewProfileFields next={email ? submit : 'email'} />
        {!email && <EmailField next={submit} />}
      </FormProvider>
      <Button large label={title} busy={isSubmitting} onPress={submit} />
    </StepScreen>
  );
}

/** Where the provider sends someone back to. For a known person it shows only for a moment. */
export function SocialLoginScreen() {
  const account = useAccountTexts();
  const { serverUrl, ...proof } = useRouteParams<'SocialLogin'>();
  const [tryCode] = useState(() => () => enter(serverUrl, proof));
  const { problem, reload } = useLoaded(tryCode);
  return problem?.code === 'handle_needed' ? (
    <FirstLogin
      {...newcomerSchema.parse(problem.context)}
      finish={(profile) => enter(serverUrl, { ...proof, profile })}
    />
  ) : (
    <UnfinishedStep title={account('signIn')} problem={problem} retry={reload} />
  );
}
