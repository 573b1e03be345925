import type { AppFeature } from '@/core/feature';
import { DevicesRow } from './components/DeviceNotice';
import { SafetyNumberRow } from './components/VerificationNotice';
import { OwnDeviceList } from './screens/OwnDeviceList';
import { SafetyNumber } from './screens/SafetyNumber';
import { StartOver } from './screens/StartOver';

declare module '@/core/navigation/routes' {
  interface Routes {
    Devices: undefined;
    StartOver: undefined;
    SafetyNumber: { userId: string };
  }
}

export const trustFeature: AppFeature = {
  screens: { Devices: OwnDeviceList, StartOver, SafetyNumber },
  PrivacyRow: DevicesRow,
  PersonRow: SafetyNumberRow,
};
