// What higher features may use.
export { makeCallSmall } from './call-switches';
export { joinCall } from './join-call';
