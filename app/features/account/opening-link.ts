import type { ConsentGiver, SignInPurpose } from '@eme/client/features/account/signed-out';
import { readLink, type AccountLink } from '@eme/protocol/features/account/links';
import { useEffect } from 'react';
import { create } from 'zustand';
import { showToast } from '@/components/toasts';
import { client } from '@/core/client';
import { goTo } from '@/core/navigation/navigator';
import { browser } from './browser';
import { useCredentialTexts } from './credential-texts';

/** What a link brought someone here for. `visitor` has signed in only to answer a sister app. */
export const useSignInPurpose = create<SignInPurpose & { visitor?: ConsentGiver }>(() => ({}));

async function returnFromProvider({ kind, code }: AccountLink) {
  const started = await client.signedOut.takeStartedLogin();
  if (started.ok) {
    const { serverUrl, verifier, ...purpose } = started.value;
    const { consentId } = purpose;
    if (kind === 'social' && client.session && consentId)
      return goTo('Consent', { consentId, proof: { code, verifier } });
    useSignInPurpose.setState(purpose);
    if (kind === 'social' && !client.session) return goTo('SocialLogin', { serverUrl, code, verifier });
  }
  showToast({ text: useCredentialTexts.now('socialFailed'), isError: true });
}

export async function followLink(url: string | null) {
  const link = readLink(url);
  if (!link) return;
  const { kind, code } = link;
  if (kind === 'reset') return goTo('NewPassword', { code });
  if (kind === 'verify') return goTo('VerifyEmail', { code });
  if (kind === 'consent') return useSignInPurpose.setState({ consentId: code });
  if (kind !== 'invite') return returnFromProvider(link);
  if (client.session) return showToast({ text: useCredentialTexts.now('alreadyHere') });
  useSignInPurpose.setState({ invitation: code });
  goTo('SignUp');
}

/** For the first screen, signed in or not. The link is followed once. */
export function useOpeningLink() {
  useEffect(() => void browser.takeOpeningUrl().then(followLink), []);
}

export function FollowOpeningLink() {
  const consentId = useSignInPurpose((purpose) => purpose.consentId);
  useOpeningLink();
  useEffect(() => {
    if (consentId) goTo('Consent', { consentId });
    useSignInPurpose.setState({}, true);
  }, [consentId]);
  return null;
}
