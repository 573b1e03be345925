import type { Check, Checkup } from '../../core/checkup/check';
import { readAccountSettings } from './settings';

function checkSignIn({ environment }: Checkup) {
  const { needsInvitation, social, sisterApps } = readAccountSettings(environment);
  const signUp = needsInvitation ? 'Sign-up needs an invitation' : 'Anyone can sign up';
  return `${signUp}. Social login: ${social?.name ?? 'none'}. Sister apps: ${sisterApps.length}.`;
}

export const accountChecks = (checkup: Checkup): Check[] => [{ subject: 'Accounts', run: () => checkSignIn(checkup) }];
