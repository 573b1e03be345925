import { defineTexts } from './define-texts';

/** What is said when the browser, the storage or the app itself is in the way. */
export const useObstacleTexts = defineTexts('obstacles', {
  en: {
    otherTabTitle: 'Open in another tab',
    otherTabHint: 'Your chats can be open in one tab at a time.',
    useHere: 'Use here',
    insecureTitle: 'This address is not secure',
    insecureHint:
      'Browsers allow encryption only over HTTPS, or on localhost. Ask whoever runs this server for its https:// address.',
    unsupportedTitle: 'This browser cannot run the app',
    unsupportedHint:
      'It lacks the encryption or the storage that your messages need. Use Chrome or Edge 137, Firefox 130, Safari 17, Samsung Internet 30 or a later version, and let this site store data.',
    erasedTitle: 'The browser erased your chats here',
    erasedHint:
      'Browsers do this when space runs short, and Safari after seven days without a visit. Your account is safe. Sign in, and get your history back with another of your devices or your recovery phrase.',
    signInAgain: 'Sign in again',
    brokenTitle: 'The app could not start',
    crashedTitle: 'This could not be shown',
    crashedHint: 'Something went wrong in the app. Your messages are safe.',
    deviceFull: 'Storage is full, so nothing arrives. Free space',
    deviceFailed: 'This device could not take in new messages. It keeps trying.',
    notUpdated: 'This could not be brought up to date. Try again',
    mayErase: 'This browser may erase your chats.',
    protect: 'Protect them',
    notNow: 'Not now',
    protectTitle: 'Protect your chats',
    protectWhy:
      'Your keys and history are kept in this browser, which has not promised to keep them. It may erase them when space runs short, and Safari does after seven days without a visit.',
    protectInstall:
      'Install the app, and use it from there. In Safari, choose Share and then Add to Home Screen. In other browsers, choose Install in the menu. If it asks you to sign in, approve it from here.',
    protectRecovery: 'With a recovery phrase you can get everything back, even if it is erased.',
    recoveryPhrase: 'Recovery phrase',
  },
  nb: {
    otherTabTitle: 'Åpen i en annen fane',
    otherTabHint: 'Samtalene dine kan være åpne i én fane om gangen.',
    useHere: 'Bruk her',
    insecureTitle: 'Denne adressen er ikke sikker',
    insecureHint:
      'Nettlesere tillater kryptering bare over HTTPS eller på localhost. Spør den som driver serveren om https://-adressen.',
    unsupportedTitle: 'Denne nettleseren kan ikke kjøre appen',
    unsupportedHint:
      'Den mangler krypteringen eller lagringen som meldingene dine trenger. Bruk Chrome eller Edge 137, Firefox 130, Safari 17, Samsung Internet 30 eller nyere, og la dette nettstedet lagre data.',
    erasedTitle: 'Nettleseren har slettet samtalene dine her',
    erasedHint:
      'Nettlesere gjør dette når det er lite plass, og Safari etter sju dager uten besøk. Kontoen din er trygg. Logg inn, og hent historikken tilbake med en annen av enhetene dine eller gjenopprettingsfrasen.',
    signInAgain: 'Logg inn igjen',
    brokenTitle: 'Appen kunne ikke starte',
    crashedTitle: 'Dette kunne ikke vises',
    crashedHint: 'Noe gikk galt i appen. Meldingene dine er trygge.',
    deviceFull: 'Lagringen er full, så ingenting kommer frem. Frigjør plass',
    deviceFailed: 'Enheten klarte ikke å ta imot nye meldinger. Den prøver igjen.',
    notUpdated: 'Dette kunne ikke oppdateres. Prøv igjen',
    mayErase: 'Nettleseren kan slette samtalene dine.',
    protect: 'Beskytt dem',
    notNow: 'Ikke nå',
    protectTitle: 'Beskytt samtalene dine',
    protectWhy:
      'Nøklene og historikken din ligger i denne nettleseren, som ikke har lovet å beholde dem. Den kan slette dem når det er lite plass, og Safari gjør det etter sju dager uten besøk.',
    protectInstall:
      'Installer appen, og bruk den derfra. I Safari velger du Del og så Legg til på Hjem-skjerm. I andre nettlesere velger du Installer i menyen. Hvis den ber deg logge inn, godkjenner du den herfra.',
    protectRecovery: 'Med en gjenopprettingsfrase kan du få alt tilbake, selv om det blir slettet.',
    recoveryPhrase: 'Gjenopprettingsfrase',
  },
});
