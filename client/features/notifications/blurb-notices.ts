import type { Core } from '../../core/core';
import type { Notice } from '../../core/notices';
import type { BlurbAlert, BlurbsFeature } from '../blurbs';

declare module '../../core/notices' {
  interface NoticeSubjects {
    blurb: { alert: BlurbAlert };
  }
}

/** Mentions, reactions, "I'm in" and followed friends' posts notify. A notice follows edits quietly, and goes with its blurb. */
export function raiseBlurbNotices(
  { notices, store, lifetime }: Pick<Core, 'lifetime' | 'notices' | 'store'>,
  { alerts, changed }: Pick<BlurbsFeature, 'alerts' | 'changed'>,
) {
  const isStale = (notice: Notice) => notice.type === 'blurb' && alerts.renewed(notice.alert) !== notice.alert;

  alerts.raised.listen((raised) => {
    const showing = store.transact((tx) => {
      const alert = alerts.renewed(raised);
      if (alert) notices.show(tx, { thread: `${alert.type}/${alert.userId}`, kind: 'other', type: 'blurb', alert });
    });
    lifetime.background(showing);
  });
  changed.listen(() => {
    if (!notices.table.all().some(isStale)) return;
    const mending = store.transact((tx) => {
      for (const notice of notices.table.all(tx)) {
        if (notice.type !== 'blurb' || !isStale(notice)) continue;
        const alert = alerts.renewed(notice.alert);
        if (alert) notices.revise(tx, { ...notice, alert });
        else notices.clear(tx, notice.thread);
      }
    });
    lifetime.background(mending);
  });
}
