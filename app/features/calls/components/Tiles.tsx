import type { Stream } from '@eme/client/features/calls/rtc';
import type { Peer } from '@eme/client/features/calls/peer-link';
import { chunk } from '@eme/protocol/core/collections';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Txt } from '@/components/Txt';
import { useSession } from '@/core/session';
import { pictureUrlOf } from '@/features/people';
import { useNameInCall } from '../hooks/use-names';
import { useCallTexts } from '../texts';
import { Picture } from './playback';

function Tile({ name, isMuted = false, children }: { name: string; isMuted?: boolean; children: ReactNode }) {
  const t = useCallTexts();
  return (
    <View role="group" aria-label={isMuted ? `${name}, ${t('muted')}` : name} style={styles.tile}>
      {children}
      <View style={styles.tag}>
        {isMuted && <Icon of={MicOff} size={14} color="onBar" />}
        <Txt size="caption" weight="medium" color="onBar" numberOfLines={1} style={styles.name}>
          {name}
        </Txt>
      </View>
    </View>
  );
}

function PersonTile({ peer: { personId, status, streams }, isSmall }: { peer: Peer; isSmall: boolean }) {
  const t = useCallTexts();
  const { people, serverUrl } = useSession();
  const name = useNameInCall(personId);
  const isConnected = status === 'connected';
  const pictureUrl = pictureUrlOf(people.profiles.get(personId), serverUrl);
  return (
    <Tile name={name} isMuted={isConnected && !streams.microphone}>
      {isConnected && streams.camera ? (
        <Picture stream={streams.camera} fit="cover" />
      ) : (
        <Avatar name={name} personId={personId} size={isSmall ? 48 : 96} pictureUrl={pictureUrl} />
      )}
      {!isConnected && (
        <Txt role="status" size="small" color="onBarQuiet" centered style={styles.status}>
          {t(status)}
        </Txt>
      )}
    </Tile>
  );
}

function ScreenTile({ personId, stream }: { personId: string; stream: Stream }) {
  const t = useCallTexts();
  return (
    <Tile name={t('screenOf', { name: useNameInCall(personId) })}>
      <Picture stream={stream} fit="contain" />
    </Tile>
  );
}

interface OwnCamera {
  stream: Stream;
  /** The front camera is shown as a mirror would show it. */
  isMirrored: boolean;
}

function OwnTile({ camera }: { camera: OwnCamera }) {
  const t = useCallTexts();
  return (
    <Tile name={t('you')}>
      <Picture {...camera} fit="cover" isOwn />
    </Tile>
  );
}

export function OwnCorner({ camera }: { camera: OwnCamera }) {
  return (
    <View style={styles.corner}>
      <OwnTile camera={camera} />
    </View>
  );
}

/** People share the stage equally. A shared screen takes it, and they move to a strip below. */
export function Tiles({ peers, ownCamera }: { peers: Peer[]; ownCamera: OwnCamera | undefined }) {
  const { width, height } = useWindowDimensions();
  const screens = peers.flatMap(({ participantId, personId, streams: { screen } }) =>
    screen ? <ScreenTile key={participantId} personId={personId} stream={screen} /> : [],
  );
  const isShared = screens.length > 0;
  const isOneToOne = peers.length === 1 && !isShared;
  const people = peers.map((peer) => <PersonTile key={peer.participantId} peer={peer} isSmall={isShared} />);
  if (ownCamera && !isOneToOne) people.push(<OwnTile key="own" camera={ownCamera} />);
  const large = isShared ? screens : people;
  const columns = width > height || large.length > 2 ? 2 : 1;
  return (
    <View style={styles.grid}>
      {chunk(large, columns).map((row, index) => (
        <View key={index} style={styles.row}>
          {row}
        </View>
      ))}
      {isShared && <View style={styles.strip(people.length)}>{people}</View>}
      {ownCamera && isOneToOne && <OwnCorner camera={ownCamera} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { flex: 1, gap: theme.space.sm, padding: theme.space.sm },
  row: { flex: 1, flexDirection: 'row', gap: theme.space.sm },
  strip: (count: number) => ({
    height: 128,
    width: '100%',
    maxWidth: count * 190,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: theme.space.sm,
  }),
  corner: {
    position: 'absolute',
    right: theme.space.lg,
    bottom: theme.space.lg,
    width: 96,
    height: 132,
    borderRadius: theme.radius.md,
    borderWidth: 1,
    borderColor: theme.colors.stage,
  },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.barInset,
  },
  status: { padding: theme.space.md },
  tag: {
    position: 'absolute',
    left: theme.space.sm,
    bottom: theme.space.sm,
    maxWidth: '80%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.xs,
    paddingHorizontal: theme.space.sm,
    paddingVertical: 2,
    borderRadius: theme.radius.sm,
    backgroundColor: theme.colors.bar,
  },
  name: { flexShrink: 1 },
}));
