import { useEffect } from 'react';
import { Avatar } from '@/components/Avatar';
import { hideToast, showToast } from '@/components/toasts';
import { navigationRef } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { pictureUrlOf } from '@/features/people';
import { openNotice } from '../open-notice';
import { useIconBadge } from '../icon-badge';
import { isInFront } from '../start';
import { wordingOf } from '../wording';

/** The first row there lies under the banner, with its Accept button. */
const isShowingRequests = () => navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'Requests';

/** Shows each notice that arrives while the app is in front, unless its kind is turned off. */
export function Banners() {
  const session = useSession();
  useIconBadge();
  useEffect(() => {
    const { notices, serverUrl } = session;
    const stops = [
      notices.raised.listen((notice) => {
        // A call that rings fills the screen already.
        if (!isInFront() || notice.type === 'ring' || !notices.wantsBanner(notice)) return;
        if (notice.type === 'request' && isShowingRequests()) return;
        const { title, body, opens, personId = '' } = wordingOf(session, notice);
        const person = session.people.profiles.get(personId);
        showToast({
          id: notice.thread,
          // The toast is drawn outside the session, so it is given the picture's address rather than the person.
          avatar: person && (
            <Avatar
              name={person.displayName}
              personId={person.id}
              size={40}
              pictureUrl={pictureUrlOf(person, serverUrl)}
            />
          ),
          ...(body ? { title, text: body.split('\n').at(-1) as string } : { text: title }),
          onPress: () => openNotice(opens),
        });
      }),
      notices.revised.listen(({ thread }) => hideToast(thread)),
      notices.cleared.listen(hideToast),
      navigationRef.addListener('state', () => {
        if (!isShowingRequests()) return;
        for (const { type, thread } of notices.table.all()) if (type === 'request') hideToast(thread);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [session]);
  return null;
}
