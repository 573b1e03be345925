import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { Appearance } from 'react-native';
import { UnistylesRuntime } from 'react-native-unistyles';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { host } from './platform/host';
import { openKeyValueStore } from './platform/key-value-store';
import { systemTheme } from './theme/system-theme';

export type ThemeChoice = 'system' | 'light' | 'dark';
export type LanguageChoice = 'system' | 'en' | 'nb';

/** Choices that belong to the device rather than to an account, and are needed before sign-in. Nothing here is private. */
interface Preferences {
  theme: ThemeChoice;
  language: LanguageChoice;
  serverUrl: string;
  declinedNotifications?: boolean;
  /** Whether Android's service keeps the connection. It is undefined until the user has chosen. */
  staysConnected?: boolean;
  dismissedStorageWarning?: boolean;
}

const stored = openKeyValueStore('device');
const storage = {
  getItem: async (name: string) => (await stored.getMany([name]))[name] ?? null,
  // A choice that cannot be stored still holds until the app closes.
  setItem: (name: string, text: string) => stored.setMany({ [name]: text }).catch(() => undefined),
  removeItem: (name: string) => stored.removeMany([name]),
};

export const usePreferences = create(
  persist<Preferences>(
    () => ({ theme: 'system', language: 'system', serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '' }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    },
  ),
);

const systemLanguage = () => (['nb', 'nn', 'no'].includes(getLocales()[0].languageCode ?? '') ? 'nb' : 'en');

function apply({ theme, language }: Preferences) {
  // Not Unistyles' adaptive themes: in a browser, turning them on again leaves the page in the theme of that moment.
  UnistylesRuntime.setTheme(theme === 'system' ? systemTheme() : theme);
  const chosen = language === 'system' ? systemLanguage() : language;
  void i18next.changeLanguage(chosen);
  host.setLanguage(chosen);
}

usePreferences.subscribe(apply);
Appearance.addChangeListener(() => apply(usePreferences.getState()));

export async function loadPreferences() {
  await usePreferences.persist.rehydrate();
  apply(usePreferences.getState());
}
