import type { Session } from '@eme/client/session';

declare module '@/core/feature' {
  interface AppFeature {
    /** The name of a booking's guest, who has no profile. */
    guestNameOf?: (session: Session, bookingId: string) => string | undefined;
  }
}
