import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

interface Props<Id> {
  label: string;
  tabs: { id: Id; name: string; unread?: number }[];
  chosenId: Id;
  onChoose: (id: Id) => void;
}

/** How near an end counts as being there. */
const SLACK = 4;

/** Only for a pointer: a keyboard or a screen reader moves from tab to tab, and the strip follows. */
function Arrow({ side, onPress }: { side: 'left' | 'right'; onPress: () => void }) {
  return (
    <Touchable aria-hidden tabIndex={-1} testID={`more-tabs-${side}`} onPress={onPress} style={styles.arrow(side)}>
      <Icon of={side === 'left' ? ChevronLeft : ChevronRight} color="goldText" />
    </Touchable>
  );
}

/** Underlined in gold. If they do not fit they scroll sideways, and an arrow shows where there are more. */
export function Tabs<Id extends string>({ label, tabs, chosenId, onChoose }: Props<Id>) {
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  const [middles, setMiddles] = useState<Record<string, number>>({});
  const scrollBy = (share: number) => scroller.current?.scrollTo({ x: offset + share * width });

  const middle = middles[chosenId];
  useEffect(() => {
    if (middle !== undefined && width > 0) scroller.current?.scrollTo({ x: Math.max(0, middle - width / 2) });
  }, [middle, width]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
      >
        <View role="tablist" aria-label={label} style={styles.tabs}>
          {tabs.map(({ id, name, unread = 0 }, index) => (
            <Touchable
              // A browser reports a new size but not a new place, so a tab that moves is laid out afresh.
              key={`${index} ${id}`}
              role="tab"
              aria-selected={id === chosenId}
              onPress={() => onChoose(id)}
              onLayout={({ nativeEvent: { layout } }) =>
                setMiddles((known) => ({ ...known, [id]: layout.x + layout.width / 2 }))
              }
              style={styles.tab(id === chosenId)}
            >
              <Txt weight="semibold" color={id === chosenId ? 'text' : 'quiet'} numberOfLines={1}>
                {name}
              </Txt>
              <CountBadge count={unread} />
            </Touchable>
          ))}
        </View>
      </ScrollView>
      {offset > SLACK && <Arrow side="left" onPress={() => scrollBy(-0.6)} />}
      {width > 0 && offset + width < contentWidth - SLACK && <Arrow side="right" onPress={() => scrollBy(0.6)} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: { backgroundColor: theme.colors.card },
  arrow: (side: 'left' | 'right') => ({
    position: 'absolute',
    top: 0,
    bottom: 0,
    [side]: 0,
    width: theme.size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors.card,
  }),
  tabs: { flexDirection: 'row', paddingHorizontal: theme.space.xs },
  tab: (isChosen: boolean) => ({
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: 3,
    paddingHorizontal: theme.space.md,
    borderBottomWidth: 3,
    borderColor: isChosen ? theme.colors.gold : 'transparent',
  }),
}));
