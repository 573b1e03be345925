// What higher features may use.
export { openMeetings } from './feature';
