import MailWarning from 'lucide-react-native/icons/mail-warning';
import { NoticeStrip } from '@/components/NoticeStrip';
import { goTo } from '@/core/navigation/navigator';
import { useCredentialTexts } from '../credential-texts';
import { useAccountDetails } from '../hooks/use-account-details';

/** Shown until a forgotten password can be reset, on a server that sends mail. */
export function EmailNotice() {
  const t = useCredentialTexts();
  const reset = useAccountDetails().details?.reset;
  if (reset !== 'unverified' && reset !== 'local') return null;
  return <NoticeStrip icon={MailWarning} text={t('verifyNotice')} onPress={() => goTo('Account')} />;
}
