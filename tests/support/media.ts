export const LOCATION = '+59.9139+010.7522/';

export function box(type: string, ...content: (Buffer | string)[]) {
  const body = Buffer.concat(content.map((each) => Buffer.from(each)));
  const head = Buffer.from(`    ${type}`, 'latin1');
  head.writeUInt32BE(body.length + 8);
  return Buffer.concat([head, body]);
}

/** Where Android phones put it. */
export const locationBox = () => box('udta', box('©xyz', LOCATION));

/** Has an MP4's boxes, but no pictures. */
export const movieOf = (samples: Buffer) =>
  Buffer.concat([
    box('ftyp', 'isom'),
    box('mdat', samples),
    box('moov', box('mvhd', 'head'), locationBox(), box('trak', box('tkhd', 'turn'), box('meta', LOCATION))),
  ]);
