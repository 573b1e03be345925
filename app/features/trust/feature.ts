import type { AppFeature } from '@/core/feature';
import { PrivacyRows } from './components/PrivacyRows';
import { SafetyNumberRow } from './components/VerificationNotice';
import { OwnDeviceList } from './screens/OwnDeviceList';
import { RecoveryPhrase } from './screens/RecoveryPhrase';
import { SafetyNumber } from './screens/SafetyNumber';
import { StartOver } from './screens/StartOver';
import { UsePhrase } from './screens/UsePhrase';

declare module '@/core/navigation/routes' {
  interface Routes {
    Devices: undefined;
    RecoveryPhrase: undefined;
    UsePhrase: undefined;
    StartOver: undefined;
    SafetyNumber: { userId: string };
  }
}

export const trustFeature: AppFeature = {
  screens: { Devices: OwnDeviceList, RecoveryPhrase, UsePhrase, StartOver, SafetyNumber },
  PrivacyRow: PrivacyRows,
  PersonRow: SafetyNumberRow,
};
