import path from 'node:path';
import sharp from 'sharp';

const COLUMN_COUNT = 5;
const TILES_PER_SHEET = 10;
const TILE = { width: 406, height: 884 };
const CAPTION_HEIGHT = 28;

async function writeContactSheet(
  imagePaths: string[],
  outputPath: string,
): Promise<void> {
  const layers = imagePaths.flatMap((imagePath, index) => {
    const left = (index % COLUMN_COUNT) * TILE.width + 8;
    const top = Math.floor(index / COLUMN_COUNT) * TILE.height;
    const caption = `<svg width="390" height="${CAPTION_HEIGHT}"><text y="20" font-family="sans-serif" font-size="15" fill="#fff">${path.parse(imagePath).name}</text></svg>`;
    return [
      { input: Buffer.from(caption), left, top },
      { input: imagePath, left, top: top + CAPTION_HEIGHT },
    ];
  });
  const width = Math.min(imagePaths.length, COLUMN_COUNT) * TILE.width;
  const height = Math.ceil(imagePaths.length / COLUMN_COUNT) * TILE.height;
  await sharp({ create: { width, height, channels: 3, background: '#64748b' } })
    .composite(layers)
    .toFile(outputPath);
}

/** Writes `imagePaths` side by side to `<outputPrefix>-1.png` and so on, and returns those paths. */
export async function writeContactSheets(
  imagePaths: string[],
  outputPrefix: string,
): Promise<string[]> {
  const sheetPaths: string[] = [];
  for (let offset = 0; offset < imagePaths.length; offset += TILES_PER_SHEET) {
    const sheetPath = `${outputPrefix}-${sheetPaths.length + 1}.png`;
    await writeContactSheet(
      imagePaths.slice(offset, offset + TILES_PER_SHEET),
      sheetPath,
    );
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
}
