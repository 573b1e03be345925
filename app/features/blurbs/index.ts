// What higher features may use.
export { openSheet, readBlurbOf } from './open-sheet';
