import type { ErrorCode } from '@eme/protocol/core/errors';

/** Keeps a right-to-left name from reordering the words around it. */
const isolated = (name: string) => `\u2068${name}\u2069`;

const en = {
  appName: 'Encrypted Messaging Email',
  meetingWith: (name: string) => `Meeting with ${isolated(name)}`,
  callLength: (minutes: number) => `${minutes} min video call`,
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  timesIn: (zone: string) => `Times are in your time zone: ${zone}`,
  loading: 'Loading…',
  retry: 'Retry',
  noneThisMonth: 'No free times this month. Try another.',
  noTimes: 'No free times',
  noTimesHint: (name: string) => `Come back later, or ask ${isolated(name)} for another time.`,
  yourDetails: 'Your details',
  name: 'Name',
  email: 'Email',
  seenBy: (name: string) => `${isolated(name)} will see your name and email.`,
  confirm: 'Confirm booking',
  otherTime: 'Choose another time',
  chooseAgain: 'Choose another time below.',
  confirmed: 'Booking confirmed',
  cancelled: 'This meeting is cancelled',
  over: 'This meeting is over',
  addToCalendar: 'Add to calendar',
  privateLink: 'Your private link',
  privateLinkHint: 'Keep it: it is how you join or cancel. Anyone who has it can do the same.',
  copyLink: 'Copy link',
  copied: 'Copied',
  cancelMeeting: 'Cancel meeting',
  askToCancel: 'Cancel this meeting? The time becomes free for others.',
  bookAgain: 'Book another time',
  cannotOpen: 'This page cannot be opened',
  problems: {
    slot_taken: 'Slot taken',
    slot_too_soon: 'That time is now less than 2 hours away',
    slot_not_offered: 'That time is no longer offered',
    too_many_bookings: 'You have as many upcoming meetings here as one guest can. Cancel one, or book after the next.',
    meeting_over: 'The meeting is already over.',
    not_found: 'Nothing is at this link. Check that you have all of it, or ask for a new one.',
    rate_limited: 'That was too many in a short time. Try again later.',
    unreachable: 'The server cannot be reached. Check your connection and try again.',
    internal: 'Something went wrong. Try again.',
  },
  reasons: {
    required: 'Fill this in.',
    too_long: 'This is too long.',
    email_format: 'Write an address like name@example.org.',
  },
};

const nb: typeof en = {
  appName: en.appName,
  meetingWith: (name) => `Møte med ${isolated(name)}`,
  callLength: (minutes) => `${minutes} min videosamtale`,
  previousMonth: 'Forrige måned',
  nextMonth: 'Neste måned',
  timesIn: (zone) => `Tidene vises i din tidssone: ${zone}`,
  loading: 'Laster …',
  retry: 'Prøv igjen',
  noneThisMonth: 'Ingen ledige tider denne måneden. Prøv en annen.',
  noTimes: 'Ingen ledige tider',
  noTimesHint: (name) => `Kom tilbake senere, eller spør ${isolated(name)} om en annen tid.`,
  yourDetails: 'Dine opplysninger',
  name: 'Navn',
  email: 'E-post',
  seenBy: (name) => `${isolated(name)} får se navnet ditt og e-postadressen din.`,
  confirm: 'Bekreft bestillingen',
  otherTime: 'Velg en annen tid',
  chooseAgain: 'Velg en annen tid nedenfor.',
  confirmed: 'Møtet er bekreftet',
  cancelled: 'Dette møtet er avlyst',
  over: 'Dette møtet er over',
  addToCalendar: 'Legg til i kalenderen',
  privateLink: 'Din private lenke',
  privateLinkHint: 'Ta vare på den: med den blir du med eller avlyser. Alle som har den, kan gjøre det samme.',
  copyLink: 'Kopier lenken',
  copied: 'Kopiert',
  cancelMeeting: 'Avlys møtet',
  askToCancel: 'Vil du avlyse møtet? Tiden blir ledig for andre.',
  bookAgain: 'Bestill en ny tid',
  cannotOpen: 'Denne siden kan ikke åpnes',
  problems: {
    slot_taken: 'Tiden er tatt',
    slot_too_soon: 'Nå er det under 2 timer til den tiden',
    slot_not_offered: 'Den tiden tilbys ikke lenger',
    too_many_bookings:
      'Du har så mange kommende møter her som én gjest kan ha. Avlys ett, eller bestill etter det neste.',
    meeting_over: 'Møtet er allerede over.',
    not_found: 'Det er ingenting på denne lenken. Sjekk at du har hele, eller be om en ny.',
    rate_limited: 'Det ble for mange på kort tid. Prøv igjen senere.',
    unreachable: 'Får ikke kontakt med serveren. Sjekk tilkoblingen og prøv igjen.',
    internal: 'Noe gikk galt. Prøv igjen.',
  },
  reasons: {
    required: 'Fyll ut dette.',
    too_long: 'Dette er for langt.',
    email_format: 'Skriv en adresse som navn@example.org.',
  },
};

/** The guest's first language that the page speaks, with its region, which decides how times are written. */
export const locale = navigator.languages.find((tag) => /^(en|nb|nn|no)\b/.test(tag)) ?? 'en-GB';

export const texts = locale.startsWith('en') ? en : nb;

const lookUp = (table: Record<string, string>, key: string) => table[key] ?? texts.problems.internal;

export const problemText = (code: ErrorCode) => lookUp(texts.problems, code);
export const reasonText = (reason: string) => lookUp(texts.reasons, reason);
