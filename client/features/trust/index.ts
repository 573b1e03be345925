export { OwnDevices } from './own-devices';
export { Verification } from './verification';
