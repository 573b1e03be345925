import { useEffect } from 'react';
import { askToConfirm } from '@/components/confirm';
import { runAction } from '@/components/toasts';
import { useSession, useStoredValue } from '@/core/session';
import { useLinkedText } from '../linked-text';
import { closeSheet, openSheet, useBlurbSheet } from '../open-sheet';
import { useBlurbTexts } from '../texts';
import { ListSheet } from './ListSheet';
import { MoodSheet } from './MoodSheet';
import { OwnSheet } from './OwnSheet';
import { ReadingSheet } from './ReadingSheet';
import { WritingSheet } from './WritingSheet';

function useSisterAppLink() {
  const { drafts } = useSession().blurbs;
  const text = useLinkedText();
  useEffect(() => {
    if (!text) return;
    useLinkedText.setState(null, true);
    closeSheet();
    const draft = { text: text.replace(/[\r\n]+/g, ' '), color: drafts.current.get().color };
    void runAction(
      () => drafts.startWith(draft),
      () => openSheet({ type: 'write' }),
    );
  }, [text, drafts]);
}

function useDroppedBlurbNotice() {
  const t = useBlurbTexts();
  const { drafts } = useSession().blurbs;
  const wasDropped = useStoredValue(drafts.wasDropped);

  useEffect(() => {
    if (!wasDropped) return;
    const question = { title: t('postFailed'), message: t('dropped'), action: t('openDraft'), refusal: t('later') };
    void askToConfirm(question).then((yes) => {
      void drafts.dismissDropped();
      if (yes) openSheet({ type: 'write' });
    });
  }, [wasDropped, drafts, t]);
}

export function BlurbOverlay() {
  const sheet = useBlurbSheet();
  useSisterAppLink();
  useDroppedBlurbNotice();
  useEffect(() => closeSheet, []);
  switch (sheet?.type) {
    case 'read':
      return <ReadingSheet {...sheet} />;
    case 'write':
      return <WritingSheet key={sheet.blurbId} blurbId={sheet.blurbId} />;
    case 'own':
      return <OwnSheet blurbId={sheet.blurbId} />;
    case 'mood':
      return <MoodSheet />;
    case 'list':
      return <ListSheet listId={sheet.listId} />;
    case undefined:
      return null;
  }
}
