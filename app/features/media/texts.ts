import type { MessageContent } from '@eme/protocol/features/chat/content';
import { defineTexts } from '@/core/i18n/define-texts';

export const useMediaTexts = defineTexts('media', {
  en: {
    attach: 'Attach',
    photo: 'Photo',
    video: 'Video',
    voice: 'Voice note',
    sticker: 'Sticker',
    gif: 'GIF',
    attachHint: 'Photos and videos are sent without their location. A video can be up to 100 MB.',
    searchStickers: 'Search stickers',
    searchGifs: 'Search GIFs',
    nothingFound: 'Nothing matches. Try another word.',
    closePicker: 'Close picker',
    removeAttachment: 'Remove attachment',
    tooMany: 'Up to {{count}} files can be sent at a time.',
    uploading: 'Uploading',
    downloading: 'Downloading',
    fetchAgain: 'Fetch again',
    share: 'Share',
    saved: 'Saved',
    libraryDenied: 'Allow access to your photos in Settings to save this.',
    record: 'Record a voice note',
    recording: 'Recording',
    slideToCancel: '‹ Slide to cancel',
    cancelRecording: 'Cancel recording',
    sendRecording: 'Send voice note',
    microphoneTitle: 'The microphone is off',
    microphoneHint: 'A voice note needs the microphone. Allow it for this app, and try again.',
    play: 'Play',
    pause: 'Pause',
    position: 'Position',
    recordingStopped: 'Stopped',
    unsent: 'What you have attached or recorded has not been sent.',
    storage: 'Storage on the server',
    storageUse: '{{used}} of {{quota}} used',
    storageHint: 'Your mail, and the files that you have sent in chats.',
    clearOld: 'Clear files older than 30 days',
    clearAll: 'Clear all sent files',
    clearHint: 'Devices that have already fetched a file keep it. Nobody can fetch it after this. The messages stay.',
    clear: 'Clear',
  },
  nb: {
    attach: 'Legg ved',
    photo: 'Bilde',
    video: 'Video',
    voice: 'Talemelding',
    sticker: 'Klistremerke',
    gif: 'GIF',
    attachHint: 'Bilder og videoer sendes uten posisjon. En video kan være opptil 100 MB.',
    searchStickers: 'Søk i klistremerker',
    searchGifs: 'Søk i GIF-er',
    nothingFound: 'Ingen treff. Prøv et annet ord.',
    closePicker: 'Lukk velgeren',
    removeAttachment: 'Fjern vedlegg',
    tooMany: 'Du kan sende opptil {{count}} filer om gangen.',
    uploading: 'Laster opp',
    downloading: 'Laster ned',
    fetchAgain: 'Hent på nytt',
    share: 'Del',
    saved: 'Lagret',
    libraryDenied: 'Gi tilgang til bildene dine i Innstillinger for å lagre dette.',
    record: 'Ta opp en talemelding',
    recording: 'Tar opp',
    slideToCancel: '‹ Dra for å avbryte',
    cancelRecording: 'Avbryt opptaket',
    sendRecording: 'Send talemelding',
    microphoneTitle: 'Mikrofonen er av',
    microphoneHint: 'En talemelding trenger mikrofonen. Tillat den for denne appen, og prøv igjen.',
    play: 'Spill av',
    pause: 'Pause',
    position: 'Posisjon',
    recordingStopped: 'Stoppet',
    unsent: 'Det du har lagt ved eller tatt opp, er ikke sendt.',
    storage: 'Lagring på serveren',
    storageUse: '{{used}} av {{quota}} brukt',
    storageHint: 'E-posten din, og filene du har sendt i samtaler.',
    clearOld: 'Fjern filer eldre enn 30 dager',
    clearAll: 'Fjern alle sendte filer',
    clearHint:
      'Enheter som allerede har hentet en fil, beholder den. Ingen kan hente den etter dette. Meldingene blir stående.',
    clear: 'Fjern',
  },
});

const SIGNS = { photo: '📷', video: '🎬', voice: '🎤', sticker: '🏷️', gif: '🎞️' };

/** A message as one line, for a row, a quote or a notification. */
export const summaryOf = ({ kind, text }: Pick<MessageContent, 'kind' | 'text'>) =>
  kind === 'text' || kind === 'unknown' || kind === 'timer'
    ? text
    : `${SIGNS[kind]} ${(SHOWS_TEXT.includes(kind) && text) || useMediaTexts.now(kind)}`;

/** A sticker's or a GIF's text is its name, which is for screen readers. */
export const SHOWS_TEXT: MessageContent['kind'][] = ['text', 'photo', 'video'];
