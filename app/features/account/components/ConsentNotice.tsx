import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { NoticeStrip } from '@/components/NoticeStrip';
import { isPassing, showProblem } from '@/components/toasts';
import { useErrand } from '../arrival';
import { useConsentRequest } from '../hooks/use-consent-request';
import { useUpkeepTexts } from '../upkeep-texts';

/** Tells someone whom a sister app sent here why they are asked to sign in. */
export function ConsentNotice({ consentId }: { consentId: string }) {
  const t = useUpkeepTexts();
  const { value, problem } = useConsentRequest(consentId);
  useEffect(() => {
    if (!problem || isPassing(problem)) return;
    // With no request to answer, signing in is for the messenger itself again.
    useErrand.setState({ consentId: undefined });
    showProblem(problem);
  }, [problem]);
  return value && <NoticeStrip icon={Info} text={t('signInFor', { app: value.appName })} />;
}
