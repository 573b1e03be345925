import type { OutgoingMail } from '@eme/client/features/mail/sending';
import type { Problem } from '@eme/protocol/core/errors';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { Avatar } from '@/components/Avatar';
import { askToConfirm } from '@/components/confirm';
import { ListRow } from '@/components/ListRow';
import { NoticeStrip } from '@/components/NoticeStrip';
import { hideToast, runAction, showToast } from '@/components/toasts';
import { useErrorTexts } from '@/core/i18n/error-texts';
import { useSession } from '@/core/session';
import { DRAFTS, type Box } from '../hooks/use-boxes';
import { openDraft } from '../open-compose';
import { MOVED_TOAST } from '../hooks/use-filing';
import { useMailTexts } from '../texts';
import { subjectOf } from '../wording';
import { useWritingTexts } from '../writing-texts';

export const OUTBOX = 'outbox';

/** It says that a mail will be sent. */
export const QUEUED_TOAST = 'mail-queued';

/** The refusals whose `detail` is the address at fault. */
const ABOUT_AN_ADDRESS: Problem['code'][] = ['no_relay', 'no_such_mailbox', 'mailbox_full'];

export function useRefusalText() {
  const [t, errorText] = [useWritingTexts(), useErrorTexts()];
  return ({ code, detail }: Problem) => {
    if (code === 'not_found') return t('originalGone');
    return ABOUT_AN_ADDRESS.includes(code) ? `${detail}: ${errorText(code)}` : errorText(code);
  };
}

const useDrafts = () => useStore(useSession().mail.drafts.table.rows);

function useOutgoing() {
  const { mail, outbox } = useSession();
  return useStore(
    outbox.items.rows,
    useShallow(() => mail.sending.unsent()),
  );
}

/** Drafts and Outbox are tabs only while they hold something. */
export function useUnsentBoxes(): Box[] {
  const boxes = [
    { id: DRAFTS, name: useMailTexts()('drafts'), size: useDrafts().size },
    { id: OUTBOX, name: useWritingTexts()('outbox'), size: useOutgoing().length },
  ];
  return boxes.filter(({ size }) => size > 0).map(({ id, name }) => ({ id, name, unread: 0 }));
}

export function DraftList() {
  const [t, mailText, refusalText] = [useWritingTexts(), useMailTexts(), useRefusalText()];
  return (
    <ScrollView>
      {[...useDrafts()].map(([key, { problem, ...draft }]) => (
        <ListRow
          key={key}
          avatar={<Avatar name="" size={44} icon={problem ? CircleAlert : PenLine} />}
          title={subjectOf(draft)}
          subtitle={
            problem
              ? t('notSentLine', { reason: refusalText(problem) })
              : draft.to
                ? mailText('toLine', { names: draft.to })
                : undefined
          }
          onPress={() => openDraft(key)}
        />
      ))}
    </ScrollView>
  );
}

export function OutboxList() {
  const [t, errorText] = [useWritingTexts(), useErrorTexts()];
  const { mail, connectionStatus } = useSession();
  const isOnline = useStore(connectionStatus) === 'online';

  async function takeBack({ id, payload }: Pick<OutgoingMail, 'id' | 'payload'>) {
    const tooLate = () => showToast({ text: t('tooLateToTakeBack') });
    if (payload.mayHaveArrived) return tooLate();
    const question = { title: t('takeBackTitle'), message: t('takeBackMessage'), action: t('takeBack') };
    if (!(await askToConfirm({ ...question, refusal: t('leaveInOutbox') }))) return;
    await runAction(
      () => mail.sending.takeBack(id),
      (isDraft) => {
        hideToast(QUEUED_TOAST);
        if (isDraft) openDraft(id);
        else tooLate();
      },
    );
  }
  return (
    <ScrollView>
      {useOutgoing().map(({ id, payload, reason }) => (
        <ListRow
          key={id}
          avatar={<Avatar name="" size={44} icon={Clock} />}
          title={subjectOf(payload)}
          subtitle={!isOnline ? t('sentWhenOnline') : reason ? errorText(reason) : t('sending')}
          onPress={() => void takeBack({ id, payload })}
        />
      ))}
    </ScrollView>
  );
}

/** A refusal can come long after the mail was written, so it shows until its draft is changed or discarded. */
export function NotSentStrip() {
  const t = useWritingTexts();
  const [key] = [...useDrafts()].find(([, { problem }]) => problem) ?? [];
  return key !== undefined && <NoticeStrip icon={CircleAlert} text={t('notSent')} onPress={() => openDraft(key)} />;
}

/** The lists show a move or an erasure at once, so this says that the server does not have it yet. */
export function FilingWaitsStrip() {
  const t = useMailTexts();
  const { mail, outbox, connectionStatus } = useSession();
  const isOnline = useStore(connectionStatus) === 'online';
  const isWaiting = useStore(outbox.items.rows, () =>
    mail.mailbox.unsent.filings().some(({ reason }) => !isOnline || reason),
  );
  return isWaiting && <NoticeStrip icon={Clock} text={t('filingWaits')} />;
}

export function WaitsForRelay() {
  return <NoticeStrip icon={Clock} text={useWritingTexts()('waitsForRelay')} />;
}

/** Says what the server made of what had been waiting, on whichever screen is open by then. */
export function MailToasts() {
  const { sending, mailbox } = useSession().mail;
  useEffect(
    () => mailbox.moveRefused.listen(() => showToast({ id: MOVED_TOAST, text: useMailTexts.now('notMoved') })),
    [mailbox],
  );
  useEffect(() => {
    const t = useWritingTexts.now;
    return sending.settled.listen((id, problem) =>
      showToast(
        problem ? { text: t('notSent'), actionLabel: t('open'), onPress: () => openDraft(id) } : { text: t('wasSent') },
      ),
    );
  }, [sending]);
  return null;
}
