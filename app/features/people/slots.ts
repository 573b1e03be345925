import type { Person } from '@eme/protocol/features/people/profile';
import type { ComponentType, ReactNode } from 'react';

/** The screens behind these two are a higher feature's. */
declare module '@/core/navigation/routes' {
  interface Routes {
    ProfileLink: undefined;
    InviteFriends: undefined;
  }
}

declare module '@/core/feature' {
  interface AppFeature {
    /** Around the portrait on someone's profile. */
    PersonPortrait?: ComponentType<{ userId: string; children: ReactNode }>;
    /** The large buttons under it. */
    PersonButton?: ComponentType<{ person: Person }>;
    /** Rows on a friend's profile, and rows on the profile of anyone who is not blocked. */
    FriendRow?: ComponentType<{ userId: string }>;
    PersonRow?: ComponentType<{ userId: string }>;
    /** Rows in the Privacy card of Settings. */
    PrivacyRow?: ComponentType;
  }
}
