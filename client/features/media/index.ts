export { Media } from './media';
