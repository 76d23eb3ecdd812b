// Renders the app's icons and splash image into apps/mobile/assets: npx tsx dev/render-icons.ts
import path from 'node:path';

import sharp from 'sharp';

const ASSET_DIRECTORY = path.resolve(import.meta.dirname, '../apps/mobile/assets');
const SIDE_PX = 1024;

const SKY = `<linearGradient id="sky" gradientUnits="userSpaceOnUse" x1="0" y1="0" x2="0" y2="100">
    <stop stop-color="#F8571F"/><stop offset="0.45" stop-color="#FF7A3D"/><stop offset="0.9" stop-color="#FFC07A"/>
  </linearGradient>
  <rect x="-25" y="-25" width="150" height="150" fill="url(#sky)"/>`;

const HILLS = `<path d="M-25 100 17 69l22 17 15-7 16 8 16-12 39 25v25H-25z" fill="#7A2836"/>
  <path d="M-25 103C0 92 18 84 42 90s44 3 83-10v45H-25z" fill="#35142A"/>`;

/** A windmill whose sails are made of pixels. */
function drawWindmill(centerY: number, scale: number): string {
  const sail = `<rect x="-1.3" y="-12" width="2.6" height="12"/>
    <rect x="-4.5" y="-18" width="9" height="9" rx="2.2"/><rect x="-7" y="-33.5" width="14" height="14" rx="3.4"/>`;
  const sails = [45, 135, 225, 315].map((angle) => `<g transform="rotate(${angle})">${sail}</g>`);
  return `<g transform="translate(50 ${centerY}) scale(${scale})" fill="#FFF6E6">${sails.join('')}<circle r="3.8"/></g>`;
}

function drawTower(hubY: number): string {
  return `<path d="M44 ${hubY}a6 6 0 0 1 12 0L62 100H38z" fill="#35142A"/>`;
}

function drawWidgetTile(index: number): string {
  const x = 6 + index * 79;
  return `<rect x="${x}" y="6" width="73" height="76" rx="16" fill="#FFFFFF"/>
    <rect x="${x + 25.5}" y="22" width="22" height="22" rx="6" fill="none" stroke="#C4450D" stroke-width="2"/>
    <rect x="${x + 14.5}" y="55" width="44" height="8" rx="4" fill="#DCDDE2"/>`;
}

async function renderImage(name: string, viewBox: string, content: string, isOpaque = false): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
  const image = sharp(Buffer.from(svg)).resize({ width: SIDE_PX });
  await (isOpaque ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toFile(path.join(ASSET_DIRECTORY, `${name}.png`));
}

const icon = `${SKY}${HILLS}${drawTower(42)}${drawWindmill(42, 1)}`;
// A launcher shows the middle two thirds of an adaptive layer.
const adaptiveViewBox = '-25 -25 150 150';

// The App Store refuses an icon with an alpha channel.
await renderImage('icon', '0 0 100 100', icon, true);
await renderImage('adaptive-background', adaptiveViewBox, `${SKY}${HILLS}${drawTower(47)}`, true);
await renderImage('adaptive-foreground', adaptiveViewBox, drawWindmill(47, 0.95));
await renderImage(
  'splash',
  '0 0 100 100',
  `<clipPath id="tile"><rect width="100" height="100" rx="23"/></clipPath><g clip-path="url(#tile)">${icon}</g>`,
);
await renderImage(
  'widget-preview',
  '0 0 322 88',
  `<rect width="322" height="88" rx="22" fill="#F6F6F7"/>${[0, 1, 2, 3].map(drawWidgetTile).join('')}`,
);
