import AtSign from 'lucide-react-native/icons/at-sign';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogIn from 'lucide-react-native/icons/log-in';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import UserX from 'lucide-react-native/icons/user-x';
import { CardSection } from '@/components/CardSection';
import { DetailRow, OptionRow, SwitchRow } from '@/components/OptionRow';
import { Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { runAction, showToast } from '@/components/toasts';
import { goTo } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { UnfinishedStep } from '../components/UnfinishedStep';
import { useAccountDetails } from '../hooks/use-account-details';
import { mailLanguage } from '../mail-language';
import { useCredentialTexts } from '../credential-texts';

export function AccountScreen() {
  const t = useCredentialTexts();
  const { account } = useSession();
  const { details, problem, reload } = useAccountDetails();
  if (!details) return <UnfinishedStep title={t('account')} problem={problem} retry={reload} />;

  const { email, reset, hasPassword, findableByEmail } = details;
  const sendLink = () =>
    runAction(
      () => account.askToVerify(mailLanguage()),
      () => showToast({ text: t('linkSent', { email }) }),
    );
  return (
    <Screen header={<ScreenHeader title={t('account')} />}>
      <ScrollColumn>
        <CardSection title={t('signInEmail')}>
          <DetailRow icon={reset === 'ready' ? MailCheck : MailWarning} label={email} hint={t(`reset-${reset}`)} />
          {reset === 'unverified' && <OptionRow icon={Send} label={t('verifyEmail')} onPress={sendLink} />}
          <OptionRow icon={AtSign} label={t('changeEmail')} onPress={() => goTo('ChangeEmail', { hasPassword })} />
          <SwitchRow
            icon={Search}
            label={t('findable')}
            value={findableByEmail}
            onChange={(on) => void runAction(() => account.setFindable(on))}
          />
        </CardSection>
        <CardSection>
          {hasPassword ? (
            <OptionRow icon={KeyRound} label={t('changePassword')} onPress={() => goTo('ChangePassword')} />
          ) : (
            <DetailRow icon={LogIn} label={t('noPassword')} hint={t('noPasswordHint')} />
          )}
        </CardSection>
        <CardSection>
          <OptionRow
            danger
            icon={UserX}
            label={t('deleteAccount')}
            onPress={() => goTo('DeleteAccount', { hasPassword })}
          />
        </CardSection>
      </ScrollColumn>
    </Screen>
  );
}
