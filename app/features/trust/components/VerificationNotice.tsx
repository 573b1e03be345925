import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { NoticeStrip } from '@/components/NoticeStrip';
import { OptionRow } from '@/components/OptionRow';
import { goTo } from '@/core/navigation/navigator';
import { useNameOf } from '@/features/people';
import { useTrustTexts } from '../texts';
import { useTrust } from '../use-trust';

export const VERIFICATION_ICONS = { unverified: Shield, verified: ShieldCheck, changed: ShieldAlert };

export const useVerificationOf = (userId: string) => useTrust(({ trust }) => trust.verification.statusOf(userId));

export function VerificationNotice({ userId }: { userId: string }) {
  const t = useTrustTexts();
  const name = useNameOf(userId);
  return (
    useVerificationOf(userId) === 'changed' && (
      <NoticeStrip
        icon={ShieldAlert}
        text={t('changedNotice', { name })}
        onPress={() => goTo('SafetyNumber', { userId })}
      />
    )
  );
}

export function SafetyNumberRow({ userId }: { userId: string }) {
  const t = useTrustTexts();
  const status = useVerificationOf(userId);
  return (
    <OptionRow
      icon={VERIFICATION_ICONS[status]}
      label={t('safetyNumber')}
      hint={t(status)}
      onPress={() => goTo('SafetyNumber', { userId })}
    />
  );
}
