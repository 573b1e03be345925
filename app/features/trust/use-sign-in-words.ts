import type { OwnSignIn } from '@eme/client/features/trust/index';
import { useDates } from '@/core/i18n/use-dates';
import { useDeviceTexts } from './device-texts';

export function useSignInWords() {
  const t = useDeviceTexts();
  const dates = useDates();
  const when = (at: number) => dates.dateAndTime(at);
  const nameOf = (signIn?: OwnSignIn) => signIn?.name ?? t(signIn?.kind === 'no-device' ? 'program' : 'unnamed');
  return {
    when,
    nameOf,
    /** Two phones of one kind have the same name, so the time of signing in tells them apart. */
    fullNameOf: (signIn?: OwnSignIn) =>
      signIn?.createdAt ? t('nameSince', { name: nameOf(signIn), when: when(signIn.createdAt) }) : nameOf(signIn),
  };
}
