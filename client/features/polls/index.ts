export { Polls } from './polls';
