import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { NoticeStrip } from '@/components/NoticeStrip';
import { isPassing, showProblem } from '@/components/toasts';
import { useSignInPurpose } from '../opening-link';
import { useConsentRequest } from '../hooks/use-consent-request';
import { useCredentialTexts } from '../credential-texts';

/** Tells someone whom a sister app sent here why they are asked to sign in. */
export function ConsentNotice({ consentId }: { consentId: string }) {
  const t = useCredentialTexts();
  const { value, problem } = useConsentRequest(consentId);
  useEffect(() => {
    if (!problem || isPassing(problem)) return;
    // With no request to answer, signing in is for the messenger itself again.
    useSignInPurpose.setState({ consentId: undefined });
    showProblem(problem);
  }, [problem]);
  useEffect(() => useSignInPurpose.setState({ limitsAge: value?.limitsAge }), [value]);
  return value && <NoticeStrip icon={Info} text={t('signInFor', { app: value.appName })} />;
}
