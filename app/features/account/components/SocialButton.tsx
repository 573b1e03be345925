import type { SignInPurpose } from '@eme/client/features/account/signed-out';
import LogIn from 'lucide-react-native/icons/log-in';
import { Button } from '@/components/Button';
import { showProblem } from '@/components/toasts';
import { client } from '@/core/client';
import { followLink, useSignInPurpose } from '../opening-link';
import { browser } from '../browser';
import { useSignInOptions } from '../sign-in-options';
import { useCredentialTexts } from '../credential-texts';

async function logIn(serverUrl: string, { invitation, consentId, limitsAge }: SignInPurpose) {
  const started = await client.signedOut.startSocialLogin(serverUrl, browser.app, { invitation, consentId, limitsAge });
  if (started.ok) await followLink(await browser.visit(started.value));
  else showProblem(started.problem);
}

/** Shown only where the operator has set a provider up. */
export function SocialButton({ purpose }: { purpose?: SignInPurpose }) {
  const t = useCredentialTexts();
  const { serverUrl, socialName: name } = useSignInOptions();
  if (!serverUrl || !name) return null;
  return (
    <Button
      look="outline"
      icon={LogIn}
      label={t('continueWith', { name })}
      onPress={() => logIn(serverUrl, purpose ?? useSignInPurpose.getState())}
    />
  );
}
