export const BMP_FILE_HEADER_BYTES = 14;
/** The size of BITMAPINFOHEADER. The older BITMAPCOREHEADER is shorter and has no resolution. */
export const BMP_INFO_HEADER_BYTES = 40;
/** The file offset of the horizontal and the vertical resolution, in pixels per meter. */
export const BMP_RESOLUTION_OFFSET = 38;

export function hasInfoHeader(data: Buffer): boolean {
  return data.readUInt32LE(BMP_FILE_HEADER_BYTES) >= BMP_INFO_HEADER_BYTES;
}
