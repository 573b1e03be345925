// What higher features may use.
export { GalleryPanel } from './components/GalleryPanel';
export { previewUriOf } from './components/PictureTile';
export { useMediaFile } from './hooks/use-media-file';
export { prepareAttachment } from './prepare-attachment';
