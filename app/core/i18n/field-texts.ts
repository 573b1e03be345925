import { MIN_PASSWORD_LENGTH } from '@eme/protocol/features/account/fields';
import { MAX_DURATION_MIN, MIN_DURATION_MIN } from '@eme/protocol/features/meetings/limits';
import { defineTexts } from './define-texts';

/** Keyed by the reasons that the protocol's schemas give. */
const en = {
  required: 'Fill this in.',
  invalid: 'Check this.',
  too_long: 'This is too long.',
  email_format: 'Write an address like name@example.org.',
  rule_format: 'Write an address like shop@example.org, or a domain like example.org.',
  folder_name: 'A folder has that name.',
  name_taken: 'You already use that name.',
  too_many_lists: 'You have the most lists that you can have. Delete one first.',
  too_many_recipients: 'That is too many recipients for one mail.',
  email_taken: 'That email already has an account.',
  email_local: 'Use an address outside this server, which you can read if you are locked out.',
  handle_format: 'Use two or more of a–z and 0–9, with single dots, dashes or underscores between.',
  handle_reserved: 'That handle is reserved.',
  handle_taken: 'That handle is taken.',
  slug_format: 'Use a–z and 0–9, with single dots, dashes or underscores between.',
  slug_taken: 'That link name is taken.',
  duration_range: `Use a whole number from ${MIN_DURATION_MIN} to ${MAX_DURATION_MIN}.`,
  time_format: 'Write a time like 09:30 or 17:00.',
  time_passed: 'That time has passed.',
  end_unclear: 'Write 17:00 or 5 pm for an afternoon, or 05:00 for the next morning.',
  window_empty: 'It must differ from the start.',
  zone_unknown: 'That time zone is not known. Choose another.',
  wrong_password: 'That is not your password.',
  invitation_used: 'This invitation has expired, or was already used.',
  password_short: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  server_plain: 'Android does not allow http:// addresses. Use the server’s https:// address.',
  link_format: 'This is not a whole link to a profile or an invitation.',
  server_format: 'Write an address like https://chat.example.org.',
};

const useFieldTexts = defineTexts('fields', {
  en,
  nb: {
    required: 'Fyll ut dette.',
    invalid: 'Se over dette.',
    too_long: 'Dette er for langt.',
    email_format: 'Skriv en adresse som navn@example.org.',
    rule_format: 'Skriv en adresse som butikk@example.org, eller et domene som example.org.',
    folder_name: 'En mappe har det navnet.',
    name_taken: 'Du bruker allerede det navnet.',
    too_many_lists: 'Du har så mange lister som du kan ha. Slett én først.',
    too_many_recipients: 'Det er for mange mottakere for én e-post.',
    email_taken: 'Den e-postadressen har allerede en konto.',
    email_local: 'Bruk en adresse utenfor denne serveren, som du kan lese hvis du blir låst ute.',
    handle_format: 'Bruk to eller flere av a–z og 0–9, med enkle punktum, bindestreker eller understreker imellom.',
    handle_reserved: 'Det brukernavnet er reservert.',
    handle_taken: 'Det brukernavnet er opptatt.',
    slug_format: 'Bruk a–z og 0–9, med enkle punktum, bindestreker eller understreker imellom.',
    slug_taken: 'Det lenkenavnet er opptatt.',
    duration_range: `Bruk et helt tall fra ${MIN_DURATION_MIN} til ${MAX_DURATION_MIN}.`,
    time_format: 'Skriv et klokkeslett som 09:30 eller 17:00.',
    time_passed: 'Den tiden har passert.',
    end_unclear: 'Skriv 17:00 for ettermiddag, eller 05:00 for neste morgen.',
    window_empty: 'Det kan ikke være likt starten.',
    zone_unknown: 'Den tidssonen er ukjent. Velg en annen.',
    wrong_password: 'Det er ikke passordet ditt.',
    invitation_used: 'Invitasjonen er utløpt eller allerede brukt.',
    password_short: `Bruk minst ${MIN_PASSWORD_LENGTH} tegn.`,
    server_plain: 'Android tillater ikke http://-adresser. Bruk serverens https://-adresse.',
    link_format: 'Dette er ikke en hel lenke til en profil eller en invitasjon.',
    server_format: 'Skriv en adresse som https://chat.example.org.',
  },
});

export function useReasonText(reason: string | undefined) {
  const t = useFieldTexts();
  return reason === undefined ? undefined : t(reason in en ? (reason as keyof typeof en) : 'invalid');
}
