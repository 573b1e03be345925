import AtSign from 'lucide-react-native/icons/at-sign';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import { CardSection } from '@/components/CardSection';
import { copyText } from '@/components/copy-text';
import { IconButton } from '@/components/IconButton';
import { DetailRow } from '@/components/OptionRow';
import { Portrait, PORTRAIT_SIZE } from '@/components/Portrait';
import { Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useFeatureParts } from '@/core/feature';
import { PersonAvatar, ShareLinkRow, useMe } from '@/features/people';
import { NameCard } from '../components/NameCard';
import { PictureButtons } from '../components/PictureButtons';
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
        <Portrait name={me.displayName}>
          <PersonAvatar person={me} size={PORTRAIT_SIZE} />
        </Portrait>
        <PictureButtons hasPicture={me.avatarUrl !== null} />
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
          <ShareLinkRow />
        </CardSection>
      </ScrollColumn>
    </Screen>
  );
}
