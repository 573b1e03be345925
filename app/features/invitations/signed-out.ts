import type { AppFeature } from '@/core/feature';
import { VisitorLinkOpener } from './components/link-openers';
import { InvitationWelcome } from './screens/InvitationWelcome';

export const invitationsSignedOut: AppFeature = {
  signedOutScreens: { InvitationWelcome },
  SignInNotice: VisitorLinkOpener,
};
