import type { Link } from '@eme/protocol/features/invitations/link';
import type { Person } from '@eme/protocol/features/people/profile';
import LinkIcon from 'lucide-react-native/icons/link-2-off';
import { useCallback, useEffect, useRef } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PORTRAIT_SIZE } from '@/components/Portrait';
import { Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Spinner } from '@/components/Spinner';
import { runAction } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { useLoaded } from '@/components/use-loaded';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useErrorTexts } from '@/core/i18n/error-texts';
import { useRouteParams } from '@/core/navigation/routes';
import { useSession, useTableRow } from '@/core/session';
import { openChat } from '@/features/chat';
import { PersonAvatar } from '@/features/people';
import { LinkIntro } from '../components/LinkIntro';
import { useInvitationTexts } from '../texts';

function Offer({ link, maker, isAgreed }: { link: Link; maker: Person; isAgreed: boolean }) {
  const t = useInvitationTexts();
  const { invitations, chat, userId } = useSession();
  const { joining } = invitations;
  const groupId = link.kind === 'group' ? link.groupId : undefined;
  const pending = useTableRow(joining.pending, groupId);
  const isInGroup = useTableRow(chat.chats.table, groupId)?.memberIds.includes(userId) === true;
  const isOwn = maker.id === userId;
  const name = maker.displayName;
  const follow = useCallback(
    () => runAction(() => joining.follow(link), link.kind === 'group' ? undefined : openChat),
    [joining, link],
  );

  const hasFollowed = useRef(false);
  useEffect(() => {
    if (isAgreed && !isOwn && !hasFollowed.current) void follow();
    hasFollowed.current = true;
  }, [isAgreed, isOwn, follow]);
  useEffect(() => {
    if (groupId && isInGroup) openChat(groupId);
  }, [groupId, isInGroup]);

  return (
    <ScrollColumn form>
      <LinkIntro link={link} name={name}>
        <PersonAvatar person={maker} size={PORTRAIT_SIZE} />
      </LinkIntro>
      {(isOwn || pending) && (
        <Txt role="status" color={pending?.isRefused ? 'error' : 'quiet'} centered>
          {t(isOwn ? 'ownLink' : pending?.isRefused ? 'refused_group' : 'pending_group', { name })}
        </Txt>
      )}
      {!isOwn && (!pending || pending.isRefused) && <Button large label={t(`follow_${link.kind}`)} onPress={follow} />}
    </ScrollColumn>
  );
}

export function Invitation() {
  const t = useInvitationTexts();
  const common = useCommonTexts();
  const errorText = useErrorTexts();
  const { joining } = useSession().invitations;
  const { link, isAgreed } = useRouteParams<'Invitation'>();
  const { value: maker, problem, reload } = useLoaded(useCallback(() => joining.makerOf(link), [joining, link]));
  const isUnknown = problem?.code === 'not_found';
  return (
    <Screen header={<ScreenHeader title={t('invitation')} />}>
      {maker && <Offer key={JSON.stringify(link)} link={link} maker={maker} isAgreed={isAgreed} />}
      {problem && (
        <EmptyState
          icon={LinkIcon}
          title={t('cannotOpen')}
          hint={isUnknown ? t('noSuchHandle', { handle: link.handle }) : errorText(problem.code)}
        >
          {!isUnknown && <Button label={common('retry')} onPress={reload} />}
        </EmptyState>
      )}
      {!maker && !problem && (
        <ScrollColumn>
          <Spinner />
        </ScrollColumn>
      )}
    </Screen>
  );
}
