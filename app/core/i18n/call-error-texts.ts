/** Apart from the rest, because the guest's page says them too and loads no translation library. */
export const CALL_ERROR_TEXTS = {
  en: {
    cannot_ring: 'You can call once your message request or invitation has been accepted.',
    call_full: 'This call is full. A call has room for four people.',
    call_over: 'The call has ended.',
    already_in_call: 'You are in a call on another device. Hang up there first.',
    meeting_closed: 'This meeting has been cancelled, or is over.',
    microphone_denied: 'A call needs the microphone, so that the others can hear you.',
    microphone_unavailable: 'No microphone was found, or another app is using it.',
    camera_denied: 'The others can see you only if you allow the camera.',
    camera_unavailable: 'No camera was found, or another app is using it.',
    screen_unavailable: 'The screen cannot be shared from this device.',
  },
  nb: {
    cannot_ring: 'Du kan ringe når forespørselen eller invitasjonen er godtatt.',
    call_full: 'Samtalen er full. Det er plass til fire personer.',
    call_over: 'Samtalen er avsluttet.',
    already_in_call: 'Du er i en samtale på en annen enhet. Legg på der først.',
    meeting_closed: 'Møtet er avlyst eller over.',
    microphone_denied: 'En samtale trenger mikrofonen, så de andre kan høre deg.',
    microphone_unavailable: 'Fant ingen mikrofon, eller en annen app bruker den.',
    camera_denied: 'De andre kan bare se deg hvis du tillater kameraet.',
    camera_unavailable: 'Fant ikke noe kamera, eller en annen app bruker det.',
    screen_unavailable: 'Skjermen kan ikke deles fra denne enheten.',
  },
};
