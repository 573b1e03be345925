import { isMemberOf, type Chat, type GroupChange } from '@eme/client/features/chat/index';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { CardSection } from '@/components/CardSection';
import { askToConfirm } from '@/components/confirm';
import { OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';
import { runAction } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { goTo } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { PersonRow, useNameOf, usePeopleTexts } from '@/features/people';
import { useGroupTexts } from '../group-texts';
import { useStartedOver } from '../hooks/use-group';
import { useChatTexts } from '../texts';

function MemberSheet({ chat, userId, close }: { chat: Chat; userId: string; close: () => void }) {
  const t = useGroupTexts();
  const common = useCommonTexts();
  const peopleTexts = usePeopleTexts();
  const session = useSession();
  const name = useNameOf(userId);
  const isAdmin = chat.adminIds.includes(userId);
  const isOther = userId !== session.userId;
  const change = (asked: GroupChange) => runAction(() => session.chat.groups.change(chat.id, asked), close);
  const letBackIn = () => runAction(() => session.chat.groups.letBackIn(chat.id, userId), close);

  async function remove() {
    close();
    const question = {
      title: t('removeTitle', { name }),
      message: t('removeHint'),
      action: common('remove'),
      danger: true,
    };
    if (await askToConfirm(question)) await change({ type: 'remove', userId });
  }
  function viewProfile() {
    close();
    goTo('Person', { userId });
  }

  return (
    <Sheet title={name} onClose={close}>
      {isOther && <OptionRow icon={User} label={peopleTexts('viewProfile')} onPress={viewProfile} />}
      {!isMemberOf(chat, userId) && <OptionRow icon={UserPlus} label={t('letBackIn')} onPress={letBackIn} />}
      {isMemberOf(chat, userId) && (
        <OptionRow
          icon={ShieldCheck}
          label={t(isAdmin ? 'dismissAdmin' : 'makeAdmin')}
          onPress={() => change({ type: 'role', userId, isAdmin: !isAdmin })}
        />
      )}
      {isOther && <OptionRow danger icon={UserMinus} label={t('removeMember')} onPress={remove} />}
    </Sheet>
  );
}

export function MemberList({ chat, canManage }: { chat: Chat; canManage: boolean }) {
  const t = useGroupTexts();
  const chatTexts = useChatTexts();
  const { userId: ownId } = useSession();
  const [managedId, setManagedId] = useState<string>();
  const open = (userId: string) =>
    canManage ? setManagedId(userId) : userId === ownId ? goTo('Profile') : goTo('Person', { userId });
  const startedOver = useStartedOver(chat.id);
  const mark = (text: string) => (
    <Txt size="caption" weight="semibold" color="goldText">
      {text}
    </Txt>
  );
  return (
    <CardSection title={chatTexts('members', { count: chat.memberIds.length })}>
      {canManage && (
        <OptionRow icon={UserPlus} label={t('addMembers')} onPress={() => goTo('AddMembers', { chatId: chat.id })} />
      )}
      {chat.memberIds.map((userId) => (
        <PersonRow
          key={userId}
          userId={userId}
          trailing={chat.adminIds.includes(userId) && mark(t('admin'))}
          onPress={() => open(userId)}
        />
      ))}
      {startedOver.userIds.map((userId) => (
        <PersonRow key={userId} userId={userId} trailing={mark(t('startedOver'))} onPress={() => open(userId)} />
      ))}
      {managedId && <MemberSheet chat={chat} userId={managedId} close={() => setManagedId(undefined)} />}
    </CardSection>
  );
}
