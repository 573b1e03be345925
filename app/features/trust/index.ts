// What higher features may use.
export { DeviceNotice } from './components/DeviceNotice';
export { SafetyNumberRow, VerificationNotice } from './components/VerificationNotice';
