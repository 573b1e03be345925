import type { Result } from '@eme/client/core/result';
import type { OpenedMail } from '@eme/client/features/mail/bodies';
import { draftAnswering, type Answer } from '@eme/client/features/mail/draft';
import { boxOf, type MailSummary } from '@eme/protocol/features/mail/model';
import i18next from 'i18next';
import { useCallback, useEffect, useState } from 'react';
import { askToConfirm } from '@/components/confirm';
import { runAction, showToast } from '@/components/toasts';
import { goBack, goTo } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { useMailTexts } from '../texts';
import { subjectOf } from '../wording';
import { useBoxes, useMyAddress, type Box } from './use-boxes';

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
  const { mailbox } = useSession().mail;
  const myAddress = useMyAddress();
  const { id, folder, categoryId } = summary;
  const boxes = useBoxes();

  function moveTo(box: Pick<Box, 'id' | 'name' | 'folder'>) {
    const undo = () => runAction(() => mailbox.move([id], { folder, categoryId }));
    return runAction(
      () => mailbox.move([id], box.folder ? { folder: box.folder } : { categoryId: box.id }),
      () => {
        goBack();
        showToast({ text: t('moved', { box: box.name }), actionLabel: t('undo'), onPress: undo });
      },
    );
  }

  async function erase() {
    const question = { title: t('eraseTitle'), message: t('eraseMessage'), action: t('delete'), danger: true };
    if (await askToConfirm(question)) await runAction(() => mailbox.erase([id]), goBack);
  }

  function answer(kind: Answer, body: OpenedMail) {
    const { from, fromName, to, receivedAt } = summary;
    const intro = t(kind === 'forward' ? 'forwarded' : 'wrote', {
      sender: fromName ? `${fromName} <${from}>` : from,
      date: new Date(receivedAt).toLocaleString(i18next.language, { dateStyle: 'medium', timeStyle: 'short' }),
      subject: subjectOf(summary),
      to: to.join(', '),
    });
    goTo('ComposeMail', {
      draftKey: `${kind}/${id}`,
      start: draftAnswering({ ...summary, ...body }, kind, myAddress, intro),
    });
  }

  const moveToFolder = (to: 'archive' | 'trash') => moveTo({ id: to, folder: to, name: t(to) });
  return {
    destinations: boxes.filter((box) => box.id !== boxOf(summary) && (box.id !== 'sent' || summary.outgoing)),
    moveTo,
    archive: () => moveToFolder('archive'),
    delete: () => (folder === 'trash' ? erase() : moveToFolder('trash')),
    answer,
  };
}
