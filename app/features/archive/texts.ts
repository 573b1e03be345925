import { defineTexts } from '@/core/i18n/define-texts';

export const useArchiveTexts = defineTexts('archive', {
  en: {
    backup: 'Backup',
    backedUp: 'Backed up {{when}}, {{size}}',
    notBackedUp: 'Not backed up yet',
    behind: 'The latest changes are still to be saved.',
    backUpNow: 'Back up now',
    waiting: 'Your history comes once the app has been opened on another of your devices.',
    orUsePhrase: 'Tap to use your recovery phrase instead.',
    restoring: 'Getting your history: {{percent}}%',
    restoringPaused: 'Getting your history: {{percent}}%. It goes on when the server answers.',
    incomplete: 'A part of your history was no longer on the server. Tap to dismiss.',
    earlier: 'Bring back earlier chats',
    earlierUntil: 'Your backup from before you started over is kept until {{when}}.',
    earlierHint:
      'Type the recovery phrase that you had before you started over. Its chats are added to those that you have now.',
    earlierPhrase: 'Earlier recovery phrase',
    bringBack: 'Bring back',
  },
  nb: {
    backup: 'Sikkerhetskopi',
    backedUp: 'Sikkerhetskopiert {{when}}, {{size}}',
    notBackedUp: 'Ikke sikkerhetskopiert ennå',
    behind: 'De siste endringene er ikke lagret ennå.',
    backUpNow: 'Sikkerhetskopier nå',
    waiting: 'Historikken kommer når appen har vært åpnet på en annen av enhetene dine.',
    orUsePhrase: 'Trykk for å bruke gjenopprettingsfrasen i stedet.',
    restoring: 'Henter historikken din: {{percent}} %',
    restoringPaused: 'Henter historikken din: {{percent}} %. Det fortsetter når serveren svarer.',
    incomplete: 'En del av historikken din fantes ikke lenger på serveren. Trykk for å lukke.',
    earlier: 'Hent tilbake tidligere samtaler',
    earlierUntil: 'Sikkerhetskopien fra før du begynte på nytt, tas vare på til {{when}}.',
    earlierHint: 'Skriv gjenopprettingsfrasen du hadde før du begynte på nytt. Samtalene legges til dem du har nå.',
    earlierPhrase: 'Tidligere gjenopprettingsfrase',
    bringBack: 'Hent tilbake',
  },
});
