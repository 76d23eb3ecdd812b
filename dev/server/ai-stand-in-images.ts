import { createHash } from 'node:crypto';

import type { Dimensions } from '@pixmill/contract/resize';
import sharp from 'sharp';

interface Palette {
  keywords: RegExp;
  zenith: string;
  horizon: string;
  sun: string;
  ridge: string;
}

const SUNSET: Palette = {
  keywords: /sunset|golden|dusk|warm/i,
  zenith: '#43306b',
  horizon: '#ff9a56',
  sun: '#fff1c9',
  ridge: '#2b1233',
};
const PALETTES: Palette[] = [
  SUNSET,
  { keywords: /night|moon|star|neon/i, zenith: '#070b24', horizon: '#4a5fb5', sun: '#f2f4ff', ridge: '#060818' },
  { keywords: /snow|winter|ice/i, zenith: '#5b8fd0', horizon: '#eaf3fb', sun: '#ffffff', ridge: '#24466f' },
  { keywords: /forest|green|spring/i, zenith: '#3f9aa5', horizon: '#f6efc4', sun: '#fffdf0', ridge: '#0b3531' },
  {
    keywords: /sunrise|dawn|pink|watercolou?r/i,
    zenith: '#7d84d6',
    horizon: '#ffd0bd',
    sun: '#fffaf0',
    ridge: '#3a2b66',
  },
];

const RIDGE_COUNT = 5;
const RIDGE_POINT_COUNT = 160;
/** The fraction of the height at which the lake begins. */
const SHORELINE = 0.72;
/** The word SAMPLE as strokes in a 136 x 20 box, so that the mark needs no font on the host. */
const SAMPLE_LETTERING =
  'M14 3C11-1.5 1-1 1 5S15 9 15 15 3 21.5 0 17M23 20 31 0 39 20M26 14H36M48 20V0L57 15 66 0V20' +
  'M77 20V0H85A6 6 0 0 1 85 12H77M100 0V20H113M135 0H122V20H135M122 10H133';

/** Returns a generator of fractions from 0 to 1 that depends only on `seed`. */
function createRandom(seed: string): () => number {
  let callCount = 0;
  return () => createHash('sha256').update(`${seed}:${callCount++}`).digest().readUInt32BE() / 2 ** 32;
}

function selectPalette(prompt: string): Palette {
  const fallbackIndex = Math.floor(createRandom(prompt)() * PALETTES.length);
  return PALETTES.find(({ keywords }) => keywords.test(prompt)) ?? PALETTES[fallbackIndex] ?? SUNSET;
}

/** Off centre, where the divider of the app's before/after view does not cut it. */
function drawSampleMark({ width, height }: Dimensions): string {
  const scale = Math.min(width, height) / 640;
  return `<g transform="translate(${width * 0.74 - 92 * scale} ${height * 0.78 - 26 * scale}) scale(${scale})">
    <rect width="184" height="52" rx="26" fill="#000" fill-opacity="0.6" stroke="#fff" stroke-opacity="0.5"/>
    <path transform="translate(24 16)" d="${SAMPLE_LETTERING}" fill="none" stroke="#fff" stroke-width="3"
      stroke-linecap="round" stroke-linejoin="round"/></g>`;
}

function drawRidge({ width, height }: Dimensions, ridgeIndex: number, palette: Palette, random: () => number): string {
  const nearness = (ridgeIndex + 1) / RIDGE_COUNT;
  const waves = [5, 11, 23, 51].map((frequency) => ({ frequency, phase: random() * 2 * Math.PI }));
  const points = Array.from({ length: RIDGE_POINT_COUNT + 1 }, (_, pointIndex) => {
    const position = pointIndex / RIDGE_POINT_COUNT;
    const relief = waves.reduce(
      (sum, { frequency, phase }) =>
        sum + (1 - Math.abs(Math.sin((position * frequency * width) / height / 2 + phase))) / frequency,
      0,
    );
    const valley = 0.25 + 1.5 * Math.abs(position - 0.5);
    const elevation =
      (0.2 - 0.19 * nearness + relief * (0.75 - 0.35 * nearness)) * (1 - nearness * 0.4 + nearness * 0.4 * valley);
    return `${position * width},${(SHORELINE - elevation) * height}`;
  });
  const outline = `0,${SHORELINE * height} ${points.join(' ')} ${width},${SHORELINE * height}`;
  return `<polygon points="${outline}" fill="${palette.horizon}"/>
    <polygon points="${outline}" fill="url(#ridge)" opacity="${0.12 + 0.88 * nearness}"/>`;
}

function createSvg({ width, height }: Dimensions, content: string): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`);
}

/** Draws a mountain lake whose colours and ridges follow from `prompt`, marked as a sample. Returns a PNG. */
export function drawSampleImage(prompt: string, dimensions: Dimensions): Promise<Buffer> {
  const { width, height } = dimensions;
  const palette = selectPalette(prompt);
  const random = createRandom(prompt);
  const shoreline = SHORELINE * height;
  const sunRadius = Math.min(width, height) * 0.085;
  const sunCenter = `cx="${width * (0.35 + 0.3 * random())}" cy="${height * 0.33}"`;
  const ridges = Array.from({ length: RIDGE_COUNT }, (_, index) => drawRidge(dimensions, index, palette, random));
  const svg = createSvg(
    dimensions,
    `<linearGradient id="sky" x2="0" y2="0.75"><stop stop-color="${palette.zenith}"/><stop offset="1" stop-color="${palette.horizon}"/></linearGradient>
    <linearGradient id="ridge" x2="0" y2="1"><stop stop-color="${palette.ridge}"/><stop offset="1" stop-color="${palette.ridge}" stop-opacity="0.8"/></linearGradient>
    <linearGradient id="lake" x2="0" y2="1"><stop stop-color="${palette.horizon}" stop-opacity="0.3"/><stop offset="1" stop-color="${palette.zenith}" stop-opacity="0.6"/></linearGradient>
    <radialGradient id="glow"><stop stop-color="${palette.sun}" stop-opacity="0.55"/><stop offset="1" stop-color="${palette.sun}" stop-opacity="0"/></radialGradient>
    <g id="scene"><rect width="${width}" height="${shoreline + 1}" fill="url(#sky)"/>
      <circle ${sunCenter} r="${sunRadius * 3.6}" fill="url(#glow)"/><circle ${sunCenter} r="${sunRadius}" fill="${palette.sun}"/>
      ${ridges.join('')}</g>
    <use href="#scene" transform="translate(0 ${shoreline * 1.6}) scale(1 -0.6)"/>
    <rect y="${shoreline}" width="${width}" height="${height}" fill="url(#lake)"/>
    ${drawSampleMark(dimensions)}`,
  );
  return sharp(svg).png({ compressionLevel: 1 }).toBuffer();
}

/** Grades the colours of `source` according to `prompt` and marks it as a sample. Returns a PNG. */
export function drawSampleEdit(source: Buffer, prompt: string, dimensions: Dimensions): Promise<Buffer> {
  const { zenith, horizon } = selectPalette(prompt);
  const grade = createSvg(
    dimensions,
    `<linearGradient id="grade" x2="0" y2="1"><stop stop-color="${zenith}"/><stop offset="0.7" stop-color="${horizon}"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#grade)" opacity="0.9"/>`,
  );
  return sharp(source)
    .resize({ ...dimensions, fit: 'fill' })
    .composite([{ input: grade, blend: 'overlay' }, { input: createSvg(dimensions, drawSampleMark(dimensions)) }])
    .png({ compressionLevel: 1 })
    .toBuffer();
}
