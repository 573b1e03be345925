export { People } from './people';
export { consentKeyOf, Relations } from './relations';
