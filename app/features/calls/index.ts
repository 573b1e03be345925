// What higher features may use.
export { joinMeeting } from './join-call';
