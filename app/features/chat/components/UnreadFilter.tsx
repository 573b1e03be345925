import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useListTexts } from '../list-texts';

export function UnreadFilter({ isOn, onChange }: { isOn: boolean; onChange: (isOn: boolean) => void }) {
  const t = useListTexts();
  return (
    <View role="radiogroup" aria-label={t('filter')} style={styles.row}>
      {[false, true].map((choice) => (
        <Touchable
          key={String(choice)}
          role="radio"
          aria-checked={choice === isOn}
          style={styles.target}
          onPress={() => onChange(choice)}
        >
          <View style={styles.chip(choice === isOn)}>
            <Txt size="small" weight="semibold" color={choice === isOn ? 'goldText' : 'quiet'}>
              {t(choice ? 'unread' : 'all')}
            </Txt>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', gap: theme.space.sm, paddingHorizontal: theme.space.lg },
  target: { minWidth: theme.size.touch, minHeight: theme.size.touch, justifyContent: 'center' },
  chip: (isChosen: boolean) => ({
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: isChosen ? theme.colors.gold : theme.colors.line,
    backgroundColor: isChosen ? theme.colors.goldWash : 'transparent',
  }),
}));
