/** The mail is the same for everyone: it names nobody and quotes nothing. */
export const AWAY_TEXTS = {
  en: {
    subject: 'Something is waiting for you',
    open: 'You have something unread in your chats. Open the app to see it:',
    once: 'You will get no further mail until you have been back. To stop these mails:',
    stop: 'Stop these mails',
    stopped: 'You will get no more of these mails. You can turn them on again in the app’s Settings.',
    unknown: 'This link does not work. You can stop the mails in the app’s Settings.',
  },
  nb: {
    subject: 'Noe venter på deg',
    open: 'Du har noe ulest i samtalene dine. Åpne appen for å se det:',
    once: 'Du får ingen ny e-post før du har vært innom. Slik stopper du disse e-postene:',
    stop: 'Stopp disse e-postene',
    stopped: 'Du får ikke flere slike e-poster. Du kan slå dem på igjen under Innstillinger i appen.',
    unknown: 'Denne lenken virker ikke. Du kan stoppe e-postene under Innstillinger i appen.',
  },
};
