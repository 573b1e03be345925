import { useState } from 'react';
import { Button } from '@/components/Button';
import { askToConfirm } from '@/components/confirm';
import { Gutter, Paragraph } from '@/components/Paragraph';
import { BottomInset, Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextField } from '@/components/TextField';
import { showProblem } from '@/components/toasts';
import { useLoaded } from '@/components/use-loaded';
import { goHome } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { PeopleChecklist } from '@/features/people';
import { useRecoveryTexts } from '../recovery-texts';
import { useTrust } from '../use-trust';

export function StartOver() {
  const t = useRecoveryTexts();
  const { trust, account } = useSession();
  const [claimedIds] = useState(() => trust.startOver.claimedFriendIds());
  const [keptIds, setKeptIds] = useState(claimedIds);
  const [password, setPassword] = useState('');
  const [reason, setReason] = useState<string>();
  const hasPassword = useLoaded(account.details).value?.hasPassword ?? true;
  const hint = useTrust(({ recovery }) => (recovery.hasPhrase ? 'startOverWaitsHint' : 'startOverHint'));

  async function startOver() {
    if (hasPassword && !password) return setReason('required');
    if (
      !(await askToConfirm({
        title: t('startOverTitle'),
        message: t('startOverWarning'),
        action: t('startOver'),
        danger: true,
      }))
    )
      return;
    const result = await trust.startOver.begin(hasPassword ? password : undefined, keptIds);
    if (result.ok) return goHome();
    setReason(result.problem.fields?.password);
    if (!result.problem.fields?.password) showProblem(result.problem);
  }

  return (
    <Screen header={<ScreenHeader title={t('startOver')} />}>
      <Paragraph text={t(hint)} />
      {claimedIds.length > 0 && <Paragraph text={t('confirmFriends')} />}
      <PeopleChecklist userIds={claimedIds} checkedIds={keptIds} onChange={setKeptIds} />
      <Gutter>
        {hasPassword && (
          <TextField
            secureTextEntry
            autoComplete="current-password"
            label={t('password')}
            value={password}
            reason={reason}
            onChangeText={setPassword}
          />
        )}
        <Button large look="red" label={t('startOver')} onPress={startOver} />
      </Gutter>
      <BottomInset />
    </Screen>
  );
}
