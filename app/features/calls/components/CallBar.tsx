import { roomOf } from '@eme/client/features/calls/calls';
import type { LiveCall } from '@eme/client/features/calls/live-call';
import type { CallView } from '@eme/protocol/features/calls/call';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useSession } from '@/core/session';
import { makeCallLarge, useCallSwitches } from '../call-switches';
import { useRoomLook } from '../hooks/use-names';
import { rtc } from '../rtc';
import { useCallTexts } from '../texts';
import { CallClock } from './CallClock';

function Bar({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="region" aria-label={label} style={styles.bar}>
      {children}
    </View>
  );
}

function Titles({ title, status }: { title: string; status?: string }) {
  return (
    <View style={styles.titles}>
      <Txt weight="semibold" color="onGold" numberOfLines={1}>
        {title}
      </Txt>
      {status !== undefined && (
        <Txt role="status" size="caption" color="onGold" numberOfLines={1}>
          {status}
        </Txt>
      )}
    </View>
  );
}

function SmallCall({ call }: { call: LiveCall }) {
  const t = useCallTexts();
  const common = useCommonTexts();
  const { calls } = useSession();
  const { connectedAt, own, isMuted, peers, ending } = useStore(call.state);
  const { title } = useRoomLook(call.target.room);
  const isUnsteady = peers.some(({ status }) => status === 'reconnecting');
  const seen = own.screen ? 'sharing' : own.camera && 'cameraIsOn';
  const status = ending ?? (isUnsteady ? 'reconnecting' : seen);
  return (
    <Bar label={t(call.target.kind)}>
      <Touchable aria-label={t('makeLarge', { name: title })} onPress={makeCallLarge} style={styles.summary}>
        <Icon of={own.screen ? ScreenShare : own.camera ? Video : Phone} color="onGold" />
        <Titles title={title} status={status && t(status)} />
        {!ending && connectedAt && <CallClock since={connectedAt} color="onGold" />}
      </Touchable>
      {ending ? (
        <IconButton icon={X} label={common('close')} color="onGold" onPress={() => calls.dismiss()} />
      ) : (
        <>
          <IconButton
            icon={isMuted ? MicOff : Mic}
            label={t(isMuted ? 'unmute' : 'mute')}
            color="onGold"
            onPress={() => call.toggle('microphone')}
          />
          <IconButton icon={PhoneOff} label={t('hangUp')} color="onBar" fill="alert" onPress={() => call.hangUp()} />
        </>
      )}
    </Bar>
  );
}

function InterruptedCall({ view }: { view: CallView }) {
  const t = useCallTexts();
  const { calls } = useSession();
  const { title } = useRoomLook(roomOf(view));
  return (
    <Bar label={t(view.kind)}>
      <View style={styles.summary}>
        <Titles title={title} status={t('interrupted')} />
      </View>
      <Button look="neutral" label={t('rejoin')} onPress={() => calls.rejoin(rtc)} />
      <IconButton
        icon={PhoneOff}
        label={t('hangUp')}
        color="onBar"
        fill="alert"
        onPress={() => calls.leaveInterrupted()}
      />
    </Bar>
  );
}

/** Stands for a call that has been made small, or for one that can be rejoined after a reload. */
export function CallBar() {
  const { calls } = useSession();
  const call = useStore(calls.current);
  const interrupted = useStore(calls.interrupted);
  const isSmall = useCallSwitches((switches) => switches.isSmall);
  if (call) return isSmall && <SmallCall call={call} />;
  return interrupted && <InterruptedCall view={interrupted} />;
}

const styles = StyleSheet.create((theme, { insets }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.xs,
    paddingTop: insets.top + theme.space.xs,
    paddingBottom: theme.space.xs,
    paddingRight: theme.space.sm,
    // The header below keeps its own room for the status bar, and this bar lies over that room.
    marginBottom: -insets.top,
    zIndex: 1,
    backgroundColor: theme.colors.gold,
  },
  summary: {
    flex: 1,
    minHeight: theme.size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingLeft: theme.space.lg,
    paddingRight: theme.space.sm,
  },
  titles: { flex: 1 },
}));
