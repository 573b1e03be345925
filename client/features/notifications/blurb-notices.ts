import type { Core } from '../../core/core';
import type { Notice } from '../../core/notices';
import type { BlurbAlert, Feed } from '../blurbs/feed';

declare module '../../core/notices' {
  interface NoticeSubjects {
    blurb: { alert: BlurbAlert };
  }
}

/** Mentions and reactions notify, and go when their blurb does. */
export function raiseBlurbNotices(
  { notices, store, lifetime, userId }: Pick<Core, 'notices' | 'store' | 'lifetime' | 'userId'>,
  feed: Feed,
) {
  function isOver(notice: Notice) {
    if (notice.type !== 'blurb') return false;
    const { type, blurbId, userId: otherId, text } = notice.alert;
    const blurb = feed.blurbOf(type === 'mention' ? otherId : userId);
    if (blurb?.id !== blurbId) return true;
    if (type === 'mention') return feed.isSeen(blurb) || blurb.content.text !== text;
    return !feed.responses().some(({ ownerId, content }) => ownerId === otherId && content.emoji);
  }

  feed.alerts.listen((alert) => {
    const notice = { thread: `${alert.type}/${alert.userId}`, kind: 'other', type: 'blurb', alert } as const;
    lifetime.background(store.transact((tx) => isOver(notice) || notices.show(tx, notice)));
  });
  feed.changed.listen(() => {
    if (!notices.table.all().some(isOver)) return;
    lifetime.background(
      store.transact((tx) => notices.table.all(tx).forEach((each) => isOver(each) && notices.clear(tx, each.thread))),
    );
  });
}
