import type { MailLanguage } from '@eme/protocol/features/account/credentials';
import i18next from 'i18next';

export const mailLanguage = (): MailLanguage => (i18next.language === 'nb' ? 'nb' : 'en');
