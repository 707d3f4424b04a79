import fs from 'node:fs';
import sharp from 'sharp';
import type { LocalImage } from '../../src/shared/services/types';
import { SCENES, toColor } from './scenes';

async function renderJpeg(
  name: string,
  width: number,
  height: number,
  elements: string[],
): Promise<LocalImage> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${elements.join('')}</svg>`;
  const jpeg = await sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
  return {
    uri: `data:image/jpeg;base64,${jpeg.toString('base64')}`,
    name: `${name}.jpg`,
    mimeType: 'image/jpeg',
    sizeBytes: jpeg.length,
    width,
    height,
  };
}

function drawIcon(
  iconName: string,
  centerX: number,
  centerY: number,
  size: number,
  color: string,
): string {
  const iconSvg = fs.readFileSync(
    require.resolve(`lucide-static/icons/${iconName}.svg`),
    'utf8',
  );
  const transform = `translate(${centerX - size / 2} ${centerY - size / 2}) scale(${size / 24})`;
  return `<g color="${color}" transform="${transform}">${iconSvg.replace('stroke-width="2"', 'stroke-width="1.5"')}</g>`;
}

function drawGradient(hue: number): string {
  return `<linearGradient id="fill" x2="1" y2="1"><stop stop-color="${toColor(hue, 70, 58)}"/><stop offset="1" stop-color="${toColor(hue + 30, 65, 38)}"/></linearGradient><rect width="100%" height="100%" fill="url(#fill)"/>`;
}

/** Draws an illustration that stands in for a photo. `hue` runs from 0 to 359. */
export function drawScene(
  sceneName: keyof typeof SCENES,
  hue = 210,
): Promise<LocalImage> {
  return renderJpeg(sceneName, 1200, 900, SCENES[sceneName](hue));
}

/** Draws a poster around the Lucide icon `iconName`, such as `printer`. */
export function drawPoster(iconName: string, hue = 210): Promise<LocalImage> {
  return renderJpeg(iconName, 1200, 900, [
    drawGradient(hue),
    '<g fill="#fff" opacity=".1"><circle cx="1080" cy="110" r="330"/><circle cx="90" cy="850" r="280"/><circle cx="230" cy="190" r="46"/></g>',
    '<rect x="385" y="235" width="430" height="430" rx="96" fill="#fff" opacity=".22" transform="rotate(-12 600 450)"/>',
    '<rect x="400" y="250" width="400" height="400" rx="88" fill="#fff"/>',
    drawIcon(iconName, 600, 450, 250, toColor(hue + 15, 65, 42)),
  ]);
}

/** Draws a square company logo from the Lucide icon `iconName`. */
export function drawLogo(iconName: string, hue = 210): Promise<LocalImage> {
  return renderJpeg(iconName, 400, 400, [
    drawGradient(hue),
    drawIcon(iconName, 200, 200, 230, '#fff'),
  ]);
}
