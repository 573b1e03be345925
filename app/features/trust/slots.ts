import type { ComponentType } from 'react';

declare module '@/core/feature' {
  interface AppFeature {
    /** When the last backup was made, and its size. */
    BackupStatus?: ComponentType;
  }
}
