import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { ModalLayer } from '@/components/ModalLayer';
import type { OpenMenu } from '../hooks/use-open-chat';
import { layOutMenu } from '../menu-layout';
import { useChatTexts } from '../texts';
import { Bubble } from './Bubble';

const CARD_WIDTH = 288;
const MARGIN = 12;
const FILL = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } as const;

type Props = Pick<OpenMenu, 'bubble' | 'place'> & { onClose: () => void; children: ReactNode };

/** A scrim, a copy of the message above it, and a card beside the message that never covers it. */
export function LiftedMessage({ bubble, place, onClose, children }: Props) {
  const t = useChatTexts();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [cardHeight, setCardHeight] = useState<number>();
  const [top, bottom] = [insets.top + MARGIN, window.height - insets.bottom - MARGIN];
  const { messageY, height, menuY } = layOutMenu(place, cardHeight ?? 0, top, bottom);
  const alignedX = bubble.status ? place.x + place.width - CARD_WIDTH : place.x;
  const cardX = Math.max(MARGIN, Math.min(alignedX, window.width - CARD_WIDTH - MARGIN));
  // Nothing shows until the card has been measured, and so has its place.
  const opacity = cardHeight === undefined ? 0 : 1;
  return (
    <ModalLayer label={t('messageActions')} onClose={onClose}>
      <Animated.View entering={FadeIn.duration(200)} pointerEvents="box-none" style={FILL}>
        <View
          aria-hidden
          pointerEvents="none"
          // The copy is only a picture, so its links and buttons take no focus.
          ref={(copy) => (copy as Partial<HTMLElement> | null)?.setAttribute?.('inert', '')}
          style={[styles.copy, { left: place.x, top: messageY, width: Math.ceil(place.width), height, opacity }]}
        >
          <Bubble {...bubble} />
        </View>
        <View
          onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
          style={[styles.card, { left: cardX, top: menuY, maxHeight: (bottom - top) * 0.75, opacity }]}
        >
          <ScrollView>{children}</ScrollView>
        </View>
      </Animated.View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create((theme) => ({
  copy: { position: 'absolute', overflow: 'hidden', borderRadius: theme.radius.md, backgroundColor: theme.colors.page },
  card: {
    position: 'absolute',
    width: CARD_WIDTH,
    overflow: 'hidden',
    borderRadius: theme.radius.lg,
    borderWidth: 1,
    borderColor: theme.colors.gold,
    backgroundColor: theme.colors.card,
  },
}));
