import { useEffect } from 'react';
import { askToConfirm } from '@/components/confirm';
import { useSession, useStoredValue } from '@/core/session';
import { closeSheet, openSheet, useBlurbSheet } from '../open-sheet';
import { useBlurbTexts } from '../texts';
import { MoodSheet } from './MoodSheet';
import { OwnSheet } from './OwnSheet';
import { ReadingSheet } from './ReadingSheet';
import { WritingSheet } from './WritingSheet';

function useDroppedBlurbNotice() {
  const t = useBlurbTexts();
  const { lifetime, blurbs } = useSession();
  const wasDropped = useStoredValue(blurbs.own.wasDropped);

  useEffect(() => {
    if (!wasDropped) return;
    void askToConfirm({ title: t('failed'), message: t('dropped'), action: t('newBlurb') }).then((yes) => {
      lifetime.background(blurbs.own.forgetDropped());
      if (yes) openSheet({ type: 'write', isEdit: false });
    });
  }, [wasDropped, lifetime, blurbs, t]);
}

export function BlurbOverlay() {
  const sheet = useBlurbSheet();
  useDroppedBlurbNotice();
  useEffect(() => closeSheet, []);
  if (sheet?.type === 'read') return <ReadingSheet {...sheet} />;
  if (sheet?.type === 'write') return <WritingSheet {...sheet} />;
  return sheet && (sheet.type === 'own' ? <OwnSheet /> : <MoodSheet />);
}
