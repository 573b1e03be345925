import { EMPTY_DRAFT, headingOf, isBlank, type DraftAttachment, type MailDraft } from '@eme/client/features/mail/draft';
import type { Problem } from '@eme/protocol/core/errors';
import { useNavigation } from '@react-navigation/native';
import { getDocumentAsync } from 'expo-document-picker';
import { useRef, useState } from 'react';
import { useStore } from 'zustand';
import { askToConfirm } from '@/components/confirm';
import { runAction, showProblem, showToast } from '@/components/toasts';
import { files } from '@/core/platform/files';
import { useSession } from '@/core/session';
import { QUEUED_TOAST } from '../components/unsent-mail';
import { useWritingTexts } from '../writing-texts';

type Field = 'to' | 'cc' | 'subject';
const FIELDS: Field[] = ['to', 'cc', 'subject'];

export function useMailDraft(key: string, start: MailDraft = EMPTY_DRAFT) {
  const t = useWritingTexts();
  const navigation = useNavigation();
  const { mail, connectionStatus } = useSession();
  const { drafts } = mail;
  const saved = useStore(drafts.edited, () => drafts.get(key));
  const isAttaching = useStore(drafts.attaching, (attaching) => key in attaching);
  const [ownProblem, setProblem] = useState<Problem>();
  /** What the screen shows from Send until it has closed. */
  const [sent, setSent] = useState<MailDraft>();
  /** Nothing that comes after Send or Discard, such as a second tap, may start the draft again. */
  const hasEnded = useRef(false);
  const draft = sent ?? saved ?? start;
  const problem = ownProblem ?? saved?.problem;

  // Another screen may have opened meanwhile, and that one must stay.
  const close = () => navigation.isFocused() && navigation.goBack();

  function report(failure: Problem) {
    if (navigation.isFocused()) setProblem(failure);
    else showProblem(failure);
  }

  function edit(change: Partial<MailDraft>) {
    if (hasEnded.current) return;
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
    setProblem(undefined);
    const result = hasEnded.current ? undefined : await drafts.attach(key, start, read);
    if (result?.ok === false) report(result.problem);
    for (const { uri } of assets) files.discard(uri);
  }

  async function send() {
    if (hasEnded.current) return;
    const question = { title: t('blankTitle'), message: t('blankMessage'), action: t('send') };
    if (isBlank(draft) && !isAttaching && !(await askToConfirm(question))) return;
    hasEnded.current = true;
    setSent(draft);
    const result = await drafts.send(key, start);
    if (result.ok) {
      close();
      return showToast({
        id: QUEUED_TOAST,
        text: t(connectionStatus.getState() === 'online' ? 'sending' : 'sentWhenOnline'),
      });
    }
    hasEnded.current = false;
    setSent(undefined);
    report(result.problem);
  }

  async function discard() {
    const question = { title: t('discardTitle'), message: t('discardMessage'), action: t('discard'), danger: true };
    if (saved && !(await askToConfirm(question))) return;
    await runAction(
      () => drafts.discard(key),
      () => {
        hasEnded.current = true;
        close();
      },
    );
  }

  /** The schema names a bad address by its place in the list, as in "to.1". */
  function faultIn(field: Field): { reason?: string; error?: string } {
    const [path, reason] = Object.entries(problem?.fields ?? {}).find(([name]) => name.split('.')[0] === field) ?? [];
    const typed = field === 'subject' ? undefined : headingOf(draft)[field][Number(path?.split('.')[1])];
    return typed === undefined ? { reason } : { error: t('notAnAddress', { typed }) };
  }
  const isUnderField = FIELDS.map(faultIn).some(({ reason, error }) => reason ?? error);

  return {
    draft,
    activity: sent ? 'sending' : isAttaching ? 'attaching' : undefined,
    problem: isUnderField ? undefined : problem,
    faultIn,
    edit,
    // Not awaited by its button: a browser may never say that its picker was closed.
    attach: () => void attach(),
    detach: (attachment: DraftAttachment) => runAction(() => drafts.detach(key, start, attachment)),
    send,
    discard,
  };
}
