import { missedThreadOf } from '@eme/client/features/calls/call-lines';
import { isMemberOf, type Chat } from '@eme/client/features/chat/model';
import type { CallKind } from '@eme/protocol/features/calls/call';
import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useIsInCall } from '@/core/cover';
import { useWatchThread } from '@/core/navigation/use-is-watched';
import { useSession } from '@/core/session';
import { joinCall } from '../join-call';
import { useCallTexts } from '../texts';

export const KIND_ICONS = { voice: Phone, video: Video };

/** In a conversation's header. While a call is under way there, one button joins it. During a call of one's own there is none. */
export function CallButtons({ chat }: { chat: Chat }) {
  const t = useCallTexts();
  const session = useSession();
  const underWay = useStore(session.calls.rings.underWay, (calls) => calls[chat.id]);
  const isInCall = useIsInCall();
  // The bar above offers Rejoin.
  const isInterrupted = useStore(session.calls.interrupted, (view) => view?.conversationId === chat.id);
  useWatchThread(missedThreadOf(chat.id));
  if (isInCall || isInterrupted || chat.state !== 'active' || !isMemberOf(chat, session.userId)) return null;

  const join = (kind: CallKind) => joinCall(session, { room: { conversationId: chat.id }, kind, callId: underWay?.id });
  if (underWay) return <Button label={t('joinCall')} onPress={() => join(underWay.kind)} />;
  return (['voice', 'video'] as const).map((kind) => (
    <IconButton key={kind} icon={KIND_ICONS[kind]} label={t(kind)} onPress={() => join(kind)} />
  ));
}
