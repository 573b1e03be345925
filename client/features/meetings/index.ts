export { Meetings } from './meetings';
