import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { isolate } from './direction';

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: {},
  interpolation: { escape: isolate },
});

/** Plural forms are written `key_one` and `key_other`, and asked for as `key` with a `count`. */
type KeyOf<Texts> = keyof Texts extends infer Key
  ? Key extends `${infer Base}_${'one' | 'other'}`
    ? Base
    : Key
  : never;
export type Translate<Texts> = (key: KeyOf<Texts>, values?: Record<string, string | number>) => string;

/** Registers one feature's texts, and gives the hook that reads them. Outside a component, use the hook's `now`. */
export function defineTexts<Texts extends Record<string, string>>(
  namespace: string,
  languages: { en: Texts; nb: Record<keyof NoInfer<Texts>, string> },
) {
  for (const [language, texts] of Object.entries(languages)) i18next.addResourceBundle(language, namespace, texts);
  const useTexts = () => useTranslation(namespace).t as unknown as Translate<Texts>;
  return Object.assign(useTexts, { now: i18next.getFixedT(null, namespace) as unknown as Translate<Texts> });
}
