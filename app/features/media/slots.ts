import type { ComponentType } from 'react';

declare module '@/core/feature' {
  interface AppFeature {
    /** A row in the Attach sheet. `choose` makes a press handler that closes the sheet before it runs. */
    AttachRow?: ComponentType<{ choose: (run: () => unknown) => () => void }>;
  }
}
