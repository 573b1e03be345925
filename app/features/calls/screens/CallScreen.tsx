import type { CallState, LiveCall } from '@eme/client/features/calls/live-call';
import { SECOND } from '@eme/protocol/core/time';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Txt } from '@/components/Txt';
import { useIsSettled } from '@/components/use-is-settled';
import { clockText } from '@/core/i18n/clock-text';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useSession } from '@/core/session';
import { useNow } from '@/core/use-now';
import { Sound } from '../components/playback';
import { Poster, RoundButton, Stage } from '../components/Stage';
import { OwnCorner, Tiles } from '../components/Tiles';
import { Trouble } from '../components/Trouble';
import { useCall } from '../hooks/use-call';
import { useRoomLook } from '../hooks/use-names';
import { useCallTexts } from '../texts';

function Controls({ call, state: { own, isMuted } }: { call: LiveCall; state: CallState }) {
  const t = useCallTexts();
  const [isSeen, isSharing] = [own.camera !== undefined, own.screen !== undefined];
  // These take the place of Answer.
  const isSettled = useIsSettled() || call.target.callId === undefined;
  const toggle = (part: Parameters<LiveCall['toggle']>[0]) => isSettled && call.toggle(part);
  return (
    <>
      <RoundButton
        icon={isMuted ? MicOff : Mic}
        label={t('mute')}
        isOn={isMuted}
        onPress={() => toggle('microphone')}
      />
      <RoundButton
        icon={isSeen ? Video : VideoOff}
        label={t('camera')}
        isOn={isSeen}
        onPress={() => toggle('camera')}
      />
      <RoundButton icon={ScreenShare} label={t('shareScreen')} isOn={isSharing} onPress={() => toggle('screen')} />
      <RoundButton icon={PhoneOff} look="red" label={t('hangUp')} onPress={() => isSettled && call.hangUp()} />
    </>
  );
}

function Heading({ title, since }: { title: string; since: number }) {
  const now = useNow(SECOND);
  return (
    <View style={styles.heading}>
      <Txt role="heading" aria-level={1} size="title" weight="semibold" color="gold" centered numberOfLines={1}>
        {title}
      </Txt>
      <Txt role="timer" size="small" color="onBarQuiet" centered style={styles.time}>
        {clockText(Math.max(0, now - since))}
      </Txt>
    </View>
  );
}

export function CallScreen({ call }: { call: LiveCall }) {
  const t = useCallTexts();
  const common = useCommonTexts();
  const { calls } = useSession();
  const state = useCall(call);
  const { view, own, peers, ending, problem } = state;
  const look = useRoomLook(call.target.room);
  const label = t(call.target.kind);
  const trouble = problem && <Trouble code={problem} />;

  if (ending) {
    const close = () => calls.dismiss();
    return (
      <Stage label={label} onBack={close} buttons={<RoundButton icon={X} label={common('close')} onPress={close} />}>
        <Poster {...look} status={t(ending)}>
          {trouble}
        </Poster>
      </Stage>
    );
  }
  const waitingFor = view?.bookingId ? 'waitingFor' : view?.answeredAt ? 'alone' : 'calling';
  const waiting = t(view ? waitingFor : 'connecting', { name: look.title });
  return (
    // A stray Back or Escape does not hang up.
    <Stage label={label} onBack={() => undefined} buttons={<Controls call={call} state={state} />}>
      {peers.length > 0 && view?.answeredAt && <Heading title={look.title} since={view.answeredAt} />}
      {trouble}
      {own.screen && (
        <Txt role="status" size="small" weight="medium" color="gold" centered style={styles.sharing}>
          {t('sharing')}
        </Txt>
      )}
      {peers.length > 0 ? <Tiles peers={peers} ownCamera={own.camera} /> : <Poster {...look} status={waiting} />}
      {peers.length === 0 && own.camera && <OwnCorner camera={own.camera} />}
      {peers.map(
        ({ participantId, streams }) => streams.microphone && <Sound key={participantId} stream={streams.microphone} />,
      )}
    </Stage>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: { paddingTop: theme.space.md, paddingHorizontal: theme.space.lg },
  time: { fontVariant: ['tabular-nums'] },
  sharing: { paddingTop: theme.space.xs },
}));
