import { createQueue } from '@eme/client/core/concurrency';
import type { Notice } from '@eme/client/core/notices';
import type { Session } from '@eme/client/session';
import { hashedId, randomId } from '@eme/protocol/core/ids';
import i18next from 'i18next';
import { random } from '@/core/platform/random';
import type { NoticeResponse, SystemList } from './system-types';
import { wordingOf } from './wording';

/**
 * Keeps the system's list in step with the session's notices. In front, the app shows its own banner instead.
 * Gives the way to wait until the list has caught up.
 */
export function presentNotices(session: Session, list: SystemList, isInFront: () => boolean) {
  const { notices, lifetime, userId } = session;
  const inTurn = createQueue();
  const enqueue = (task: () => Promise<void>) => lifetime.background(inTurn(task));

  async function show(notice: Notice, isQuiet: boolean) {
    if (lifetime.ended) return;
    const wording = wordingOf(session, notice);
    const [stamp, { language }] = [randomId(random), i18next];
    await list.show(
      { ...wording, data: { userId, thread: notice.thread, opens: wording.opens, stamp, language } },
      isQuiet,
    );
  }

  notices.raised.listen((notice) => enqueue(() => show(notice, isInFront())));
  // One that the user has swiped away stays away.
  notices.revised.listen((notice) =>
    enqueue(async () => ((await list.threads()).includes(notice.thread) ? show(notice, true) : undefined)),
  );
  notices.cleared.listen((thread) => enqueue(() => list.dismiss(thread)));
  // A run that was killed may have left some behind.
  enqueue(async () => {
    for (const thread of await list.threads()) if (!notices.table.get(thread)) await list.dismiss(thread);
  });
  return () => inTurn(() => Promise.resolve());
}

/** Reply and Mark as read. Resolves once the answer is stored. */
export async function storeAnswer({ userId, notifications }: Session, { action, text = '', data }: NoticeResponse) {
  if (data.userId !== userId) return;
  const reply = action === 'reply' ? text : '';
  await notifications.answer(hashedId('answer', data.stamp, reply), data.thread, reply);
}
