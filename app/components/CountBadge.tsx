import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Txt } from './Txt';

export function CountBadge({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <View style={styles.pill}>
      <Txt size="caption" weight="bold" color="onGold">
        {count > 99 ? '99+' : count}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  pill: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.gold,
  },
}));
