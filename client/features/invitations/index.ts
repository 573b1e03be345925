export type { LinkUse } from './admissions';
export { createInvitations } from './invitations';
export { friendLinkKey } from './own-links';
