import path from 'node:path';

import sharp, { type OverlayOptions } from 'sharp';

export interface Screenshot {
  name: string;
  variant: string;
  filePath: string;
}

const SHEET_WIDTH = 2080;
const CELL_HEIGHT = 844;
const GAP = 20;
const CAPTION_HEIGHT = 28;
const ROW_HEIGHT = CAPTION_HEIGHT + CELL_HEIGHT + GAP;
const ROWS_PER_SHEET = 2;

function drawCaption({ name, variant }: Screenshot, width: number): Buffer {
  const text = `${name} (${variant})`.replace(/[<&]/g, ' ');
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${CAPTION_HEIGHT}">
    <text y="20" font-family="sans-serif" font-size="17" fill="#fff">${text}</text></svg>`);
}

/** Writes `screenshots` side by side into `contact-sheet-<number>.jpg` files and returns their paths. */
export async function writeContactSheets(screenshots: Screenshot[], outputDirectory: string): Promise<string[]> {
  const rows: OverlayOptions[][] = [];
  let left = SHEET_WIDTH;
  for (const screenshot of screenshots) {
    const { data, info } = await sharp(screenshot.filePath)
      .resize({ height: CELL_HEIGHT, withoutEnlargement: true })
      .toBuffer({ resolveWithObject: true });
    if (left + info.width > SHEET_WIDTH) {
      rows.push([]);
      left = GAP;
    }
    const top = ((rows.length - 1) % ROWS_PER_SHEET) * ROW_HEIGHT;
    rows
      .at(-1)
      ?.push(
        { input: drawCaption(screenshot, info.width), left, top },
        { input: data, left, top: top + CAPTION_HEIGHT },
      );
    left += info.width + GAP;
  }

  const sheetPaths: string[] = [];
  while (rows.length > 0) {
    const sheetRows = rows.splice(0, ROWS_PER_SHEET);
    const sheetPath = path.join(outputDirectory, `contact-sheet-${sheetPaths.length + 1}.jpg`);
    const size = { width: SHEET_WIDTH, height: sheetRows.length * ROW_HEIGHT };
    await sharp({ create: { ...size, channels: 3, background: '#66666E' } })
      .composite(sheetRows.flat())
      .jpeg({ quality: 88 })
      .toFile(sheetPath);
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
}
