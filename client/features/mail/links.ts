import { isSafeLink } from '../../core/links';

export { isSafeLink };

const REMOTE_PICTURE = /^https?:/i;
const EMBEDDED_PICTURE = /^(?:cid:|data:image\/(?:png|jpeg|gif|webp);base64,)/i;

/** Whitespace inside an address means nothing to a browser, and can hide its scheme. */
export const tidyAddress = (address: string) =>
  address
    .trim()
    .replace(/\p{Cc}/gu, '')
    .replace(/ /g, '%20')
    .replace(/^\/\//, 'https://')
    .replace(/^[a-z]+:/i, (scheme) => scheme.toLowerCase());

export const isRemotePicture = (address: string) => REMOTE_PICTURE.test(address) && isSafeLink(address);
export const isEmbeddedPicture = (address: string) => EMBEDDED_PICTURE.test(address);

/** A picture's width and the link around it are stored together, as its title. */
export const pictureTitleOf = (width: number, href: string) => `${width} ${href}`;

export function readPictureTitle(title = '') {
  const [width, href = ''] = title.split(' ');
  return { width: Number(width) || undefined, href: isSafeLink(href) ? href : undefined };
}
