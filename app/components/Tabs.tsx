import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { CountBadge } from './CountBadge';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

interface Props<Id> {
  label: string;
  tabs: { id: Id; name: string; unread?: number }[];
  chosenId: Id;
  onChoose: (id: Id) => void;
}

/** Underlined in gold, and scrolling sideways if they do not fit. */
export function Tabs<Id extends string>({ label, tabs, chosenId, onChoose }: Props<Id>) {
  return (
    <View style={styles.strip}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" aria-label={label} style={styles.tabs}>
          {tabs.map(({ id, name, unread = 0 }) => (
            <Touchable
              key={id}
              role="tab"
              aria-selected={id === chosenId}
              onPress={() => onChoose(id)}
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
