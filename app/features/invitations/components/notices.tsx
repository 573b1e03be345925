import type { Chat } from '@eme/client/features/chat/index';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Link from 'lucide-react-native/icons/link';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { askToConfirm } from '@/components/confirm';
import { NoticeStrip } from '@/components/NoticeStrip';
import { OptionRow } from '@/components/OptionRow';
import { runAction } from '@/components/toasts';
import { goTo } from '@/core/navigation/navigator';
import { useSession, useTableRow } from '@/core/session';
import { titleOf } from '@/features/chat';
import { useNameOf } from '@/features/people';
import { useInvitationTexts } from '../texts';
import { useJoinRequests } from '../use-join-requests';

/** A link that the user has followed, while its maker's device has not let them in. */
function PendingStrip({ chatId }: { chatId: string }) {
  const t = useInvitationTexts();
  const { joining } = useSession().invitations;
  const use = useTableRow(joining.pending, chatId);
  const name = useNameOf(use?.inviterId ?? '');
  if (!use) return null;
  const text = t(`${use.isRefused ? 'refused' : 'pending'}_${use.group ? 'group' : 'friend'}`, { name });
  async function dismiss() {
    if (await askToConfirm({ title: t('hideTitle'), message: text, action: t('hide') }))
      await runAction(() => joining.dismiss(chatId));
  }
  return <NoticeStrip icon={use.isRefused ? CircleAlert : Hourglass} text={text} onPress={() => void dismiss()} />;
}

function JoinRequestStrip({ chatId }: { chatId: string }) {
  const t = useInvitationTexts();
  const session = useSession();
  const chat = useTableRow(session.chat.chats.table, chatId);
  const count = useJoinRequests(chatId).length;
  if (!chat || count === 0) return null;
  const text = t('wantToJoin', { count, title: titleOf(session, chat) });
  return <NoticeStrip icon={UserPlus} text={text} onPress={() => goTo('GroupLink', { chatId })} />;
}

export function ChatListNotices() {
  const { joining, admissions } = useSession().invitations;
  const pending = [...useStore(joining.pending.rows)].filter(([, { group }]) => group);
  const groupIds = new Set([...useStore(admissions.asked.rows).values()].map(({ scope }) => scope));
  return (
    <>
      {pending.map(([chatId]) => (
        <PendingStrip key={chatId} chatId={chatId} />
      ))}
      {[...groupIds].map((chatId) => (
        <JoinRequestStrip key={chatId} chatId={chatId} />
      ))}
    </>
  );
}

/** Someone who has followed a friend link is told of that, and not of a request. */
export function RequestNotice({ chatId, children }: { chatId: string; children: ReactNode }) {
  return useTableRow(useSession().invitations.joining.pending, chatId) ? null : children;
}

export function ChatNotice({ chatId, peerId }: { chatId: string; peerId?: string }) {
  return peerId ? <PendingStrip chatId={chatId} /> : <JoinRequestStrip chatId={chatId} />;
}

export function GroupLinkRow({ chat }: { chat: Chat }) {
  const t = useInvitationTexts();
  const { userId } = useSession();
  if (!chat.adminIds.includes(userId)) return null;
  return <OptionRow icon={Link} label={t('groupLink')} onPress={() => goTo('GroupLink', { chatId: chat.id })} />;
}
