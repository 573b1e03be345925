import { STRIP_HIDDEN_KEY } from '@eme/client/features/blurbs/index';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Txt } from '@/components/Txt';
import { usePaneWidth } from '@/core/frame/panes';
import { goTo } from '@/core/navigation/navigator';
import { useSession, useSetting } from '@/core/session';
import { useTextScale } from '@/core/theme/use-text-scale';
import { useChatIds } from '@/features/chat';
import { addFriend, inviteFriends, usePeopleTexts } from '@/features/people';
import { useBlurbs } from '../hooks/use-blurbs';
import { useSteadyOrder } from '../hooks/use-steady-order';
import { useWheel } from '../hooks/use-wheel';
import { openSheet, useBlurbSheet } from '../open-sheet';
import { useBlurbTexts } from '../texts';
import { FriendTile, OwnTile, tileWidthOf, useTileHeight } from './tiles';

const EDGE = 8;
const CONTENT = { paddingHorizontal: EDGE };

interface Place {
  id: string;
  width: number;
}

function NoBlurbs() {
  const t = useBlurbTexts();
  const peopleTexts = usePeopleTexts();
  const hasFriends = useBlurbs(({ audiences }) => audiences.friendIds().length > 0);
  const requests = useChatIds('request').length;
  return (
    <View style={styles.invitation(220 * useTextScale(), useTileHeight())}>
      <Txt size="small" color="quiet" centered>
        {t(hasFriends ? 'stripNoBlurbs' : 'stripNoFriends')}
      </Txt>
      {requests > 0 && <Button label={t('seeRequests', { count: requests })} onPress={() => goTo('Requests')} />}
      {!hasFriends && requests === 0 && <Button look="outline" label={peopleTexts('addFriend')} onPress={addFriend} />}
      {!hasFriends && <Button look="text" label={peopleTexts('inviteFriends')} onPress={inviteFriends} />}
    </View>
  );
}

/** What a mouse needs to move the strip: arrows while it is over it, and the wheel. */
function useMouseScrolling(contentWidth: number) {
  const area = useRef<View>(null);
  const list = useRef<FlatList<Place>>(null);
  const offset = useRef(0);
  const [width, setWidth] = useState(0);
  const [hasMouse, setHasMouse] = useState(false);
  const [side, setSide] = useState<'start' | 'between' | 'end'>('start');
  const furthest = Math.max(0, contentWidth - width);

  function scrollBy(distance: number, animated = false) {
    const to = Math.min(furthest, Math.max(0, offset.current + distance));
    if (Math.abs(to - offset.current) < 1) return false;
    offset.current = to;
    list.current?.scrollToOffset({ offset: to, animated });
    return true;
  }
  useWheel(area, scrollBy);

  function noteOffset(x: number) {
    offset.current = x;
    setSide(x < 1 ? 'start' : x > furthest - 1 ? 'end' : 'between');
  }

  const arrowsShown = hasMouse && furthest > 0;
  return {
    area,
    list,
    setWidth,
    setHasMouse,
    noteOffset,
    back: arrowsShown && side !== 'start' ? () => scrollBy(-width * 0.7, true) : undefined,
    forward: arrowsShown && side !== 'end' ? () => scrollBy(width * 0.7, true) : undefined,
  };
}

function Strip() {
  const t = useBlurbTexts();
  const { userId, blurbs } = useSession();
  const scale = useTextScale();
  const paneWidth = usePaneWidth();
  const wanted = useBlurbs(({ feed, own }): Place[] => [
    { id: userId, width: tileWidthOf(own.circles()[0]?.writing, scale) },
    ...feed.authorIds().map((id) => ({ id, width: tileWidthOf(feed.blurbOf(id)?.content, scale) })),
  ]);
  const isReading = useBlurbSheet((sheet) => sheet?.type === 'read');
  const { shown, touchProps, onScroll } = useSteadyOrder(wanted, isReading);
  const [drawnIds] = useState(() => new Set(wanted.flatMap(({ id }) => blurbs.feed.blurbOf(id)?.id ?? [])));
  const offsets = useMemo(() => {
    const edges = [EDGE];
    for (const { width } of shown) edges.push((edges.at(-1) as number) + width);
    return edges;
  }, [shown]);
  const { area, list, setWidth, setHasMouse, noteOffset, back, forward } = useMouseScrolling(
    (offsets.at(-1) ?? 0) + EDGE,
  );

  // Through a ref, so that a new order does not redraw every tile.
  const order = useRef(shown);
  useEffect(() => void (order.current = shown), [shown]);
  const open = useCallback(
    (authorId: string) => openSheet({ type: 'read', authorId, authorIds: order.current.slice(1).map(({ id }) => id) }),
    [],
  );
  const renderTile = useCallback(
    ({ item: { id, width }, index }: { item: Place; index: number }) =>
      index === 0 ? (
        <OwnTile width={width} />
      ) : (
        <FriendTile authorId={id} width={width} drawnIds={drawnIds} onOpen={open} />
      ),
    [drawnIds, open],
  );

  return (
    <View
      ref={area}
      role="region"
      aria-label={t('blurbs')}
      style={styles.strip(useTileHeight())}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onPointerEnter={({ nativeEvent }) => setHasMouse(nativeEvent.pointerType === 'mouse')}
      onPointerLeave={() => setHasMouse(false)}
      {...touchProps}
    >
      <FlatList
        ref={list}
        horizontal
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={renderTile}
        getItemLayout={(_places, index) => ({ index, length: shown[index]?.width ?? 0, offset: offsets[index] ?? 0 })}
        initialNumToRender={offsets.filter((offset) => offset < paneWidth).length}
        windowSize={3}
        onScroll={({ nativeEvent }) => {
          noteOffset(nativeEvent.contentOffset.x);
          onScroll();
        }}
        ListFooterComponent={shown.length === 1 ? NoBlurbs : null}
        contentContainerStyle={CONTENT}
        showsHorizontalScrollIndicator={false}
      />
      {back && (
        <View style={[styles.arrow, styles.left]}>
          <IconButton icon={ChevronLeft} label={t('scrollBack')} color="text" fill="card" onPress={back} />
        </View>
      )}
      {forward && (
        <View style={[styles.arrow, styles.right]}>
          <IconButton icon={ChevronRight} label={t('scrollOn')} color="text" fill="card" onPress={forward} />
        </View>
      )}
    </View>
  );
}

export function BlurbStrip() {
  return useSetting(STRIP_HIDDEN_KEY) ? null : <Strip />;
}

const styles = StyleSheet.create((theme) => ({
  strip: (height: number) => ({ height, marginTop: theme.space.xs, marginBottom: theme.space.sm }),
  invitation: (width: number, height: number) => ({
    width,
    height,
    justifyContent: 'center',
    gap: theme.space.xs,
    paddingHorizontal: theme.space.xl,
    paddingTop: theme.space.lg,
  }),
  arrow: { position: 'absolute', bottom: theme.space.xxl, borderRadius: theme.radius.pill, boxShadow: theme.lift },
  left: { left: theme.space.xs },
  right: { right: theme.space.xs },
}));
