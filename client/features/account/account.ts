import {
  askToVerifyEndpoint,
  changePasswordEndpoint,
  getAccountEndpoint,
  type MailLanguage,
  type PasswordChange,
} from '@eme/protocol/features/account/credentials';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import { answerConsent } from './signed-out';

/** How the user signs in. Each of these needs the server. */
export const createAccount = ({ api }: Pick<Core, 'api'>) => ({
  details: () => attempt(() => api.call(getAccountEndpoint, {})),
  changePassword: (change: PasswordChange) => attempt(() => api.call(changePasswordEndpoint, change)),
  askToVerify: (language?: MailLanguage) => attempt(() => api.call(askToVerifyEndpoint, { language })),
  answerConsent: (consentId: string, allow: boolean) => attempt(() => answerConsent(api, consentId, allow)),
});
