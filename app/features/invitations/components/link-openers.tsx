import { useEffect } from 'react';
import { useStore } from 'zustand';
import { showToast } from '@/components/toasts';
import { goTo } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { takeOpenedLink, useOpenedLink } from '../opened-link';
import { useInvitationTexts } from '../texts';

function sayDamaged() {
  showToast({ text: useInvitationTexts.now('damaged'), isError: true });
}

/** On the sign-in screen: shows whose link has brought the visitor here. */
export function VisitorLinkOpener() {
  const link = useOpenedLink((opened) => opened.link);
  useEffect(() => {
    if (link === 'damaged') {
      takeOpenedLink();
      sayDamaged();
    } else if (link && !useOpenedLink.getState().isAgreed) goTo('InvitationWelcome');
  }, [link]);
  return null;
}

/** It waits until the device may read and write sealed things. */
export function LinkOpener() {
  const { settings } = useSession();
  const isApproved = useStore(settings.approval.rows, () => settings.access === 'approved');
  const hasLink = useOpenedLink((opened) => opened.link !== undefined);
  useEffect(() => {
    if (!hasLink || !isApproved) return;
    const { link, isAgreed = false } = takeOpenedLink();
    if (link === 'damaged') sayDamaged();
    else if (link) goTo('Invitation', { link, isAgreed });
  }, [hasLink, isApproved]);
  return null;
}
