import Ban from 'lucide-react-native/icons/ban';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { EmptyState } from '@/components/EmptyState';
import { NoticeStrip } from '@/components/NoticeStrip';
import { Screen, ScrollColumn } from '@/components/Screen';
import { HeaderBar } from '@/components/ScreenHeader';
import { Spinner } from '@/components/Spinner';
import { runAction } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { usePane } from '@/core/frame/panes';
import { TopBar } from '@/core/frame/TopBar';
import { goHome, goTo, useOpenKeys } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { Slot } from '@/core/Slot';
import { StepIntro } from '@/features/account';
import { useDeviceTexts } from '../device-texts';
import { useRecoveryTexts } from '../recovery-texts';
import { useSignInWords } from '../use-sign-in-words';
import { useTrust } from '../use-trust';
import { CompareCode } from './ApprovalCards';
import { SignInRows } from './SignInRows';
import { OwnWaits } from './OwnWaits';

function ThreeWaysOn({ isFinishing }: { isFinishing: boolean }) {
  const t = useDeviceTexts();
  const recoveryTexts = useRecoveryTexts();
  const { deviceId, userId, trust } = useSession();
  const { when } = useSignInWords();
  const approverIds = useTrust(({ approvals }) => [...approvals.exchanges.entries().keys()]);
  const hasApprover = useTrust(({ devices }) =>
    devices.all().some(({ id, kind }) => id !== deviceId && kind === 'listed'),
  );
  const hasList = useTrust(({ verification }) => verification.identityOf(userId) !== undefined);
  const hasPhrase = useTrust(({ recovery }) => recovery.hasPhrase);
  const asked = useTrust(({ startOver }) => startOver.wait);
  const last = useTrust(({ startOver }) => startOver.asked.get());
  const hint = isFinishing
    ? 'finishing'
    : hasApprover
      ? 'openOtherDevice'
      : hasList
        ? 'noOtherDevice'
        : 'updateOtherDevice';
  return (
    <>
      <StepIntro icon={MonitorSmartphone} heading={t('waitingTitle')} text={t('waitingHint')} />
      {asked && (
        <>
          <NoticeStrip
            icon={History}
            text={t(asked.kind === 'deletion' ? 'deletionDue' : 'startOverDue', { when: when(asked.dueAt) })}
          />
          <Button
            look="neutral"
            label={t('withdraw')}
            onPress={() => runAction(() => trust.startOver.withdraw(asked.id))}
          />
        </>
      )}
      {!asked && last?.isCancelled && (
        <NoticeStrip icon={Ban} text={t(last.kind === 'deletion' ? 'deletionCancelled' : 'startOverCancelled')} />
      )}
      <CardSection padded title={t('withOtherDevice')}>
        {approverIds.length === 0 && <Txt aria-live="polite">{t(hint)}</Txt>}
        {approverIds.map((id) => (
          <CompareCode key={id} approverId={id} />
        ))}
        {trust.approvals.hasStoppedAnswering && (
          <Button look="neutral" label={t('tryAgain')} onPress={() => runAction(() => trust.approvals.answerAgain())} />
        )}
      </CardSection>
      <CardSection padded title={t('withoutOtherDevice')}>
        <Txt>{t(hasPhrase ? 'phraseWay' : 'noPhraseWay')}</Txt>
        {hasPhrase && <Button look="outline" label={recoveryTexts('usePhrase')} onPress={() => goTo('UsePhrase')} />}
        {!asked && <Button look="text" label={recoveryTexts('startOver')} onPress={() => goTo('StartOver')} />}
      </CardSection>
    </>
  );
}

function RecoveryReview() {
  const t = useRecoveryTexts();
  const { recovery } = useSession().trust;
  return (
    <>
      <StepIntro icon={ShieldCheck} heading={t('restoredTitle')} text={t('restoredHint')} />
      <CardSection>
        <Slot name="BackupStatus" />
      </CardSection>
      <OwnWaits />
      <SignInRows />
      <Button large label={t('continue')} onPress={() => runAction(() => recovery.finishReview())} />
    </>
  );
}

/** In a wide window's list, while the step itself has the larger pane. */
function BesideTheStep() {
  const t = useDeviceTexts();
  const isStepCovered = useOpenKeys((keys) => keys.length > 1);
  return (
    <EmptyState icon={MessageCircle} title={t('noChatsYet')} hint={t('noChatsYetHint')}>
      {isStepCovered && <Button look="outline" label={t('showStep')} onPress={goHome} />}
    </EmptyState>
  );
}

/**
 * Stands in for the chats until this device is one of the account's own, in each pane of a wide window.
 * Mail and meetings stay open meanwhile.
 */
export function AdmissionGate({ title, children }: { title: string; children: ReactNode }) {
  const pane = usePane();
  const admission = useTrust((trust) => trust.admission());
  const isReviewing = useTrust(({ recovery }) => recovery.isReviewing.get());
  if (admission === 'approved' ? !isReviewing : admission === 'unknown' && pane === 'detail') return children;
  return (
    <Screen header={pane === 'detail' ? <HeaderBar /> : <TopBar title={title} />}>
      {pane === 'list' && admission !== 'unknown' ? (
        <BesideTheStep />
      ) : (
        <ScrollColumn>
          {admission === 'unknown' && <Spinner />}
          {admission === 'approved' && <RecoveryReview />}
          {(admission === 'waiting' || admission === 'finishing') && (
            <ThreeWaysOn isFinishing={admission === 'finishing'} />
          )}
        </ScrollColumn>
      )}
    </Screen>
  );
}
