import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

interface Props {
  title: string;
  text: string;
  /** The original is gone, and the text says so. */
  isGone?: boolean;
  onPress?: () => void;
}

export function QuoteBox({ title, text, isGone, onPress }: Props) {
  const content = (
    <>
      <Txt size="caption" weight="semibold" color="goldText" numberOfLines={1}>
        {title}
      </Txt>
      <Txt size="small" color="quiet" numberOfLines={2} style={isGone && styles.gone}>
        {text}
      </Txt>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.box}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.box}>{content}</View>
  );
}

const styles = StyleSheet.create((theme) => ({
  box: {
    minHeight: theme.size.touch,
    paddingHorizontal: theme.space.sm,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.sm,
    borderLeftWidth: 3,
    borderColor: theme.colors.goldText,
    backgroundColor: theme.colors.inset,
  },
  gone: { fontStyle: 'italic' },
}));
