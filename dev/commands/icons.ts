// Renders the app icons and the splash image from glove.svg.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { darkColors, lightColors } from '@onetwo/frontend/components/theme/colors';
import sharp from 'sharp';
import { ROOT_DIRECTORY } from '../environment/paths';

const IMAGE_DIRECTORY = path.join(ROOT_DIRECTORY, 'frontend/assets/images');
const gloveSvg = readFileSync(path.join(IMAGE_DIRECTORY, 'glove.svg'), 'utf8');

interface IconImage {
  name: string;
  size: number;
  /** The glove's share of the image's width, in percent. */
  gloveSize: number;
  color: string;
  /** Without a corner radius, in percent, the background is transparent. */
  cornerRadius?: number;
}

const { onPrimary, white, primary } = lightColors;

const IMAGES: IconImage[] = [
  { name: 'icon', size: 1024, gloveSize: 72, color: onPrimary, cornerRadius: 0 },
  // Android's launchers may crop everything outside the central 61%.
  { name: 'adaptive-icon', size: 1024, gloveSize: 50, color: onPrimary },
  { name: 'adaptive-icon-monochrome', size: 1024, gloveSize: 50, color: white },
  { name: 'splash-icon', size: 512, gloveSize: 72, color: onPrimary, cornerRadius: 28 },
  { name: 'notification-icon', size: 96, gloveSize: 96, color: white },
];

function composeSvg({ size, gloveSize, color, cornerRadius }: IconImage): string {
  const margin = (100 - gloveSize) / 2;
  const background = `
    <linearGradient id="emerald" x2="1" y2="1">
      <stop stop-color="${darkColors.primary}"/><stop offset="1" stop-color="${primary}"/>
    </linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#emerald)"/>`;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
      ${cornerRadius === undefined ? '' : background}
      <g color="${color}" transform="translate(${margin} ${margin}) scale(${gloveSize / 100})">
        ${gloveSvg}
      </g>
    </svg>`.trim();
}

async function renderImage(image: IconImage): Promise<void> {
  const pipeline = sharp(Buffer.from(composeSvg(image)));
  // The App Store refuses an icon that has an alpha channel.
  if (image.cornerRadius === 0) pipeline.removeAlpha();
  await pipeline
    .png({ compressionLevel: 9 })
    .toFile(path.join(IMAGE_DIRECTORY, `${image.name}.png`));
}

void Promise.all(IMAGES.map(renderImage));
