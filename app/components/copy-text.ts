import { setStringAsync } from 'expo-clipboard';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { showToast } from './toasts';

export async function copyText(text: string) {
  if (await setStringAsync(text)) showToast({ text: useCommonTexts.now('copied') });
}
