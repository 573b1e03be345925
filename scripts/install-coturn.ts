// For CI only. On a machine of your own, the package would also start coturn as a service.
import { aptInstall, canUseApt, isOnPath } from './programs';

if (!isOnPath('turnserver') && canUseApt()) aptInstall('--no-install-recommends coturn');
