// What higher features may use.
export { makeCallSmall } from './call-switches';
export { joinMeeting } from './join-call';
