import { attempt, type Result } from '@eme/client/core/result';
import { EMPTY_DRAFT, type DraftAttachment, type MailDraft } from '@eme/client/features/mail/draft';
import type { Problem } from '@eme/protocol/core/errors';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { useStore } from 'zustand';
import { askToConfirm } from '@/components/confirm';
import { runAction, showProblem, showToast } from '@/components/toasts';
import { goBack } from '@/core/navigation/navigator';
import { files } from '@/core/platform/files';
import { useSession } from '@/core/session';
import { useMailTexts } from '../texts';

export function useMailDraft(key: string, start: MailDraft = EMPTY_DRAFT) {
  const t = useMailTexts();
  const { drafts } = useSession().mail;
  const saved = useStore(drafts.edited, () => drafts.get(key));
  const [problem, setProblem] = useState<Problem>();
  const [activity, setActivity] = useState<'attaching' | 'sending'>();

  async function run(doing: typeof activity, action: () => Promise<Result>) {
    setProblem(undefined);
    setActivity(doing);
    const result = await action();
    setActivity(undefined);
    if (!result.ok) setProblem(result.problem);
    return result.ok;
  }

  function edit(change: Partial<MailDraft>) {
    setProblem(undefined);
    void drafts.edit(key, start, change).then((result) => result.ok || showProblem(result.problem));
  }

  async function attach() {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    if (!assets) return;
    const read = () =>
      Promise.all(
        assets.map(async ({ name, mimeType = '', uri }) => ({
          filename: name,
          mime: mimeType,
          content: await files.sourceOf(uri),
        })),
      );
    await run('attaching', async () => {
      const chosen = await attempt(read);
      return chosen.ok ? drafts.attach(key, start, chosen.value) : chosen;
    });
    for (const { uri } of assets) files.discard(uri);
  }

  async function send() {
    if (!(await run('sending', () => drafts.send(key, start)))) return;
    goBack();
    showToast({ text: t('wasSent') });
  }

  async function discard() {
    const question = { title: t('discardTitle'), message: t('discardMessage'), action: t('discard'), danger: true };
    if (!saved || (await askToConfirm(question))) await runAction(() => drafts.discard(key), goBack);
  }

  /** The schema names a bad address by its place in the list, as in "to.1". */
  const reasonFor = (field: 'to' | 'cc' | 'subject') =>
    Object.entries(problem?.fields ?? {}).find(([name]) => name.split('.')[0] === field)?.[1];
  const isUnderField = (['to', 'cc', 'subject'] as const).some(reasonFor);

  return {
    draft: saved ?? start,
    activity,
    problem: isUnderField ? undefined : problem,
    reasonFor,
    edit,
    // Not awaited by its button: a browser may never say that its picker was closed.
    attach: () => void attach(),
    detach: (attachment: DraftAttachment) => runAction(() => drafts.detach(key, start, attachment)),
    send,
    discard,
  };
}
