import type { ErrorCode } from '@eme/protocol/core/errors';
import { CALL_ERROR_TEXTS } from './call-error-texts';
import { defineTexts } from './define-texts';

export const useErrorTexts = defineTexts<Record<ErrorCode, string>>('errors', {
  en: {
    // Any request
    invalid: 'That could not be used. Check it and try again.',
    unauthorized: 'Please sign in again.',
    forbidden: 'You cannot do that here.',
    not_found: 'That no longer exists.',
    too_large: 'That is too large.',
    rate_limited: 'That was too many in a short time. Wait a little.',
    internal: 'Something went wrong on the server.',
    unavailable: 'The server is unavailable for the moment. Try again shortly.',
    server_full: 'The server is out of space. Whoever runs it has to make room.',
    unreachable: 'The server cannot be reached.',
    timeout: 'The server did not answer in time.',
    device_failed: 'This device could not finish that. Try again.',
    device_full: 'This device has no storage left. Free some space, and try again.',
    app_outdated: 'This app is too old for the server. Update it to send and receive again.',
    server_outdated: 'The server is too old for this app. Ask whoever runs it to update it.',
    store_too_new: 'The data on this device is from a newer version. Update the app.',

    // Account
    storage_full: 'Your storage on this server is full. Make room under Settings, or by deleting mail.',
    wrong_credentials: 'Wrong email or password.',
    email_taken: 'That email already has an account.',
    handle_taken: 'That handle is taken.',
    wrong_password: 'That is not your password.',
    account_suspended: 'This account is suspended. Ask whoever runs the server.',
    invitation_needed: 'You need an invitation to join this server.',
    link_expired: 'That link has expired, or was already used.',
    email_unverified: 'Verify your email address first, under Account in Settings.',
    mail_not_set_up: 'This server cannot send mail to that address. Ask whoever runs it for help.',
    use_password: 'That email already has an account here. Sign in with its password.',
    handle_needed: 'Choose a handle first.',
    social_no_email: 'The provider did not share an email address, and an account needs one.',
    bad_signature: 'The server did not accept this device’s keys.',
    device_required: 'Please sign in again.',
    device_retired: 'This device was removed from the account.',
    too_many_devices: 'Your account has as many devices as it can have.',

    // Sealed state
    clock_wrong: 'This device’s clock is wrong. Try again.',
    revision_conflict: 'Another of your devices changed this at the same time.',
    device_unapproved: 'Approve this device from another of your devices first.',

    // People
    not_a_picture: 'That file is not a picture that can be used.',
    not_a_friend: 'Someone in the audience is no longer your friend.',
    too_many_friends: 'Your friends list is full.',

    // Chat
    last_admin: 'Make someone else an admin first.',
    admins_only: 'Only an admin can do that.',
    edit_window: 'It is more than 24 hours old, so it can no longer be edited.',
    delete_window: 'It is more than 24 hours old, so it can no longer be deleted for everyone.',
    roster_changed: 'The members’ devices keep changing.',
    request_limit: 'This will be sent when your request is accepted.',
    group_full: 'A group can have at most 256 members.',
    no_reader: 'This will be sent when they have a device that can read it.',
    // Media
    video_format: 'Only MP4 and MOV videos can be sent.',
    file_empty: 'This file is empty.',
    file_too_large: 'A video or a file can be up to 100 MB.',
    picture_too_large: 'A picture can be up to 20 MB.',
    file_unreadable: 'This cannot be read as a photo. It can be sent as a file.',
    file_gone: 'This file is no longer available.',
    file_damaged: 'The file arrived damaged.',
    upload_broken: 'The upload broke off.',
    media_missing: 'The file has to be uploaded again.',
    // Mail
    attachments_too_large: 'Attachments can be up to 25 MB in total.',
    attachment_gone: 'An attachment is no longer on the server. Remove it and attach it again.',
    no_relay: 'This server is not set up to send mail to other domains.',
    no_such_mailbox: 'Nobody here has that address.',
    mailbox_full: 'That mailbox is full.',
    daily_mail_cap: 'You have reached the daily limit for mail to other domains. Try again tomorrow.',
    too_many_categories: 'You have as many categories as you can have.',
    // Calls
    ...CALL_ERROR_TEXTS.en,
    // Meetings
    slug_taken: 'That link name is taken.',
    slot_taken: 'Slot taken.',
    slot_too_soon: 'A meeting must be booked at least 2 hours ahead.',
    slot_not_offered: 'That time is no longer offered.',
    meeting_over: 'That meeting is over.',
  },
  nb: {
    // Any request
    invalid: 'Det kunne ikke brukes. Se over og prøv igjen.',
    unauthorized: 'Logg inn på nytt.',
    forbidden: 'Du kan ikke gjøre det her.',
    not_found: 'Det finnes ikke lenger.',
    too_large: 'Det er for stort.',
    rate_limited: 'Det ble for mange på kort tid. Vent litt.',
    internal: 'Noe gikk galt på serveren.',
    unavailable: 'Serveren er utilgjengelig akkurat nå. Prøv igjen om litt.',
    server_full: 'Serveren har ikke mer plass. Den som driver den, må frigjøre plass.',
    unreachable: 'Får ikke kontakt med serveren.',
    timeout: 'Serveren svarte ikke i tide.',
    device_failed: 'Enheten klarte ikke å fullføre. Prøv igjen.',
    device_full: 'Enheten har ikke mer lagringsplass. Frigjør plass, og prøv igjen.',
    app_outdated: 'Appen er for gammel for serveren. Oppdater den for å sende og motta igjen.',
    server_outdated: 'Serveren er for gammel for denne appen. Be den som driver den om å oppdatere.',
    store_too_new: 'Dataene på enheten er fra en nyere versjon. Oppdater appen.',

    // Account
    storage_full:
      'Lagringsplassen din på denne serveren er full. Frigjør plass under Innstillinger, eller ved å slette e-post.',
    wrong_credentials: 'Feil e-post eller passord.',
    email_taken: 'Den e-postadressen har allerede en konto.',
    handle_taken: 'Det brukernavnet er opptatt.',
    wrong_password: 'Det er ikke passordet ditt.',
    account_suspended: 'Denne kontoen er sperret. Spør den som driver serveren.',
    invitation_needed: 'Du trenger en invitasjon for å bli med på denne serveren.',
    link_expired: 'Lenken er utløpt eller allerede brukt.',
    email_unverified: 'Bekreft e-postadressen din først, under Konto i Innstillinger.',
    mail_not_set_up: 'Denne serveren kan ikke sende e-post til den adressen. Be den som driver den om hjelp.',
    use_password: 'Den e-postadressen har allerede en konto her. Logg inn med passordet.',
    handle_needed: 'Velg et brukernavn først.',
    social_no_email: 'Tjenesten delte ingen e-postadresse, og en konto må ha en.',
    bad_signature: 'Serveren godtok ikke nøklene til denne enheten.',
    device_required: 'Logg inn på nytt.',
    device_retired: 'Denne enheten er fjernet fra kontoen.',
    too_many_devices: 'Kontoen din har så mange enheter som den kan ha.',

    // Sealed state
    clock_wrong: 'Klokken på denne enheten er feil. Prøv igjen.',
    revision_conflict: 'En annen av enhetene dine endret dette samtidig.',
    device_unapproved: 'Godkjenn denne enheten fra en annen av enhetene dine først.',

    // People
    not_a_picture: 'Filen er ikke et bilde som kan brukes.',
    not_a_friend: 'Noen av mottakerne er ikke lenger vennen din.',
    too_many_friends: 'Vennelisten din er full.',

    // Chat
    last_admin: 'Gjør noen andre til administrator først.',
    admins_only: 'Bare en administrator kan gjøre det.',
    edit_window: 'Den er mer enn 24 timer gammel, og kan ikke lenger redigeres.',
    delete_window: 'Den er mer enn 24 timer gammel, og kan ikke lenger slettes for alle.',
    roster_changed: 'Medlemmenes enheter endrer seg hele tiden.',
    request_limit: 'Dette sendes når forespørselen din er godtatt.',
    group_full: 'En gruppe kan ha høyst 256 medlemmer.',
    no_reader: 'Dette sendes når de har en enhet som kan lese det.',
    // Media
    video_format: 'Bare MP4- og MOV-videoer kan sendes.',
    file_empty: 'Denne filen er tom.',
    file_too_large: 'En video eller en fil kan være opptil 100 MB.',
    picture_too_large: 'Et bilde kan være opptil 20 MB.',
    file_unreadable: 'Dette kan ikke leses som et bilde. Det kan sendes som en fil.',
    file_gone: 'Denne filen er ikke tilgjengelig lenger.',
    file_damaged: 'Filen var skadet da den kom fram.',
    upload_broken: 'Opplastingen ble avbrutt.',
    media_missing: 'Filen må lastes opp på nytt.',
    // Mail
    attachments_too_large: 'Vedlegg kan være opptil 25 MB til sammen.',
    attachment_gone: 'Et vedlegg er ikke på serveren lenger. Fjern det og legg det ved på nytt.',
    no_relay: 'Denne serveren er ikke satt opp til å sende e-post til andre domener.',
    no_such_mailbox: 'Ingen her har den adressen.',
    mailbox_full: 'Den postkassen er full.',
    daily_mail_cap: 'Du har nådd dagsgrensen for e-post til andre domener. Prøv igjen i morgen.',
    too_many_categories: 'Du har så mange kategorier som du kan ha.',
    // Calls
    ...CALL_ERROR_TEXTS.nb,
    // Meetings
    slug_taken: 'Det lenkenavnet er opptatt.',
    slot_taken: 'Tiden er tatt.',
    slot_too_soon: 'Et møte må bestilles minst 2 timer i forveien.',
    slot_not_offered: 'Den tiden tilbys ikke lenger.',
    meeting_over: 'Det møtet er over.',
  },
});
