import type { ChatCall } from '@eme/client/features/calls/rings';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useCover } from '@/core/cover';
import { useSession } from '@/core/session';
import { KIND_ICONS } from '../components/CallButtons';
import { Poster, RoundButton, Stage } from '../components/Stage';
import { useNameInCall, useRoomLook } from '../hooks/use-names';
import { joinCall } from '../join-call';
import { useCallTexts } from '../texts';

/** The buttons appear where Send was. A tap that was already on its way, or a few quick ones, must do nothing. */
export const RING_GUARD_MS = 1000;

export function RingScreen({ ring: { id, conversationId, kind, callerId } }: { ring: ChatCall }) {
  const t = useCallTexts();
  const session = useSession();
  const room = { conversationId };
  const look = useRoomLook(room);
  const name = useNameInCall(callerId);
  const what = t(`ring-${kind}`);
  const decline = () => session.calls.rings.decline(id);
  const answer = () => joinCall(session, { room, kind, callId: id });
  const [isGuarded, setGuarded] = useState(true);
  useCover('call');
  useEffect(() => {
    Keyboard.dismiss();
    const timer = setTimeout(() => setGuarded(false), RING_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);

  const buttons = (
    <>
      <RoundButton icon={PhoneOff} look="red" label={t('decline')} disabled={isGuarded} onPress={decline} />
      <RoundButton icon={KIND_ICONS[kind]} look="gold" label={t('answer')} disabled={isGuarded} onPress={answer} />
    </>
  );
  return (
    <Stage label={what} onBack={() => isGuarded || decline()} buttons={buttons}>
      <Poster {...look} status={look.title === name ? what : t('fromPerson', { what, name })} />
    </Stage>
  );
}
