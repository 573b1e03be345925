import type { Group } from '@eme/client/features/chat/index';
import { unique } from '@eme/protocol/core/collections';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { NoticeStrip } from '@/components/NoticeStrip';
import { Gutter, Paragraph } from '@/components/Paragraph';
import { Sheet } from '@/components/Sheet';
import { runAction } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { goTo } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { PersonRow } from '@/features/people';
import { useGroupTexts } from '../group-texts';
import { useChat } from '../hooks/use-chats';
import { useGroup, useWaitingCount } from '../hooks/use-group';

const doubtedIn = (group: Group) => unique([...group.unconfirmedIds, ...group.unconfirmedAdminIds]);

/** It shows the group as it was when the sheet opened, and that is what the user confirms. */
function ReviewSheet({ shown, close }: { shown: Group; close: () => void }) {
  const t = useGroupTexts();
  const { chat, userId } = useSession();
  const { groupId } = shown.revision;
  const userIds = doubtedIn(shown);
  const isAdmin = useChat(groupId)?.adminIds.includes(userId);
  const openProfile = (id: string) => {
    close();
    goTo('Person', { userId: id });
  };
  return (
    <Sheet title={t('reviewTitle')} onClose={close}>
      {userIds.length > 0 && <Paragraph text={t('unconfirmedHint')} />}
      {userIds.map((id) => (
        <PersonRow
          key={id}
          userId={id}
          onPress={() => openProfile(id)}
          trailing={
            <Txt size="caption" color="quiet">
              {t(shown.unconfirmedAdminIds.includes(id) ? 'asAdmin' : 'asMember')}
            </Txt>
          }
        />
      ))}
      {shown.withheldHash !== undefined && <Paragraph text={t('withheldHint')} />}
      <Gutter>
        {isAdmin && userIds.length > 0 && (
          <Button
            label={t('dropUnconfirmed')}
            onPress={() => runAction(() => chat.groups.change(groupId, { type: 'drop-unconfirmed' }), close)}
          />
        )}
        <Button
          look="outline"
          label={t(userIds.length > 0 ? 'confirmMembers' : 'sendAnyway')}
          onPress={() => runAction(() => chat.groups.confirm(groupId, shown)).then(close)}
        />
      </Gutter>
    </Sheet>
  );
}

/** Above a group's messages: who does not get them, and why. */
export function GroupNotices({ chatId }: { chatId: string }) {
  const t = useGroupTexts();
  const group = useGroup(chatId);
  const waitingCount = useWaitingCount(chatId);
  const [reviewed, setReviewed] = useState<Group>();
  const hasDoubt = group !== undefined && doubtedIn(group).length > 0;
  return (
    <>
      {(hasDoubt || group?.withheldHash !== undefined) && (
        <NoticeStrip
          icon={ShieldAlert}
          text={t(hasDoubt ? 'unconfirmed' : 'withheld')}
          onPress={() => setReviewed(group)}
        />
      )}
      {waitingCount > 0 && <NoticeStrip icon={Hourglass} text={t('waitingForUpdate', { count: waitingCount })} />}
      {reviewed && <ReviewSheet shown={reviewed} close={() => setReviewed(undefined)} />}
    </>
  );
}
