import { friendLinkKey } from '@eme/client/features/invitations/index';
import { Button } from '@/components/Button';
import { askToConfirm } from '@/components/confirm';
import { Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { runAction } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { useDates } from '@/core/i18n/use-dates';
import { useSession, useSetting } from '@/core/session';
import { usePeopleTexts } from '@/features/people';
import { LinkCard } from '../components/LinkCard';
import { useInvitationTexts } from '../texts';

export function InviteFriends() {
  const t = useInvitationTexts();
  const dates = useDates();
  const { links } = useSession().invitations;
  const link = useSetting(friendLinkKey);
  const url = links.friendUrl();

  async function withdraw() {
    if (
      await askToConfirm({ title: t('withdrawTitle'), message: t('withdrawHint'), action: t('withdraw'), danger: true })
    )
      await runAction(() => links.withdrawFriendLink());
  }

  return (
    <Screen header={<ScreenHeader title={usePeopleTexts()('inviteFriends')} />}>
      <ScrollColumn>
        <LinkCard url={url} text={t('friendLinkHint')}>
          {link && url ? (
            <>
              <Txt size="small" color="quiet" centered>
                {t('goodUntil', { time: dates.dateAndTime(link.expiresAt) })}
              </Txt>
              <Button look="text" label={t('withdrawLink')} onPress={withdraw} />
            </>
          ) : (
            <Button label={t('makeLink')} onPress={() => runAction(() => links.makeFriendLink())} />
          )}
        </LinkCard>
      </ScrollColumn>
    </Screen>
  );
}
