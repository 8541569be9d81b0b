import sharp from 'sharp';
import { DRAWINGS } from './drawings';

export type IllustrationName = keyof typeof DRAWINGS;

const renderedJpegs = new Map<IllustrationName, Uint8Array<ArrayBuffer>>();

/** Renders a drawing as a JPEG, which the seed uses in place of a photo. */
export async function renderIllustration(name: IllustrationName): Promise<Uint8Array<ArrayBuffer>> {
  const cachedJpeg = renderedJpegs.get(name);
  if (cachedJpeg) return cachedJpeg;

  const { colors, shapes } = DRAWINGS[name];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${colors[0]}"/><stop offset="1" stop-color="${colors[1]}"/>
    </linearGradient>
    <rect width="1200" height="900" fill="url(#background)"/>${shapes}</svg>`;
  const jpeg = new Uint8Array(await sharp(Buffer.from(svg)).jpeg({ quality: 80 }).toBuffer());
  renderedJpegs.set(name, jpeg);
  return jpeg;
}
