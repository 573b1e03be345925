export { createAccount } from './account';
export { createProfile } from './profile';
