import { useEffect } from 'react';
import { Avatar } from '@/components/Avatar';
import { askToConfirm } from '@/components/confirm';
import { showToast } from '@/components/toasts';
import { useSession, useStoredValue } from '@/core/session';
import { pictureUrlOf } from '@/features/people/components/PersonAvatar';
import { piecesOf } from '../hooks/use-blurbs';
import { closeSheet, openSheet, readBlurbOf, useBlurbSheet } from '../open-sheet';
import { useBlurbTexts } from '../texts';
import { MoodSheet } from './MoodSheet';
import { OwnSheet } from './OwnSheet';
import { ReadingSheet } from './ReadingSheet';
import { WritingSheet } from './WritingSheet';

function useAlerts() {
  const t = useBlurbTexts();
  const { core, people, blurbs } = useSession();
  const wasDropped = useStoredValue(blurbs.own.wasDropped);

  useEffect(
    () =>
      blurbs.feed.alerts.listen(({ type, userId, text }) => {
        const person = people.profiles.get(userId);
        const [name, blurb] = [person?.displayName ?? '', blurbs.feed.blurbOf(userId)];
        // The toast is drawn outside the session, so it is given the picture's address rather than the person.
        const avatar = <Avatar name={name} size={40} pictureUrl={pictureUrlOf(person, core.api.serverUrl)} />;
        if (type === 'reaction')
          showToast({
            avatar,
            title: name,
            text: t('reacted', { emoji: text }),
            onPress: () => openSheet({ type: 'own' }),
          });
        else if (blurb)
          showToast({
            avatar,
            title: t('mentionedYou', { name }),
            text: piecesOf(blurb.content).join(''),
            onPress: () => readBlurbOf(userId),
          });
      }),
    [core, blurbs, people, t],
  );

  useEffect(() => {
    if (!wasDropped) return;
    void askToConfirm({ title: t('failed'), message: t('dropped'), action: t('newBlurb') }).then((yes) => {
      core.lifetime.background(core.store.transact((tx) => blurbs.own.wasDropped.set(tx, false)));
      if (yes) openSheet({ type: 'write', isEdit: false });
    });
  }, [wasDropped, core, blurbs, t]);
}

export function BlurbOverlay() {
  const sheet = useBlurbSheet();
  useAlerts();
  useEffect(() => closeSheet, []);
  if (sheet?.type === 'read') return <ReadingSheet {...sheet} />;
  if (sheet?.type === 'write') return <WritingSheet {...sheet} />;
  return sheet && (sheet.type === 'own' ? <OwnSheet /> : <MoodSheet />);
}
