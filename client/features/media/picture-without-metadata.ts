import { fromUtf8, type Bytes } from '@eme/protocol/core/bytes';
import { Refusal } from '@eme/protocol/core/errors';
import { sourceOfBytes, type ByteSource } from '../../core/files';

const GIF = { extension: 0x21, image: 0x2c, timing: 0xf9, looping: 'NETSCAPE2.0' };

const paletteBytes = (flags = 0) => (flags & 0x80 ? 3 << ((flags & 7) + 1) : 0);

/** The same GIF with every extension blanked but those for timing and looping. */
export async function gifWithoutMetadata(source: ByteSource): Promise<ByteSource> {
  const bytes: Bytes = await source.read(0, source.size);
  let at = 13 + paletteBytes(bytes[10]);
  while (bytes[at] === GIF.extension || bytes[at] === GIF.image) {
    const isImage = bytes[at] === GIF.image;
    const isKept = isImage || bytes[at + 1] === GIF.timing || fromUtf8(bytes.subarray(at + 3, at + 14)) === GIF.looping;
    at += isImage ? 11 + paletteBytes(bytes[at + 9]) : 2;
    for (let length = bytes[at++]; length; length = bytes[at++]) {
      if (!isKept) bytes.fill(0, at, at + length);
      at += length;
    }
  }
  return sourceOfBytes(bytes.subarray(0, at + 1));
}

/** The chunks that draw a WebP. The others are EXIF, XMP, or some program's own notes. */
const WEBP_CHUNKS = ['VP8 ', 'VP8L', 'VP8X', 'ALPH', 'ANIM', 'ANMF', 'ICCP'];
const WEBP_HEADER_BYTES = 12;
const WEBP_HAS_EXIF_OR_XMP = 0b1100;

/** The same WebP with only the chunks that draw it. Drawing it anew would stop its motion, and make it far larger. */
export async function webpWithoutMetadata(source: ByteSource): Promise<ByteSource> {
  const bytes: Bytes = await source.read(0, source.size);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (fromUtf8(bytes.subarray(8, WEBP_HEADER_BYTES)) !== 'WEBP') throw new Refusal('file_unreadable');
  const end = Math.min(bytes.length, 8 + view.getUint32(4, true));
  let length = WEBP_HEADER_BYTES;
  for (let at = length; at + 8 < end;) {
    const type = fromUtf8(bytes.subarray(at, at + 4));
    const size = view.getUint32(at + 4, true);
    const next = Math.min(end, at + 8 + size + (size % 2));
    if (type === 'VP8X') view.setUint8(at + 8, view.getUint8(at + 8) & ~WEBP_HAS_EXIF_OR_XMP);
    if (WEBP_CHUNKS.includes(type)) {
      bytes.copyWithin(length, at, next);
      length += next - at;
    }
    at = next;
  }
  view.setUint32(4, length - 8, true);
  return sourceOfBytes(bytes.subarray(0, length));
}
