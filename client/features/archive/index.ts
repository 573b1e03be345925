export { Archive, type ArchiveStatus, type RemainingCopy } from './archive';
