export { Media } from './media';
export { checkSize, withoutMetadata, type Attachment } from './attachment';
