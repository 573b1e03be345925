import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Txt } from '@/components/Txt';

interface Props {
  title: string;
  icon: LucideIcon;
  heading?: string;
  text: string;
  children?: ReactNode;
}

export function StepIntro({ icon, heading, text }: Omit<Props, 'title' | 'children'>) {
  return (
    <View aria-live="polite" style={styles.intro}>
      <Icon of={icon} size={48} color="goldText" />
      {heading !== undefined && (
        <Txt role="heading" aria-level={2} size="title" weight="semibold" centered>
          {heading}
        </Txt>
      )}
      <Txt color="quiet" centered style={styles.text}>
        {text}
      </Txt>
    </View>
  );
}

/** One step of looking after an account: an icon and a few words over its fields and buttons. */
export function StepScreen({ title, children, ...intro }: Props) {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollColumn form>
        <StepIntro {...intro} />
        {children}
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  intro: { alignItems: 'center', gap: theme.space.md, paddingTop: theme.space.xl, paddingBottom: theme.space.sm },
  text: { alignSelf: 'stretch' },
}));
