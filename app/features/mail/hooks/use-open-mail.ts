import type { Result } from '@eme/client/core/result';
import type { OpenedMail } from '@eme/client/features/mail/bodies';
import { useCallback, useEffect, useState } from 'react';
import { useSession } from '@/core/session';

/** Loads a mail's body, and marks the mail as read once that can be shown. */
export function useMailBody(id: string) {
  const { mail, lifetime } = useSession();
  const [result, setResult] = useState<Result<OpenedMail>>();
  const load = useCallback(async () => {
    const opened = await mail.bodies.open(id);
    setResult(opened);
    if (opened.ok) lifetime.background(mail.mailbox.markRead([id]));
  }, [mail, lifetime, id]);
  useEffect(() => void load(), [load]);
  return {
    body: result?.ok ? result.value : undefined,
    problem: result?.ok === false ? result.problem : undefined,
    retry: load,
  };
}
