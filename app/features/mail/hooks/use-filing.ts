import { domainOf, handleIn } from '@eme/protocol/features/mail/address';
import { boxOf, SERVICE_HANDLES, type MailSummary } from '@eme/protocol/features/mail/model';
import { SECOND } from '@eme/protocol/core/time';
import { askToConfirm } from '@/components/confirm';
import { hideToast, runAction, showToast } from '@/components/toasts';
import { useSession } from '@/core/session';
import { useReadingTexts } from '../reading-texts';
import { useMailTexts } from '../texts';
import { useBoxes, useMyAddress, type Box } from './use-boxes';

/** How long the server gets to confirm a change before the user is told that it waits. */
const CONFIRM_WAIT_MS = 2 * SECOND;

/** Its Undo means nothing once the mail has been erased. */
export const MOVED_TOAST = 'mail-moved';

/** The one sender of these mails, unless that is the user or the service. */
function blockableIn(mails: MailSummary[], myAddress: string) {
  const [address, ...others] = new Set(mails.map(({ from }) => from.toLowerCase()));
  if (!address || others.length > 0) return undefined;
  const isOurs = address === myAddress || SERVICE_HANDLES.includes(handleIn(domainOf(myAddress), address) ?? '');
  return isOurs ? undefined : address;
}

/** What can be done with mails of one box. `onDone` is called once they have been dealt with, and says if they left the box. */
export function useFiling(mails: MailSummary[], onDone: (haveLeft: boolean) => void) {
  const [t, reading] = [useMailTexts(), useReadingTexts()];
  const { mail, connectionStatus } = useSession();
  const { mailbox, blocked } = mail;
  const boxes = useBoxes();
  const ids = mails.map(({ id }) => id);
  const sender = blockableIn(mails, useMyAddress());

  const isOnline = () => connectionStatus.getState() === 'online';
  const isConfirmed = async () => isOnline() && (await mailbox.unsent.areSentWithin(CONFIRM_WAIT_MS));
  const outcomeOfMove = async () => (isOnline() ? mailbox.outcomeOfMove(ids, CONFIRM_WAIT_MS) : 'waiting');

  function moveTo(box: Pick<Box, 'id' | 'name' | 'folder'>) {
    const undo = () =>
      runAction(() => mailbox.change(mails.map(({ id, folder, categoryId }) => ({ id, folder, categoryId }))));
    return runAction(
      () => mailbox.move(ids, box.folder ? { folder: box.folder } : { categoryId: box.id }),
      () => {
        onDone(true);
        hideToast(MOVED_TOAST);
        void outcomeOfMove().then((outcome) => {
          // A refusal may come at any later time too, so `MailToasts` tells of it.
          if (outcome === 'refused') return;
          const text = t(outcome === 'moved' ? 'moved' : 'moveWaits', { box: box.name });
          showToast({ id: MOVED_TOAST, text, actionLabel: t('undo'), onPress: undo });
        });
      },
    );
  }

  async function erase() {
    const message = ids.length > 1 ? reading('eraseSeveral', { number: ids.length }) : t('eraseMessage');
    if (await askToConfirm({ title: t('eraseTitle'), message, action: t('delete'), danger: true }))
      await runAction(
        () => mailbox.erase(ids),
        () => {
          onDone(true);
          hideToast(MOVED_TOAST);
          void isConfirmed().then((isErased) => isErased || showToast({ text: t('eraseWaits') }));
        },
      );
  }

  async function block(address: string) {
    const question = {
      title: reading('blockTitle', { address }),
      message: reading('blockMessage'),
      action: reading('block'),
    };
    if (await askToConfirm({ ...question, danger: true }))
      await runAction(
        () => blocked.set(address, true),
        () => showToast({ text: reading('wasBlocked', { address }) }),
      );
  }

  const moveToFolder = (to: 'archive' | 'trash') => moveTo({ id: to, folder: to, name: t(to) });
  return {
    destinations: boxes.filter(({ id }) =>
      mails.every((mail) => id !== boxOf(mail) && (id !== 'sent' || mail.outgoing)),
    ),
    moveTo,
    archive: () => moveToFolder('archive'),
    delete: () => (mails.every(({ folder }) => folder === 'trash') ? erase() : moveToFolder('trash')),
    markRead: (read: boolean) =>
      runAction(
        () => mailbox.markRead(ids, read),
        () => onDone(false),
      ),
    block: sender === undefined ? undefined : () => block(sender),
  };
}
