import { sourceOfBytes } from '@eme/client/core/files';
import sharp from 'sharp';

const [WIDTH, HEIGHT] = [800, 600];

const SUNSET = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#3B4A8C"/><stop offset=".4" stop-color="#E0768A"/><stop offset=".7" stop-color="#FFC977"/>
  </linearGradient>
  <rect width="800" height="600" fill="url(#sky)"/>
  <circle cx="470" cy="320" r="70" fill="#FFF3C9"/>
  <path d="M0 380l130-130 90 80 70-50 150 130 130-70 90-100 140 130v230H0z" fill="#8A5A8C"/>
  <path d="M0 470l180-110 160 110 140-40 130 40 190-90v220H0z" fill="#54407A"/>
  <path d="M0 520l220 10 170-40 210 60 200-30v80H0z" fill="#272450"/>
</svg>`;

export const drawSunset = () => sharp(Buffer.from(SUNSET)).jpeg({ quality: 88 }).toBuffer();

export async function drawPhoto() {
  const jpeg = new Uint8Array(await drawSunset());
  return { kind: 'photo', mime: 'image/jpeg', width: WIDTH, height: HEIGHT, source: sourceOfBytes(jpeg) } as const;
}
