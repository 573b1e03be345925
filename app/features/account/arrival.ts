import type { Consenter, Errand } from '@eme/client/features/account/entrance';
import { readLink, type AccountLink } from '@eme/protocol/features/account/links';
import { useEffect } from 'react';
import { create } from 'zustand';
import { showToast } from '@/components/toasts';
import { client } from '@/core/client';
import { goTo } from '@/core/navigation/navigator';
import { browser } from './browser';
import { useUpkeepTexts } from './upkeep-texts';

/** What a link brought someone here for. `visitor` has signed in only to answer a sister app. */
export const useErrand = create<Errand & { visitor?: Consenter }>(() => ({}));

async function returnFromProvider({ kind, code }: AccountLink) {
  const started = await client.entrance.takeStartedLogin();
  if (started.ok) {
    const { serverUrl, verifier, ...errand } = started.value;
    useErrand.setState(errand);
    if (kind === 'social') return goTo('SocialLogin', { serverUrl, code, verifier });
  }
  showToast({ text: useUpkeepTexts.now('socialFailed'), isError: true });
}

export async function followLink(url: string | null) {
  const link = readLink(url);
  if (!link) return;
  const { kind, code } = link;
  if (kind === 'reset') return goTo('NewPassword', { code });
  if (kind === 'verify') return goTo('VerifyEmail', { code });
  if (kind === 'consent') return useErrand.setState({ consentId: code });
  if (client.session) return;
  if (kind !== 'invite') return returnFromProvider(link);
  useErrand.setState({ invitation: code });
  goTo('SignUp');
}

/** For the first screen, signed in or not. The link is followed once. */
export function useOpeningLink() {
  useEffect(() => void browser.takeOpeningUrl().then(followLink), []);
}

export function SignedInArrival() {
  const consentId = useErrand((errand) => errand.consentId);
  useOpeningLink();
  useEffect(() => {
    if (consentId) goTo('Consent', { consentId });
    useErrand.setState({}, true);
  }, [consentId]);
  return null;
}
