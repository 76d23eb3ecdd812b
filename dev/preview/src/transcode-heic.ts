import { HeifDecoder } from 'libheif-js/wasm-bundle';

const HEIC_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx', 'mif1', 'msf1'];
/** A larger image exhausts the WebAssembly heap. */
const MAX_DECODED_PIXEL_COUNT = 64_000_000;

/**
 * Returns a JPEG or PNG of a HEIC image, which phones draw and Chromium does not. Returns undefined if `blob` is not a
 * HEIC image that the decoder can read.
 */
export async function transcodeHeic(blob: Blob): Promise<Blob | undefined> {
  const header = await blob.slice(4, 12).text();
  if (!HEIC_BRANDS.some((brand) => header === `ftyp${brand}`)) return undefined;

  const images = new HeifDecoder().decode(new Uint8Array(await blob.arrayBuffer()));
  try {
    const image = images.find((candidate) => candidate.is_primary());
    if (!image || image.get_width() * image.get_height() > MAX_DECODED_PIXEL_COUNT) return undefined;

    const canvas = new OffscreenCanvas(image.get_width(), image.get_height());
    const pixels = await new Promise<ImageData | null>((resolve) => {
      image.display(new ImageData(canvas.width, canvas.height), resolve);
    });
    if (!pixels) return undefined;
    canvas.getContext('2d')?.putImageData(pixels, 0, 0);
    return await canvas.convertToBlob({ type: image.has_alpha_channel() ? 'image/png' : 'image/jpeg', quality: 0.95 });
  } finally {
    for (const image of images) image.free();
  }
}
