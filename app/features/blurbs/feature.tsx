import type { AppFeature } from '@/core/feature';
import { BlurbBanner } from './components/BlurbBanner';
import { BlurbOverlay } from './components/BlurbOverlay';
import { BlurbQuote } from './components/BlurbQuote';
import { BlurbSettings } from './components/BlurbSettings';
import { BlurbStrip } from './components/BlurbStrip';
import { FriendBlurb, FriendBlurbRows, OwnBlurbCard } from './components/profile-parts';
import { RingedAvatar } from './components/RingedAvatar';
import { useMoodOf } from './hooks/use-blurbs';
import { followMoodInWidget } from './widget/follow-mood';

followMoodInWidget();

export const blurbsFeature: AppFeature = {
  ProfileSection: OwnBlurbCard,
  SettingsSection: BlurbSettings,
  Overlay: BlurbOverlay,
  PersonPortrait: FriendBlurb,
  FriendRow: FriendBlurbRows,
  ChatListHeader: BlurbStrip,
  ChatHeaderAvatar: RingedAvatar,
  usePersonStatus: (userId) => useMoodOf(userId)?.label,
  ChatBanner: ({ peerId }) => peerId && <BlurbBanner userId={peerId} />,
  BlurbQuote,
};
