export { openSystemCamera as openCamera } from './pickers';
