import type { Link } from '@eme/protocol/features/invitations/link';
import type { AppFeature } from '@/core/feature';
import { LinkOpener } from './components/link-openers';
import { ChatListNotices, ChatNotice, GroupLinkRow, RequestNotice } from './components/notices';
import { GroupLink } from './screens/GroupLink';
import { Invitation } from './screens/Invitation';
import { InviteFriends } from './screens/InviteFriends';
import { ProfileLink } from './screens/ProfileLink';

declare module '@/core/navigation/routes' {
  interface Routes {
    InvitationWelcome: undefined;
    Invitation: { link: Link; isAgreed: boolean };
    GroupLink: { chatId: string };
  }
}

export const invitationsFeature: AppFeature = {
  screens: { Invitation, ProfileLink, InviteFriends, GroupLink },
  Overlay: LinkOpener,
  ChatListNotice: ChatListNotices,
  ChatRequestNotice: RequestNotice,
  ChatBanner: ChatNotice,
  ChatSettingsRow: GroupLinkRow,
};
