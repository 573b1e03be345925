import { defineTexts } from '@/core/i18n/define-texts';

export const useTrustTexts = defineTexts('trust', {
  en: {
    safetyNumber: 'Safety number',
    safetyHint:
      'Compare it with {{name}}, in person or on a call. If you both see the same number, nobody else is in your chat. It stays the same when either of you adds a device.',
    noNumberYet: 'There is no safety number until {{name}} has opened the newest version of the app.',
    verifiedHint:
      'If the number ever changes, {{name}} gets nothing from you, in groups either, until you have answered.',
    changedHint:
      '{{name}} may have started over on a new phone, or someone else may have got into the account. If you are not sure, ask them in another way first.',
    changedNotice:
      'Your safety number with {{name}} has changed. Your direct messages to them wait until you have answered.',
    unverified: 'Not verified',
    verified: 'Verified',
    changed: 'Safety number changed',
    markVerified: 'Mark as verified',
    acceptChange: 'Accept without comparing',
    unverify: 'Remove verification',
    sendAnyway: 'Send anyway',
    notNow: 'Not now',
  },
  nb: {
    safetyNumber: 'Sikkerhetsnummer',
    safetyHint:
      'Sammenlign det med {{name}}, ansikt til ansikt eller på telefon. Ser dere samme nummer, er ingen andre med i samtalen. Det endres ikke når en av dere legger til en enhet.',
    noNumberYet: 'Det finnes ikke noe sikkerhetsnummer før {{name}} har åpnet nyeste versjon av appen.',
    verifiedHint: 'Hvis nummeret endres, får {{name}} ingenting fra deg, heller ikke i grupper, før du har svart.',
    changedHint:
      '{{name}} kan ha startet på nytt på en ny telefon, eller noen andre kan ha kommet seg inn på kontoen. Er du usikker, så spør på en annen måte først.',
    changedNotice: 'Sikkerhetsnummeret ditt med {{name}} er endret. Direktemeldingene dine venter til du har svart.',
    unverified: 'Ikke verifisert',
    verified: 'Verifisert',
    changed: 'Sikkerhetsnummeret er endret',
    markVerified: 'Merk som verifisert',
    acceptChange: 'Godta uten å sammenligne',
    unverify: 'Fjern verifiseringen',
    sendAnyway: 'Send likevel',
    notNow: 'Ikke nå',
  },
});
