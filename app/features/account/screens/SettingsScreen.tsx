import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundCog from 'lucide-react-native/icons/user-round-cog';
import { useState } from 'react';
import { CardSection } from '@/components/CardSection';
import { ChoiceRow, OptionRow } from '@/components/OptionRow';
import { Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useFeatureParts } from '@/core/feature';
import { goTo } from '@/core/navigation/navigator';
import { useRouteParams } from '@/core/navigation/routes';
import { usePreferences } from '@/core/preferences';
import { SignOutSheet } from '../components/SignOutSheet';
import { useAccountTexts } from '../texts';
import { useCredentialTexts } from '../credential-texts';

const CHOICES = { theme: ['system', 'light', 'dark'], language: ['system', 'en', 'nb'] } as const;

function PreferenceCard({ name }: { name: keyof typeof CHOICES }) {
  const t = useAccountTexts();
  const current = usePreferences((preferences) => preferences[name]);
  return (
    <CardSection title={t(name)} role="radiogroup">
      {CHOICES[name].map((choice) => (
        <ChoiceRow
          key={choice}
          label={t(choice)}
          chosen={choice === current}
          onPress={() => void usePreferences.setState({ [name]: choice })}
        />
      ))}
    </CardSection>
  );
}

export function SettingsScreen() {
  const t = useAccountTexts();
  const credentialText = useCredentialTexts();
  const sections = useFeatureParts('SettingsSection');
  const [isSigningOut, setSigningOut] = useState(useRouteParams<'Settings'>().signOut);
  return (
    <Screen header={<ScreenHeader title={t('settings')} />}>
      <ScrollColumn>
        <CardSection>
          <OptionRow
            icon={UserRoundCog}
            label={credentialText('account')}
            hint={credentialText('accountHint')}
            onPress={() => goTo('Account')}
          />
        </CardSection>
        {sections.map((Section, index) => (
          <Section key={index} />
        ))}
        <PreferenceCard name="theme" />
        <PreferenceCard name="language" />
        <CardSection>
          <OptionRow danger icon={LogOut} label={t('signOut')} onPress={() => setSigningOut(true)} />
        </CardSection>
      </ScrollColumn>
      {isSigningOut && <SignOutSheet onClose={() => setSigningOut(false)} />}
    </Screen>
  );
}
