import type { Result } from '@eme/client/core/result';
import type { OpenedMail } from '@eme/client/features/mail/bodies';
import { draftAnswering, type Answer } from '@eme/client/features/mail/draft';
import { type MailSummary } from '@eme/protocol/features/mail/model';
import i18next from 'i18next';
import { useCallback, useEffect, useState } from 'react';
import { goTo } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { useMailTexts } from '../texts';
import { subjectOf } from '../wording';
import { useMyAddress } from './use-boxes';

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

export function useMailActions(summary: MailSummary) {
  const t = useMailTexts();
  const myAddress = useMyAddress();
  const { id } = summary;

  function answer(kind: Answer, body: OpenedMail) {
    const { from, fromName, to, receivedAt, sentAt } = summary;
    const intro = t(kind === 'forward' ? 'forwarded' : 'wrote', {
      sender: fromName ? `${fromName} <${from}>` : from,
      date: new Date(sentAt ?? receivedAt).toLocaleString(i18next.language, {
        dateStyle: 'medium',
        timeStyle: 'short',
      }),
      subject: subjectOf(summary),
      to: to.join(', '),
    });
    goTo('ComposeMail', {
      draftKey: `${kind}/${id}`,
      start: draftAnswering({ ...summary, ...body }, kind, myAddress, intro),
    });
  }

  return { answer };
}
