import type { LinkUse } from '@eme/client/features/invitations/index';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { askToConfirm } from '@/components/confirm';
import { DetailRow, SwitchRow } from '@/components/OptionRow';
import { Gutter } from '@/components/Paragraph';
import { Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Sheet } from '@/components/Sheet';
import { runAction } from '@/components/toasts';
import { useRouteParams } from '@/core/navigation/routes';
import { useSession, useTableRow } from '@/core/session';
import { PersonRow, useNameOf } from '@/features/people';
import { LinkCard } from '../components/LinkCard';
import { useInvitationTexts } from '../texts';
import { useJoinRequests } from '../use-join-requests';

/** The answer is given in a sheet, so that a double tap cannot reach the next person in the list. */
function AnswerSheet({ use, close }: { use: LinkUse; close: () => void }) {
  const t = useInvitationTexts();
  const { admissions } = useSession().invitations;
  const answer = (isWelcome: boolean) => runAction(() => admissions.answer(use, isWelcome), close);
  return (
    <Sheet title={t('letInTitle', { name: useNameOf(use.userId) })} onClose={close}>
      <Gutter row>
        <Button grow look="neutral" label={t('turnAway')} onPress={() => answer(false)} />
        <Button grow label={t('letIn')} onPress={() => answer(true)} />
      </Gutter>
    </Sheet>
  );
}

function OtherLink({ ownerId, withdraw }: { ownerId: string; withdraw: () => unknown }) {
  const t = useInvitationTexts();
  const button = <Button look="text" label={t('withdraw')} onPress={withdraw} />;
  return <DetailRow label={t('linkOf', { name: useNameOf(ownerId) })} trailing={button} />;
}

export function GroupLink() {
  const t = useInvitationTexts();
  const { invitations, chat, userId } = useSession();
  const { links } = invitations;
  const { chatId } = useRouteParams<'GroupLink'>();
  const requests = useJoinRequests(chatId);
  const [answering, setAnswering] = useState<LinkUse>();
  const named = useTableRow(chat.groups.store.table, chatId)?.revision.links ?? [];
  const own = links.groupLinkOf(chatId);
  const ownId = named.find(({ ownerId }) => ownerId === userId)?.id;
  const others = named.filter(({ ownerId }) => ownerId !== userId);

  async function withdraw(id: string) {
    if (
      await askToConfirm({ title: t('withdrawTitle'), message: t('withdrawHint'), action: t('withdraw'), danger: true })
    )
      await runAction(() => links.withdrawGroupLink(chatId, id));
  }

  return (
    <Screen header={<ScreenHeader title={t('groupLink')} />}>
      <ScrollColumn>
        {requests.length > 0 && (
          <CardSection title={t('waitingToJoin')}>
            {requests.map((use) => (
              <PersonRow key={use.userId} userId={use.userId} onPress={() => setAnswering(use)} />
            ))}
          </CardSection>
        )}
        <LinkCard url={links.groupUrl(chatId)} text={t(own?.asksFirst === false ? 'openLinkHint' : 'askingLinkHint')}>
          {own && ownId ? (
            <Button look="text" label={t('withdrawLink')} onPress={() => withdraw(ownId)} />
          ) : (
            <Button label={t('makeLink')} onPress={() => runAction(() => links.makeGroupLink(chatId))} />
          )}
        </LinkCard>
        {own && (
          <CardSection>
            <SwitchRow
              label={t('askFirst')}
              value={own.asksFirst}
              onChange={(on) => void runAction(() => links.setAsksFirst(chatId, on))}
            />
          </CardSection>
        )}
        {others.length > 0 && (
          <CardSection title={t('otherLinks')}>
            {others.map(({ id, ownerId }) => (
              <OtherLink key={id} ownerId={ownerId} withdraw={() => withdraw(id)} />
            ))}
          </CardSection>
        )}
      </ScrollColumn>
      {answering && <AnswerSheet use={answering} close={() => setAnswering(undefined)} />}
    </Screen>
  );
}
