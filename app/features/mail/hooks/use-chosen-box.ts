import { useState } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/core/session';
import type { Box } from './use-boxes';

/** Mail opens on the first tab with unread mail, Other last. Once it is up to date, only the user changes the tab. */
export function useChosenBox(boxes: Box[]) {
  const isSynced = useStore(useSession().syncPhase) === 'synced';
  const [chosenId, choose] = useState<string>();
  const [first] = boxes as [Box, ...Box[]];
  const withNew = boxes.filter(({ unread }) => unread > 0);
  const opening = withNew.find(({ id }) => id !== 'other') ?? withNew[0] ?? first;
  if (chosenId === undefined && (isSynced || withNew.length > 0)) choose(opening.id);
  return [boxes.find(({ id }) => id === chosenId) ?? first, choose] as const;
}
