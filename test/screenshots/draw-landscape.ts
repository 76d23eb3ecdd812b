export interface Palette {
  zenith: string;
  horizon: string;
  sun: string;
  land: string;
}

const RIDGE_COUNT = 5;
const RIDGE_POINT_COUNT = 160;

/** Returns a repeatable value from -1 to 1 that varies like a mountain ridge as `x` goes from 0 to 1. */
function computeRidgeOffset(x: number, seed: number): number {
  let offset = 0;
  for (let octave = 0; octave < 6; octave += 1) {
    const wave = Math.sin(x * 3.1 * 2.07 ** octave + seed * (octave + 1.7));
    offset += (1 - 2 * Math.abs(wave)) / 2.2 ** (octave + 1);
  }
  return offset;
}

function drawRidge(index: number, seed: number, width: number, waterLine: number, palette: Palette): string {
  const depth = (index + 1) / RIDGE_COUNT;
  const points = Array.from({ length: RIDGE_POINT_COUNT + 1 }, (_, pointIndex) => {
    const x = pointIndex / RIDGE_POINT_COUNT;
    const y = 0.58 + depth * 0.36 - computeRidgeOffset(x, seed + index * 2.3) * (0.34 - depth * 0.22);
    return `${x * width},${Math.min(1, y) * waterLine}`;
  });
  const outline = `0,${waterLine} ${points.join(' ')} ${width},${waterLine}`;
  return `<polygon points="${outline}" fill="${palette.horizon}"/>
    <polygon points="${outline}" fill="${palette.land}" opacity="${0.12 + depth * 0.86}"/>`;
}

/** Returns an SVG of mountains over a lake. `seed` varies the ridges and the sun's position. */
export function drawLandscape(width: number, height: number, palette: Palette, seed: number): string {
  const waterLine = height * 0.7;
  const sun = `cx="${width * (0.5 + 0.25 * Math.sin(seed))}" cy="${waterLine * 0.4}"`;
  const sunRadius = Math.min(width, height) * 0.07;
  const ridges = Array.from({ length: RIDGE_COUNT }, (_, index) => drawRidge(index, seed, width, waterLine, palette));
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="sky" x2="0" y2="0.75">
      <stop stop-color="${palette.zenith}"/><stop offset="1" stop-color="${palette.horizon}"/>
    </linearGradient>
    <radialGradient id="glow">
      <stop stop-color="${palette.sun}" stop-opacity="0.7"/><stop offset="1" stop-color="${palette.sun}" stop-opacity="0"/>
    </radialGradient>
    <linearGradient id="water" x2="0" y2="1">
      <stop stop-color="${palette.horizon}" stop-opacity="0.4"/><stop offset="1" stop-color="${palette.land}" stop-opacity="0.6"/>
    </linearGradient>
    <g id="scene">
      <rect width="${width}" height="${waterLine}" fill="url(#sky)"/>
      <circle ${sun} r="${sunRadius * 5}" fill="url(#glow)"/>
      <circle ${sun} r="${sunRadius}" fill="${palette.sun}"/>
      ${ridges.join('')}
    </g>
    <use href="#scene" transform="translate(0 ${waterLine * 1.5 - 1}) scale(1 -0.5)"/>
    <rect y="${waterLine}" width="${width}" height="${height - waterLine}" fill="url(#water)"/>
  </svg>`;
}
