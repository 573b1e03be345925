import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { UnistylesRuntime } from 'react-native-unistyles';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { host } from './platform/host';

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
}

export const usePreferences = create(
  persist<Preferences>(
    () => ({ theme: 'system', language: 'system', serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '' }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => createAsyncStorage('eme-device')),
      skipHydration: true,
    },
  ),
);

const systemLanguage = () => (['nb', 'nn', 'no'].includes(getLocales()[0].languageCode ?? '') ? 'nb' : 'en');

function apply({ theme, language }: Preferences) {
  UnistylesRuntime.setAdaptiveThemes(theme === 'system');
  if (theme !== 'system') UnistylesRuntime.setTheme(theme);
  const chosen = language === 'system' ? systemLanguage() : language;
  void i18next.changeLanguage(chosen);
  host.setLanguage(chosen);
}

usePreferences.subscribe(apply);

export async function loadPreferences() {
  await usePreferences.persist.rehydrate();
  apply(usePreferences.getState());
}
