import type { CallRecord } from '@eme/client/features/chat/model';
import { clockText } from '@/core/i18n/clock-text';
import { defineTexts } from '@/core/i18n/define-texts';
import { CALL_WORDS } from './words';

export const useCallTexts = defineTexts('calls', {
  en: {
    ...CALL_WORDS.en,
    voice: 'Voice call',
    video: 'Video call',
    joinCall: 'Join call',
    answer: 'Answer',
    decline: 'Decline',
    'ring-voice': 'Incoming voice call',
    'ring-video': 'Incoming video call',
    'missed-voice': 'Missed voice call',
    'missed-video': 'Missed video call',
    fromPerson: '{{what}} from {{name}}',
    calling: 'Calling…',
    alone: 'Nobody else is in the call',
    lasted: '{{time}} in the call',
    calledAt: '{{name}} called at {{time}}',
    youCalledAt: 'You called at {{time}}',
    makeSmall: 'Back to the chats',
    makeLarge: 'Back to the call with {{name}}',
    flipCamera: 'Switch camera',
    speakerOn: 'Turn the speaker on',
    speakerOff: 'Turn the speaker off',
    unmute: 'Unmute',
    cameraIsOn: 'Your camera is on',
    interrupted: 'The call was interrupted',
    rejoin: 'Rejoin',
  },
  nb: {
    ...CALL_WORDS.nb,
    voice: 'Taleanrop',
    video: 'Videoanrop',
    joinCall: 'Bli med',
    answer: 'Svar',
    decline: 'Avvis',
    'ring-voice': 'Innkommende taleanrop',
    'ring-video': 'Innkommende videoanrop',
    'missed-voice': 'Tapt taleanrop',
    'missed-video': 'Tapt videoanrop',
    fromPerson: '{{what}} fra {{name}}',
    calling: 'Ringer …',
    alone: 'Ingen andre er i samtalen',
    lasted: '{{time}} i samtalen',
    calledAt: '{{name}} ringte kl. {{time}}',
    youCalledAt: 'Du ringte kl. {{time}}',
    makeSmall: 'Tilbake til samtalene',
    makeLarge: 'Tilbake til anropet med {{name}}',
    flipCamera: 'Bytt kamera',
    speakerOn: 'Slå på høyttaleren',
    speakerOff: 'Slå av høyttaleren',
    unmute: 'Slå på lyden',
    cameraIsOn: 'Kameraet ditt er på',
    interrupted: 'Anropet ble brutt',
    rejoin: 'Bli med igjen',
  },
});

/** The line that a call leaves in its chat. */
export function callLineOf({ kind, result, durationMs }: CallRecord) {
  const t = useCallTexts.now;
  if (result === 'missed') return t(`missed-${kind}`);
  return `${t(kind)} · ${result === 'answered' ? t('lasted', { time: clockText(durationMs) }) : t(result)}`;
}
