import type { Page } from '@playwright/test';
import sharp from 'sharp';

export const LOCATION = '+59.9139+010.7522/';

export function box(type: string, ...content: (Buffer | string)[]) {
  const body = Buffer.concat(content.map((each) => Buffer.from(each)));
  const head = Buffer.from(`    ${type}`, 'latin1');
  head.writeUInt32BE(body.length + 8);
  return Buffer.concat([head, body]);
}

/** Where Android phones put it. */
export const locationBox = () => box('udta', box('©xyz', LOCATION));

function numbers(...values: number[]) {
  const bytes = Buffer.alloc(4 * values.length);
  values.forEach((value, index) => bytes.writeUInt32BE(value, 4 * index));
  return bytes;
}

const handlerOf = (type: string) => box('hdlr', numbers(0, 0), type);

/** As an action camera writes it: positions in a track of their own, between the pictures. */
export function movieWithRoute(isFragmented: boolean) {
  const data = box('mdat', 'first picture', LOCATION, LOCATION, 'second picture', LOCATION);
  const [first, second, size] = [data.indexOf(LOCATION), data.lastIndexOf(LOCATION), LOCATION.length];
  const tables = isFragmented
    ? [box('stco', numbers(0, 0)), box('stsc', numbers(0, 0)), box('stsz', numbers(0, 0, 0))]
    : [
        box('stco', numbers(0, 2, first, second)),
        box('stsc', numbers(0, 2, 1, 2, 1, 2, 1, 1)),
        box('stsz', numbers(0, 0, 3, size, size, size)),
      ];
  const track = (id: number, type: string, ...table: Buffer[]) =>
    box('trak', box('tkhd', numbers(0, 0, 0, id)), box('mdia', handlerOf(type), box('minf', box('stbl', ...table))));
  const fragment = box(
    'moof',
    box('traf', box('tfhd', numbers(1, 1, 0, 0))),
    box(
      'traf',
      box('tfhd', numbers(1, 2, 0, 0)),
      box('trun', numbers(0x301, 2, first, 9, size, 9, size)),
      box('trun', numbers(1, 1, second)),
    ),
  );
  const movie = box(
    'moov',
    track(1, 'vide'),
    track(2, 'meta', ...tables),
    box('mvex', box('trex', numbers(0, 2, 1, 0, size, 0))),
  );
  return Buffer.concat([data, movie, ...(isFragmented ? [fragment] : [])]);
}

/** Has an MP4's boxes, but no pictures. */
export const movieOf = (samples: Buffer) =>
  Buffer.concat([
    box('ftyp', 'isom'),
    box('mdat', samples),
    box(
      'moov',
      box('mvhd', 'head'),
      locationBox(),
      box('trak', box('tkhd', 'turn'), box('mdia', handlerOf('vide')), box('meta', LOCATION)),
    ),
  ]);

/** 60 wide and 30 high as stored, red at left and blue at right, to be turned a quarter clockwise. */
export function sidewaysPhoto(scale = 1) {
  const svg = `<svg width="${60 * scale}" height="${30 * scale}"><rect width="100%" height="100%" fill="blue"/><rect width="50%" height="100%" fill="red"/></svg>`;
  return sharp(Buffer.from(svg))
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { ImageDescription: LOCATION },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '59/1 54/1 50/1' },
    })
    .jpeg()
    .toBuffer();
}

/** A second of real MP4 from the browser's own encoder, with a location added. */
export async function recordVideo(page: Page) {
  const base64: string = await page.evaluate(`(async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 180 });
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/mp4;codecs=vp9' });
    const recorded = new Promise((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
    recorder.start();
    for (let frame = 0; frame < 20; frame++) {
      Object.assign(canvas.getContext('2d'), { fillStyle: 'hsl(' + frame * 9 + ' 70% 50%)' }).fillRect(0, 0, 320, 180);
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
    recorder.stop();
    return btoa(String.fromCharCode(...new Uint8Array(await (await recorded).arrayBuffer())));
  })()`);
  return Buffer.concat([Buffer.from(base64, 'base64'), locationBox()]);
}
