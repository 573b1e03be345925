import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { askToConfirm } from '@/components/confirm';
import { NoticeStrip } from '@/components/NoticeStrip';
import { OptionRow } from '@/components/OptionRow';
import { runAction } from '@/components/toasts';
import { goTo } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { useNameOf } from '@/features/people';
import { useTrustTexts } from '../texts';
import { useTrust } from '../use-trust';

export const VERIFICATION_ICONS = { unverified: Shield, verified: ShieldCheck, changed: ShieldAlert };

export const useVerificationOf = (userId: string) => useTrust(({ verification }) => verification.statusOf(userId));

export function ChangedStrip({ userId }: { userId: string }) {
  const text = useTrustTexts()('changedNotice', { name: useNameOf(userId) });
  return <NoticeStrip icon={ShieldAlert} text={text} onPress={() => goTo('SafetyNumber', { userId })} />;
}

/** In a direct chat. It asks once, when a message is first held back for the other person's new safety number. */
export function VerificationNotice({ userId, chatId }: { userId: string; chatId: string }) {
  const t = useTrustTexts();
  const { outbox, trust } = useSession();
  const name = useNameOf(userId);
  const hasChanged = useVerificationOf(userId) === 'changed';
  const isHeld = useStore(outbox.items.rows, () => outbox.queued(chatId)[0]?.reason === 'identity_changed');

  const ask = useEffectEvent(async () => {
    const identity = trust.verification.identityOf(userId);
    const question = {
      title: t('changed'),
      message: t('changedHint', { name }),
      action: t('sendAnyway'),
      refusal: t('notNow'),
    };
    if (identity && (await askToConfirm(question))) await runAction(() => trust.verification.accept(userId, identity));
  });
  useEffect(() => void (hasChanged && isHeld && ask()), [hasChanged, isHeld]);

  return hasChanged && <ChangedStrip userId={userId} />;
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
