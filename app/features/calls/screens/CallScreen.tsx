import type { CallState, LiveCall } from '@eme/client/features/calls/live-call';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/components/IconButton';
import { Txt } from '@/components/Txt';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useSession } from '@/core/session';
import { callHost } from '../call-host';
import { makeCallSmall, setSpeaker, useCallSwitches } from '../call-switches';
import { CallClock } from '../components/CallClock';
import { Poster, RoundButton, Stage } from '../components/Stage';
import { OwnCorner, Tiles } from '../components/Tiles';
import { Trouble } from '../components/Trouble';
import { useRoomLook } from '../hooks/use-names';
import { canFlip } from '../rtc';
import { useCallTexts } from '../texts';

function Controls({ call, state: { own, isMuted } }: { call: LiveCall; state: CallState }) {
  const t = useCallTexts();
  const [isSeen, isSharing] = [own.camera !== undefined, own.screen !== undefined];
  return (
    <>
      <RoundButton
        icon={isMuted ? MicOff : Mic}
        label={t('mute')}
        isOn={isMuted}
        onPress={() => call.toggle('microphone')}
      />
      <RoundButton
        icon={isSeen ? Video : VideoOff}
        label={t('camera')}
        isOn={isSeen}
        onPress={() => call.toggle('camera')}
      />
      <RoundButton icon={ScreenShare} label={t('shareScreen')} isOn={isSharing} onPress={() => call.toggle('screen')} />
      <RoundButton icon={PhoneOff} look="red" label={t('hangUp')} onPress={() => call.hangUp()} />
    </>
  );
}

/** The row above the tiles: the way back to the chats, who the call is with, and the phone's own switches. */
function Heading({ call, state, title }: { call: LiveCall; state: CallState; title: string }) {
  const t = useCallTexts();
  const isOnSpeaker = useCallSwitches((switches) => switches.isOnSpeaker);
  const { view, own, peers, connectedAt } = state;
  return (
    <View style={styles.heading}>
      <View style={styles.side}>
        <IconButton icon={ChevronDown} label={t('makeSmall')} onPress={makeCallSmall} />
      </View>
      <View style={styles.titles}>
        {peers.length > 0 && view?.answeredAt && (
          <>
            <Txt role="heading" aria-level={1} size="title" weight="semibold" color="gold" centered numberOfLines={1}>
              {title}
            </Txt>
            {connectedAt && <CallClock since={connectedAt} />}
          </>
        )}
      </View>
      <View style={[styles.side, styles.end]}>
        {own.camera && canFlip(own.camera) && (
          <IconButton icon={SwitchCamera} label={t('flipCamera')} onPress={() => call.flipCamera()} />
        )}
        {callHost.setSpeaker && own.microphone && (
          <IconButton
            icon={Volume2}
            label={t(isOnSpeaker ? 'speakerOff' : 'speakerOn')}
            {...(isOnSpeaker && { fill: 'gold', color: 'onGold' })}
            onPress={() => setSpeaker(!isOnSpeaker, call.target.kind)}
          />
        )}
      </View>
    </View>
  );
}

export function CallScreen({ call, state }: { call: LiveCall; state: CallState }) {
  const t = useCallTexts();
  const common = useCommonTexts();
  const { calls } = useSession();
  const { view, own, facing, peers, ending, problem } = state;
  const ownCamera = own.camera && { stream: own.camera, isMirrored: facing === 'user' };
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
    <Stage label={label} onBack={makeCallSmall} buttons={<Controls call={call} state={state} />}>
      <Heading call={call} state={state} title={look.title} />
      {trouble}
      {own.screen && (
        <Txt role="status" size="small" weight="medium" color="gold" centered style={styles.sharing}>
          {t('sharing')}
        </Txt>
      )}
      {peers.length > 0 ? <Tiles peers={peers} ownCamera={ownCamera} /> : <Poster {...look} status={waiting} />}
      {peers.length === 0 && ownCamera && <OwnCorner camera={ownCamera} />}
    </Stage>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: theme.space.xs },
  side: { flexDirection: 'row', width: 2 * theme.size.touch },
  end: { justifyContent: 'flex-end' },
  titles: { flex: 1 },
  sharing: { paddingTop: theme.space.xs },
}));
