import type { LucideIcon } from 'lucide-react-native';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import Hand from 'lucide-react-native/icons/hand';
import ImageIcon from 'lucide-react-native/icons/image';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useSession } from '@/core/session';
import { useTextScale } from '@/core/theme/use-text-scale';
import { EMPTY_CHOICES } from '@/features/polls';
import { useState } from 'react';
import type { BlurbWriter } from '../hooks/use-blurb-writer';
import { useMoodOf } from '../hooks/use-blurbs';
import { useBlurbTexts } from '../texts';
import { useBlurbWritingTexts } from '../writing-texts';

function Extra({
  icon,
  label,
  isOn,
  ...pressing
}: TouchableProps & { icon: LucideIcon; label: string; isOn: boolean }) {
  return (
    <Touchable {...pressing} style={styles.extra(isOn, useTextScale())}>
      <Icon of={icon} color={isOn ? 'goldText' : 'quiet'} />
      <Txt size="caption" weight="medium" color={isOn ? 'text' : 'quiet'} centered>
        {label}
      </Txt>
    </Touchable>
  );
}

/** Everything that a blurb can have besides its words, in one quiet row. */
export function ExtrasRow({
  writer,
  onStep,
}: {
  writer: BlurbWriter;
  onStep: (step: 'picture' | 'life' | 'mood') => void;
}) {
  const t = useBlurbWritingTexts();
  const blurbTexts = useBlurbTexts();
  const mood = useMoodOf(useSession().userId);
  const { draft, change, isEdit, isAnswered } = writer;
  const { plan, poll, picture, life = 'day' } = draft;
  // So that turning one off by mistake loses nothing.
  const [last, setLast] = useState({ plan: plan ?? {}, poll: poll ?? { choices: EMPTY_CHOICES } });

  function toggle(kind: 'plan' | 'poll') {
    setLast({ plan: plan ?? last.plan, poll: poll ?? last.poll });
    change({ plan: undefined, poll: undefined, [kind]: draft[kind] ? undefined : last[kind] });
  }

  return (
    <View role="group" aria-label={t('extras')} style={styles.row}>
      {!isAnswered && (
        <>
          <Extra
            role="checkbox"
            aria-checked={!!plan}
            icon={Hand}
            label={blurbTexts('whosIn')}
            isOn={!!plan}
            onPress={() => toggle('plan')}
          />
          <Extra
            role="checkbox"
            aria-checked={!!poll}
            icon={ChartBar}
            label={blurbTexts('poll')}
            isOn={!!poll}
            onPress={() => toggle('poll')}
          />
        </>
      )}
      <Extra icon={ImageIcon} label={blurbTexts('picture')} isOn={!!picture} onPress={() => onStep('picture')} />
      {!isEdit && (
        <Extra
          aria-label={`${t('life')}, ${t(life)}`}
          icon={Timer}
          label={t(life === 'tonight' ? 'tonightShort' : life)}
          isOn={life !== 'day'}
          onPress={() => onStep('life')}
        />
      )}
      <Extra icon={Smile} label={blurbTexts('mood')} isOn={!!mood} onPress={() => onStep('mood')} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 2,
    paddingHorizontal: theme.space.sm,
    paddingVertical: theme.space.sm,
  },
  extra: (isOn: boolean, textScale: number) => ({
    flexGrow: 1,
    flexBasis: 56 * textScale,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.md,
    backgroundColor: isOn ? theme.colors.goldWash : 'transparent',
  }),
}));
