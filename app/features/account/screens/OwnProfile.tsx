import AtSign from 'lucide-react-native/icons/at-sign';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { CardSection } from '@/components/CardSection';
import { copyText } from '@/components/copy-text';
import { IconButton } from '@/components/IconButton';
import { DetailRow } from '@/components/OptionRow';
import { Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Txt } from '@/components/Txt';
import { useFeatureParts } from '@/core/feature';
import { PersonAvatar } from '@/features/people/components/PersonAvatar';
import { useMe } from '@/features/people/hooks/use-person';
import { NameCard } from '../components/NameCard';
import { useAccountTexts } from '../texts';

const copyButton = (label: string, text: string) => (
  <IconButton icon={Copy} label={label} color="quiet" onPress={() => copyText(text)} />
);

export function OwnProfile() {
  const t = useAccountTexts();
  const me = useMe();
  const sections = useFeatureParts('ProfileSection');
  return (
    <Screen header={<ScreenHeader title={t('profile')} />}>
      <ScrollColumn>
        <View style={styles.portrait}>
          <View style={styles.ring}>
            <PersonAvatar person={me} size={112} />
          </View>
          <Txt size="heading" weight="bold" centered>
            {me.displayName}
          </Txt>
        </View>
        {sections.map((Section, index) => (
          <Section key={index} />
        ))}
        <NameCard displayName={me.displayName} />
        <CardSection>
          <DetailRow
            icon={AtSign}
            label={`@${me.handle}`}
            hint={t('handle')}
            trailing={copyButton(t('copyHandle'), `@${me.handle}`)}
          />
          <DetailRow
            icon={Mail}
            label={me.mailAddress}
            hint={t('mailAddress')}
            trailing={copyButton(t('copyMailAddress'), me.mailAddress)}
          />
        </CardSection>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  portrait: { alignItems: 'center', gap: theme.space.md, paddingVertical: theme.space.sm },
  ring: { padding: 3, borderWidth: 3, borderColor: theme.colors.gold, borderRadius: theme.radius.pill },
}));
