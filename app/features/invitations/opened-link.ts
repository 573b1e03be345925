import { readInvitationLink, type Link } from '@eme/protocol/features/invitations/link';
import { create } from 'zustand';
import { forgetOpeningLink, watchLinks } from './opening-url';

interface OpenedLink {
  link?: Link | 'damaged';
  /** The user has read what the link does and gone on, before signing in. So they are not asked again. */
  isAgreed?: boolean;
}

/** The link that waits to be shown to a signed-in user. */
export const useOpenedLink = create<OpenedLink>(() => ({}));

watchLinks((url) => {
  const link = readInvitationLink(url);
  if (link) useOpenedLink.setState({ link }, true);
});

export function takeOpenedLink() {
  const opened = useOpenedLink.getState();
  useOpenedLink.setState({}, true);
  forgetOpeningLink();
  return opened;
}
