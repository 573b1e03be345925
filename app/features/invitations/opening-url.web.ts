import { readInvitationLink } from '@eme/protocol/features/invitations/link';

const KEPT = 'opening-link';

// The secret must not stay in the address bar. The tab keeps it, since signing in may leave the page and come back.
if (readInvitationLink(location.href)) {
  sessionStorage.setItem(KEPT, location.href);
  history.replaceState(null, '', '/');
}

/** A browser loads the app afresh for each link. */
export const watchLinks = (onLink: (url: string | null) => void) => onLink(sessionStorage.getItem(KEPT));

export const forgetOpeningLink = () => sessionStorage.removeItem(KEPT);
