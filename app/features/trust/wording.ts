import type { Notice } from '@eme/client/core/notices';
import type { Wording } from '@/core/notice-wording';
import { useDeviceTexts } from './device-texts';

export const safetyWording = ({ concern }: Notice & { type: 'account-safety' }): Wording => ({
  title: useDeviceTexts.now('yourAccount'),
  body: useDeviceTexts.now(`${concern}Notice`),
  opens: { screen: 'devices' },
});
