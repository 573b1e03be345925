import { useState } from 'react';
import { Button } from '@/components/Button';
import { askToConfirm } from '@/components/confirm';
import { Gutter, Paragraph } from '@/components/Paragraph';
import { BottomInset, Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { runAction } from '@/components/toasts';
import { goHome } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { PeopleChecklist } from '@/features/people';
import { useTrustTexts } from '../texts';

export function StartOver() {
  const t = useTrustTexts();
  const { devices } = useSession().trust;
  const [claimedIds] = useState(() => devices.claimedFriendIds());
  const [keptIds, setKeptIds] = useState(claimedIds);

  async function startOver() {
    const question = { title: t('startOver'), message: t('startOverHint'), action: t('startOver'), danger: true };
    if (devices.otherIds().length === 0 || (await askToConfirm(question)))
      await runAction(() => devices.startOver(keptIds), goHome);
  }

  return (
    <Screen header={<ScreenHeader title={t('startOver')} />}>
      <Paragraph text={t('startOverHint')} />
      {claimedIds.length > 0 && <Paragraph text={t('confirmFriends')} />}
      <PeopleChecklist userIds={claimedIds} checkedIds={keptIds} onChange={setKeptIds} />
      <Gutter>
        <Button large label={t('startOver')} onPress={startOver} />
      </Gutter>
      <BottomInset />
    </Screen>
  );
}
