import type { ComponentType } from 'react';

declare module '@/core/feature' {
  interface AppFeature {
    /** Above the sign-in form. `hasExpired` says that the server, and not the user, ended the last sign-in. */
    SignInNotice?: ComponentType<{ hasExpired: boolean }>;
  }
}
