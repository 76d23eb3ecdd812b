import { execFile } from 'node:child_process';
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import sharp from 'sharp';

import type { NamedBuffer } from '../e2e/support/input-source';
import { drawLandscape, type Palette } from './draw-landscape';

export interface Samples {
  /** Returns `count` photos with distinct names. The first is in landscape orientation, the third in portrait. */
  getPhotos(count: number): NamedBuffer[];
  /** A PNG with transparency. */
  graphic: NamedBuffer;
  /** A video of 6 s. */
  video: NamedBuffer;
}

const PALETTES: Palette[] = [
  { zenith: '#2F4B8F', horizon: '#FFB784', sun: '#FFF3D6', land: '#2A1B3D' },
  { zenith: '#2B8BD0', horizon: '#DDF3F2', sun: '#FFFFFF', land: '#0E4238' },
  { zenith: '#D8483A', horizon: '#FFD58A', sun: '#FFF8E1', land: '#4A1726' },
  { zenith: '#0B1030', horizon: '#6C7FC4', sun: '#F1F4FF', land: '#070A1C' },
];
const CORPUS_PHOTO_NAMES = ['storefront.jpg', 'notes.jpg', 'iphone-13-portrait.heic', 'pixel-6-motion.jpg'];
const GRAPHIC_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1200">
  <circle cx="600" cy="420" r="320" fill="#FF7A3D" opacity="0.85"/>
  <circle cx="420" cy="740" r="320" fill="#2B8BD0" opacity="0.75"/>
  <circle cx="780" cy="740" r="320" fill="#2FA36B" opacity="0.75"/>
</svg>`;

async function generatePhoto(palette: Palette, index: number): Promise<NamedBuffer> {
  const [width, height] = index === 2 ? [1500, 2000] : [2000, 1500];
  const buffer = await sharp(Buffer.from(drawLandscape(width, height, palette, index + 1)))
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
    .toBuffer();
  return { name: 'landscape.jpg', buffer };
}

/** Returns a slow pan across `photo`. */
async function generateVideo(photo: Buffer, workDirectory: string): Promise<Buffer> {
  await mkdir(workDirectory, { recursive: true });
  const framePath = path.join(workDirectory, 'frame.jpg');
  const videoPath = path.join(workDirectory, 'video.mp4');
  await sharp(photo).resize(1000).toFile(framePath);
  // prettier-ignore
  await promisify(execFile)('ffmpeg', [
    '-loop', '1', '-framerate', '15', '-i', framePath, '-t', '6',
    '-vf', 'crop=640:480:t*60:120', '-pix_fmt', 'yuv420p', '-preset', 'ultrafast', '-g', '15', videoPath,
  ]);
  return readFile(videoPath);
}

async function readCorpusFile(corpusDirectory: string, name: string): Promise<NamedBuffer> {
  return { name, buffer: await readFile(path.join(corpusDirectory, 'camera', name)) };
}

/** Generates the sample files. With `corpusDirectory`, the photos and the video come from its `camera` directory. */
export async function createSamples(workDirectory: string, corpusDirectory: string | undefined): Promise<Samples> {
  const photos = await Promise.all(
    corpusDirectory
      ? CORPUS_PHOTO_NAMES.map((name) => readCorpusFile(corpusDirectory, name))
      : PALETTES.map(generatePhoto),
  );

  function getPhoto(index: number): NamedBuffer {
    const photo = photos[index % photos.length];
    if (!photo) throw new Error(`No sample photo at index ${index}`);
    return { name: `IMG_${4021 + index}${path.extname(photo.name)}`, buffer: photo.buffer };
  }

  return {
    getPhotos: (count) => Array.from({ length: count }, (_, index) => getPhoto(index)),
    graphic: { name: 'logo.png', buffer: await sharp(Buffer.from(GRAPHIC_SVG)).png().toBuffer() },
    video: corpusDirectory
      ? await readCorpusFile(corpusDirectory, 'tower.mp4')
      : { name: 'lake.mp4', buffer: await generateVideo(getPhoto(0).buffer, workDirectory) },
  };
}
