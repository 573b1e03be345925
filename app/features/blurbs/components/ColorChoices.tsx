import { BLURB_COLORS, type BlurbColor } from '@eme/protocol/features/blurbs/content';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useBlurbWritingTexts } from '../writing-texts';
import { INKS } from './SpeechBubble';

export function ColorChoices({ chosen, onChoose }: { chosen: BlurbColor; onChoose: (color: BlurbColor) => void }) {
  const t = useBlurbWritingTexts();
  return (
    <View role="radiogroup" aria-label={t('color')} style={styles.row}>
      {BLURB_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-checked={color === chosen}
          aria-label={t(color)}
          style={styles.target(color === chosen)}
          onPress={() => onChoose(color)}
        >
          <View style={styles.swatch(color)}>
            {color === chosen && <Icon of={Check} size={16} color={INKS[color]} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: theme.space.xs },
  target: (isChosen: boolean) => ({
    width: theme.size.touch,
    height: theme.size.touch,
    padding: 3,
    borderRadius: theme.radius.pill,
    borderWidth: 2,
    borderColor: isChosen ? theme.colors.gold : 'transparent',
  }),
  swatch: (color: BlurbColor) => ({
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    borderWidth: color === 'paper' ? 1 : 0,
    borderColor: theme.colors.line,
    backgroundColor: theme.colors[color],
  }),
}));
