// Draws the starter stickers and GIFs into server/gallery, from Twemoji's pictures (CC BY 4.0).
// Their keywords are Unicode's, from a large package that nothing else needs: npm install --no-save cldr-annotations-full
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { GIFS, STICKERS, type Motion } from './gallery-list';
import { ROOT } from './run';

const GALLERY = join(ROOT, 'server/gallery');
const STICKER_PIXELS = 320;
const GIF = { width: 280, height: 210, frames: 12, frameMs: 80 };
const GROUNDS = ['#1F5179', '#7D2E3F', '#335E2A', '#1A1A1A', '#C8E3F8', '#FBCFD4', '#CFE8C4'];

/** Each gives the transform at a point in its loop, from 0 to 2π. */
const MOTIONS: Record<Motion, (turn: number) => string> = {
  bounce: (turn) => `translate(0 ${14 - 34 * Math.abs(Math.sin(turn / 2))})`,
  beat: (turn) => `scale(${1 + 0.16 * Math.sin(turn)})`,
  rock: (turn) => `rotate(${18 * Math.sin(turn)} 0 50)`,
  shake: (turn) => `translate(${12 * Math.sin(2 * turn)} 0) rotate(${4 * Math.sin(2 * turn)})`,
  spin: (turn) => `rotate(${(turn * 180) / Math.PI})`,
  float: (turn) => `translate(${14 * Math.cos(turn)} ${10 * Math.sin(turn)})`,
};

/** The emoji's drawing, centred on the origin. */
function shapeOf(emoji: string, size: number) {
  const name = (emoji.codePointAt(0) as number).toString(16);
  const svg = readFileSync(join(ROOT, 'node_modules/@twemoji/svg', `${name}.svg`), 'utf8');
  return `<g transform="scale(${size / 36}) translate(-18 -18)">${svg.replace(/<\/?svg[^>]*>/g, '')}</g>`;
}

const picture = (width: number, height: number, content: string) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="${-width / 2} ${-height / 2} ${width} ${height}">${content}</svg>`,
  );

const DIE_CUT = `<filter id="cut" x="-30%" y="-30%" width="160%" height="160%">
  <feGaussianBlur in="SourceAlpha" stdDeviation="7"/>
  <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  0 0 0 40 -2"/>
  <feDropShadow dx="0" dy="3" stdDeviation="3" flood-opacity="0.3"/>
  <feMerge><feMergeNode/><feMergeNode in="SourceGraphic"/></feMerge></filter>`;

for (const folder of ['stickers', 'gifs']) {
  rmSync(join(GALLERY, folder), { recursive: true, force: true });
  mkdirSync(join(GALLERY, folder), { recursive: true });
}

for (const [emoji, tags] of STICKERS) {
  const content = `${DIE_CUT}<g filter="url(#cut)">${shapeOf(emoji, STICKER_PIXELS * 0.8)}</g>`;
  await sharp(picture(STICKER_PIXELS, STICKER_PIXELS, content))
    .png({ palette: true })
    .toFile(join(GALLERY, 'stickers', `${tags}.png`));
}

for (const [index, [emoji, motion, tags]] of GIFS.entries()) {
  const ground = `<rect x="-200" y="-200" width="400" height="400" fill="${GROUNDS[index % GROUNDS.length]}"/>`;
  const frames = Array.from({ length: GIF.frames }, (_, frame) => {
    const transform = MOTIONS[motion]((2 * Math.PI * frame) / GIF.frames);
    return picture(GIF.width, GIF.height, `${ground}<g transform="${transform}">${shapeOf(emoji, 128)}</g>`);
  });
  await sharp(frames, { join: { animated: true } })
    .gif({ delay: frames.map(() => GIF.frameMs), colours: 32, dither: 0 })
    .toFile(join(GALLERY, 'gifs', `${tags}.gif`));
}

type Annotations = Record<string, { default: string[] } | undefined>;

const annotations = ['en', 'no'].map((language) => {
  const path = join(ROOT, 'node_modules/cldr-annotations-full/annotations', language, 'annotations.json');
  return (JSON.parse(readFileSync(path, 'utf8')) as { annotations: { annotations: Annotations } }).annotations
    .annotations;
});
const keywordsOf = (emoji: string) =>
  [emoji, ...new Set(annotations.flatMap((each) => each[emoji]?.default ?? []))].join(', ');
const keywords = Object.fromEntries([
  ...STICKERS.map(([emoji, tags]) => [`${tags}.png`, keywordsOf(emoji)] as const),
  ...GIFS.map(([emoji, , tags]) => [`${tags}.gif`, keywordsOf(emoji)] as const),
]);
writeFileSync(join(GALLERY, 'keywords.json'), `${JSON.stringify(keywords, null, 2)}\n`);
