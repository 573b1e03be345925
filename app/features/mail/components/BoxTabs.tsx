import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { CountBadge } from '@/components/CountBadge';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import type { Box } from '../hooks/use-boxes';
import { useMailTexts } from '../texts';

export function BoxTabs({ boxes, chosen, onChoose }: { boxes: Box[]; chosen: Box; onChoose: (id: string) => void }) {
  const t = useMailTexts();
  return (
    <View style={styles.strip}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" aria-label={t('boxes')} style={styles.tabs}>
          {boxes.map(({ id, name, unread }) => (
            <Touchable
              key={id}
              role="tab"
              aria-selected={id === chosen.id}
              onPress={() => onChoose(id)}
              style={styles.tab(id === chosen.id)}
            >
              <Txt weight="semibold" color={id === chosen.id ? 'text' : 'quiet'} numberOfLines={1}>
                {name}
              </Txt>
              <CountBadge count={unread} />
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: { backgroundColor: theme.colors.card },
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
