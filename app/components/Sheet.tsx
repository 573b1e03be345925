import BottomSheet, { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { useIsWide } from '@/core/frame/panes';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { Txt } from './Txt';

const MAX_HEIGHT = 0.85;
const FIRST_CHILD = [0];

interface Props {
  title: string;
  onClose: () => void;
  /** For a step inside the sheet: shows a way back to the one before. */
  onBack?: () => void;
  /** In a wide window, for content that does not fit the usual card. */
  cardWidth?: number;
  children: ReactNode;
}

/** Slides up, as high as its content needs; in a wide window it is a centred card. It is open while it is mounted. */
export function Sheet({ title, onClose, onBack, cardWidth, children }: Props) {
  const t = useCommonTexts();
  const Frame = useIsWide() ? Card : SlidingPanel;
  const top = (
    <View style={styles.top}>
      {onBack && <IconButton icon={ArrowLeft} label={t('back')} color="text" onPress={onBack} />}
      <Txt role="heading" aria-level={2} size="title" weight="semibold" style={styles.title(onBack !== undefined)}>
        {title}
      </Txt>
      <IconButton icon={X} label={t('close')} color="quiet" onPress={onClose} />
    </View>
  );
  return (
    <ModalLayer label={title} onClose={onBack ?? onClose}>
      <Frame title={title} top={top} onClose={onClose} cardWidth={cardWidth}>
        <View style={styles.content}>{children}</View>
      </Frame>
    </ModalLayer>
  );
}

type FrameProps = Pick<Props, 'title' | 'onClose' | 'cardWidth' | 'children'> & {
  /** The title and Close, which stay in view while the content scrolls. */
  top: ReactNode;
};

/** A new title is a new page of the sheet, which is read from its top. */
function useScrollToTop<Scroller extends Pick<ScrollView, 'scrollTo'>>(title: string) {
  const scroller = useRef<Scroller>(null);
  useEffect(() => void scroller.current?.scrollTo({ y: 0, animated: false }), [title]);
  return scroller;
}

function Card({ title, top, cardWidth, children }: FrameProps) {
  const scroller = useScrollToTop<ScrollView>(title);
  return (
    <View style={[styles.card, cardWidth !== undefined && { width: cardWidth }]}>
      {top}
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
    </View>
  );
}

function SlidingPanel({ title, top, onClose, children }: FrameProps) {
  const scroller = useScrollToTop<BottomSheetScrollViewMethods>(title);
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  return (
    <View pointerEvents="box-none" style={styles.track(width)}>
      <BottomSheet
        enablePanDownToClose
        // Dragging belongs to the grip, so that lists, swipes and text selection inside work.
        enableContentPanningGesture={false}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        onClose={onClose}
        maxDynamicContentSize={height * MAX_HEIGHT}
        animationConfigs={{ duration: 300 }}
        // The library's own parts call themselves sliders.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={Surface}
        handleComponent={Grip}
      >
        {/* The sheet takes its height from this one view's content, so the top is inside it. */}
        <BottomSheetScrollView ref={scroller} stickyHeaderIndices={FIRST_CHILD} keyboardShouldPersistTaps="handled">
          <View>{top}</View>
          {children}
          <View style={{ height: bottom }} />
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

function Surface() {
  return <View style={styles.surface} />;
}

function Grip() {
  return <View style={styles.grip} />;
}

const styles = StyleSheet.create((theme) => ({
  card: {
    width: theme.size.card,
    maxHeight: `${MAX_HEIGHT * 100}%`,
    margin: 'auto',
    paddingTop: theme.space.sm,
    overflow: 'hidden',
    borderRadius: theme.radius.lg,
    borderWidth: 1,
    borderColor: theme.colors.gold,
    backgroundColor: theme.colors.card,
  },
  track: (width: number) => {
    const side = Math.max(0, (width - theme.size.column) / 2);
    return { position: 'absolute', top: 0, bottom: 0, left: side, right: side };
  },
  surface: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderTopLeftRadius: theme.radius.sheet,
    borderTopRightRadius: theme.radius.sheet,
    backgroundColor: theme.colors.card,
  },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: theme.space.sm,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.line,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: theme.space.xs,
    backgroundColor: theme.colors.card,
  },
  title: (afterArrow: boolean) => ({
    flex: 1,
    textAlign: 'left',
    paddingLeft: afterArrow ? theme.space.xs : theme.space.md,
  }),
  content: { paddingBottom: theme.space.lg },
}));
