import type { ErrorCode } from '@eme/protocol/core/errors';
import { CALL_ERROR_TEXTS } from '@/core/i18n/call-error-texts';
import { CALL_WORDS } from '@/features/calls/words';
import { locale, problemText } from './texts';

const language = locale.startsWith('en') ? 'en' : 'nb';

export const words = CALL_WORDS[language];

export const withName = (text: string, name: string) => text.replace('{{name}}', () => `\u2068${name}\u2069`);

const WHERE_TO_ALLOW = {
  en: 'Allow it under the icon at the start of the address bar.',
  nb: 'Tillat det under ikonet først i adressefeltet.',
};

export function callProblemText(code: ErrorCode) {
  const text = (CALL_ERROR_TEXTS[language] as Record<string, string>)[code] ?? problemText(code);
  return code.endsWith('_denied') ? `${text} ${WHERE_TO_ALLOW[language]}` : text;
}
