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
    lasted: 'lasted {{time}}',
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
    lasted: 'varte {{time}}',
  },
});

/** The line that a call leaves in its chat. */
export function callLineOf({ kind, result, durationMs }: CallRecord) {
  const t = useCallTexts.now;
  if (result === 'missed') return t(`missed-${kind}`);
  return `${t(kind)} · ${result === 'answered' ? t('lasted', { time: clockText(durationMs) }) : t(result)}`;
}
