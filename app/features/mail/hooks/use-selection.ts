import { boxOf } from '@eme/protocol/features/mail/model';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/core/session';

/** The mails that are ticked in a box. `ids` is missing while the user is not selecting. */
export function useSelection(box: string) {
  const rows = useStore(useSession().mail.mailbox.mails.rows);
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const toggle = useCallback(
    (id: string) =>
      setIds((before) => {
        const after = new Set(before);
        if (!after.delete(id)) after.add(id);
        return after;
      }),
    [],
  );
  return {
    ids,
    // Another device may have moved one away.
    mails: [...(ids ?? [])].flatMap((id) => rows.get(id) ?? []).filter((mail) => boxOf(mail) === box),
    toggle,
    begin: () => setIds(new Set()),
    end: useCallback(() => setIds(undefined), []),
  };
}

export type Selection = ReturnType<typeof useSelection>;
