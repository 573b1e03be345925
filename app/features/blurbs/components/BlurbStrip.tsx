import { STRIP_HIDDEN_KEY } from '@eme/client/features/blurbs/preferences';
import { useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { Txt } from '@/components/Txt';
import { useSession, useSetting } from '@/core/session';
import { useTextScale } from '@/core/theme/use-text-scale';
import { addFriend, usePeopleTexts, useShareLink } from '@/features/people';
import { useBlurbs } from '../hooks/use-blurbs';
import { useSteadyOrder } from '../hooks/use-steady-order';
import { readBlurbOf, useBlurbSheet } from '../open-sheet';
import { useBlurbTexts } from '../texts';
import { FriendTile, OwnTile, useTileSize } from './tiles';

const EDGE = 8;

function NoBlurbs() {
  const t = useBlurbTexts();
  const peopleTexts = usePeopleTexts();
  const hasFriends = useBlurbs(({ audiences }) => audiences.candidateIds().length > 0);
  const shareLink = useShareLink();
  const { height } = useTileSize();
  return (
    <View style={styles.invitation(220 * useTextScale(), height)}>
      <Txt size="small" color="quiet" centered>
        {t(hasFriends ? 'stripNoBlurbs' : 'stripNoFriends')}
      </Txt>
      {!hasFriends && <Button look="outline" label={peopleTexts('addFriend')} onPress={addFriend} />}
      {!hasFriends && <Button look="text" label={t('shareLinkShort')} onPress={shareLink} />}
    </View>
  );
}

function Strip() {
  const t = useBlurbTexts();
  const { feed } = useSession().blurbs;
  const { width, height } = useTileSize();
  const screenWidth = useWindowDimensions().width;
  const authorIds = useBlurbs(() => feed.authorIds());
  const isReading = useBlurbSheet((sheet) => sheet?.type === 'read');
  const { shown, touchProps, onScroll } = useSteadyOrder(authorIds, isReading);
  const [drawnIds] = useState(() => new Set(authorIds.flatMap((id) => feed.blurbOf(id)?.id ?? [])));

  // Through a ref, so that a new order does not redraw every tile.
  const order = useRef(shown);
  useEffect(() => void (order.current = shown), [shown]);
  const open = useCallback((authorId: string) => readBlurbOf(authorId, order.current), []);
  const renderTile = useCallback(
    ({ item }: { item: string }) => <FriendTile authorId={item} drawnIds={drawnIds} onOpen={open} />,
    [drawnIds, open],
  );

  return (
    <View role="region" aria-label={t('blurbs')} style={styles.strip(height)} {...touchProps}>
      <FlatList
        horizontal
        data={shown}
        keyExtractor={(id) => id}
        renderItem={renderTile}
        getItemLayout={(_ids, index) => ({ index, length: width, offset: EDGE + (index + 1) * width })}
        initialNumToRender={Math.floor(screenWidth / width)}
        windowSize={3}
        onScroll={onScroll}
        ListHeaderComponent={OwnTile}
        ListEmptyComponent={NoBlurbs}
        contentContainerStyle={CONTENT}
        showsHorizontalScrollIndicator={false}
      />
    </View>
  );
}

const CONTENT = { paddingHorizontal: EDGE };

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
}));
