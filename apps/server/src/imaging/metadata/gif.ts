import { GIF_TRAILER, readGifBlocks } from '../containers/gif';

/** The application extensions that hold the loop count and the ICC profile. */
const IMAGE_APPLICATIONS = ['NETSCAPE2.0', 'ANIMEXTS1.0', 'ICCRGBG1012'];

/** Drops comments and application data such as XMP. GIF has no field for any allowlisted metadata. */
export function removeGifMetadata(data: Buffer): Buffer {
  const blocks = readGifBlocks(data).filter(
    ({ isImageData, application = '' }) => isImageData || IMAGE_APPLICATIONS.includes(application),
  );
  return Buffer.concat([...blocks.map(({ bytes }) => bytes), GIF_TRAILER]);
}
