import { useStore } from 'zustand';
import { useSession, useTableRow } from '@/core/session';

/** Those who wait for the user's answer. Another device's answer, or withdrawing the link, takes them off. */
export function useJoinRequests(groupId: string) {
  const { invitations, settings, chat } = useSession();
  useStore(invitations.admissions.asked.rows);
  useStore(settings.values);
  useTableRow(chat.groups.store.table, groupId);
  return invitations.admissions.waitingIn(groupId);
}
