import type { ChatCall } from '@eme/client/features/calls/rings';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useSession } from '@/core/session';
import { playRing } from '../call-host';
import { KIND_ICONS } from '../components/CallButtons';
import { Poster, RoundButton, Stage } from '../components/Stage';
import { useNameInCall, useRoomLook } from '../hooks/use-names';
import { joinCall } from '../join-call';
import { useCallTexts } from '../texts';

export function RingScreen({ ring: { id, conversationId, kind, callerId } }: { ring: ChatCall }) {
  const t = useCallTexts();
  const session = useSession();
  const room = { conversationId };
  const look = useRoomLook(room);
  const name = useNameInCall(callerId);
  const what = t(`ring-${kind}`);
  const decline = () => session.calls.rings.decline(id);
  const answer = () => joinCall(session, { room, kind, callId: id });
  useEffect(() => {
    Keyboard.dismiss();
    return playRing();
  }, []);

  const buttons = (
    <>
      <RoundButton icon={PhoneOff} look="red" label={t('decline')} onPress={decline} />
      <RoundButton icon={KIND_ICONS[kind]} look="gold" label={t('answer')} onPress={answer} />
    </>
  );
  return (
    <Stage label={what} onBack={decline} buttons={buttons}>
      <Poster {...look} status={look.title === name ? what : t('fromPerson', { what, name })} />
    </Stage>
  );
}
