import {
  askToVerifyEndpoint,
  changeEmailEndpoint,
  changePasswordEndpoint,
  getAccountEndpoint,
  setFindableEndpoint,
  verifyOwnEmailEndpoint,
  type AccountDetails,
  type EmailChange,
  type MailLanguage,
  type PasswordChange,
} from '@eme/protocol/features/account/credentials';
import { createStore } from 'zustand/vanilla';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import { answerConsent } from './signed-out';

/** How the user signs in. Each of these needs the server. */
export function createAccount({ api }: Pick<Core, 'api'>) {
  /** What the server last said. It is not stored. */
  const known = createStore<AccountDetails | undefined>(() => undefined);
  const details = () =>
    attempt(async () => {
      const value = await api.call(getAccountEndpoint, {});
      known.setState(value, true);
      return value;
    });
  /** The change has been made even if the details cannot be read again. */
  const change = (make: () => Promise<unknown>) =>
    attempt(() =>
      make()
        .then(details)
        .then(() => undefined),
    );

  return {
    known,
    details,
    changePassword: (passwords: PasswordChange) => attempt(() => api.call(changePasswordEndpoint, passwords)),
    changeEmail: (email: EmailChange) => change(() => api.call(changeEmailEndpoint, email)),
    setFindable: (findableByEmail: boolean) => change(() => api.call(setFindableEndpoint, { findableByEmail })),
    askToVerify: (language?: MailLanguage) => attempt(() => api.call(askToVerifyEndpoint, { language })),
    verifyEmail: (code: string) => change(() => api.call(verifyOwnEmailEndpoint, { code })),
    answerConsent: (consentId: string, allow: boolean) => attempt(() => answerConsent(api, consentId, allow)),
  };
}
