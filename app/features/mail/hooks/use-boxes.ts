import { listOf } from '@eme/client/features/mail/mailbox';
import type { Problem } from '@eme/protocol/core/errors';
import { INBOX_FOLDERS, type Folder } from '@eme/protocol/features/mail/model';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useSession, useStoredValue, useTableRow } from '@/core/session';
import { useMailTexts } from '../texts';

export interface Box {
  /** A folder, a category's id, or `DRAFTS`. */
  id: string;
  name: string;
  unread: number;
  folder?: Folder;
}

export const DRAFTS = 'drafts';

export const useOverview = () => useStoredValue(useSession().mail.mailbox.overview);

export function useMyAddress() {
  const { people, userId } = useSession();
  return useTableRow(people.profiles, userId)?.mailAddress ?? '';
}

/** Other is left out, since it is where mail goes that need not be noticed. */
export function useUnreadMailCount() {
  const { other, ...counted } = useOverview().unread;
  return Object.values(counted).reduce((sum, count) => sum + count, 0);
}

/** Every folder and category, in the order of the tabs. */
export function useBoxes(): Box[] {
  const t = useMailTexts();
  const { items, unread } = useOverview();
  const ofFolder = (folder: Folder) => ({ id: folder, folder, name: t(folder), unread: unread[folder] ?? 0 });
  return [
    ...INBOX_FOLDERS.map(ofFolder),
    ...items.map(({ id, name }) => ({ id, name, unread: unread[id] ?? 0 })),
    ...(['sent', 'archive', 'trash'] as const).map(ofFolder),
  ];
}

/** What the device holds of a box. Its first page is fetched when it is missing, and again on reconnecting. */
export function useBoxMail(box: string) {
  const { mail, syncPhase } = useSession();
  const { mailbox } = mail;
  const rows = useStore(mailbox.mails.rows);
  const cursor = useTableRow(mailbox.cursors, box);
  const isSynced = useStore(syncPhase) === 'synced';
  const mails = useMemo(() => listOf(rows.values(), box, cursor), [rows, box, cursor]);
  const [problem, setProblem] = useState<Problem>();
  const isLoading = useRef(false);

  const loadMore = useCallback(async () => {
    if (isLoading.current) return;
    isLoading.current = true;
    const result = await mailbox.loadMore(box);
    isLoading.current = false;
    setProblem(result.ok ? undefined : result.problem);
  }, [mailbox, box]);

  const needsPage = cursor === undefined || (cursor !== null && mails.length === 0);
  useEffect(() => {
    if (needsPage) void loadMore();
  }, [needsPage, cursor, isSynced, loadMore]);

  return { mails, isComplete: cursor === null, problem, loadMore };
}
