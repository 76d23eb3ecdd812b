/** The colour description of an `nclx` box, as ITU-T H.273 code points. */
export interface NclxColor {
  primaries: number;
  transfer: number;
  matrix: number;
  isFullRange: boolean;
}

type HdrTransfer = 'hlg' | 'pq';

const HDR_TRANSFERS: Record<number, HdrTransfer> = { 16: 'pq', 18: 'hlg' };
const ZSCALE_TRANSFERS: Record<HdrTransfer, string> = { pq: 'smpte2084', hlg: 'arib-std-b67' };
/** BT.601 (5 and 6) is absent because phones put that label on sRGB pixels. */
const WIDE_PRIMARIES: Record<number, string> = { 9: 'bt2020', 11: 'smpte431', 12: 'smpte432' };
const MATRICES: Record<number, { scale: string; zscale: string }> = {
  1: { scale: 'bt709', zscale: 'bt709' },
  5: { scale: 'bt601', zscale: 'bt470bg' },
  6: { scale: 'bt601', zscale: 'smpte170m' },
  9: { scale: 'bt2020', zscale: 'bt2020nc' },
};

/** ITU-R BT.2408's HDR reference white, which becomes SDR white. */
const REFERENCE_WHITE_NITS = 203;
const PEAK_NITS = 1000;
const SRGB_TRANSFER = 'iec61966-2-1';
/** swscale's default path is up to 2 levels too dark. These flags give libheif's pixels for 15% more time. */
const EXACT_SCALE_FILTER = 'scale=flags=neighbor+accurate_rnd+full_chroma_int';

/**
 * Returns the filter chain that tone-maps HDR frames to sRGB, as `gbrp`. The frames' matrix, range and primaries tags
 * must be set. The peak is fixed so that every tile and frame gets the same curve.
 */
export function getToneMapFilter(transfer: HdrTransfer): string {
  return [
    `zscale=transferin=${ZSCALE_TRANSFERS[transfer]}:transfer=linear:npl=${REFERENCE_WHITE_NITS}`,
    'format=gbrpf32le',
    'zscale=primaries=bt709',
    `tonemap=mobius:desat=0:peak=${(PEAK_NITS / REFERENCE_WHITE_NITS).toFixed(2)}`,
    `zscale=transfer=${SRGB_TRANSFER}:range=full`,
    'format=gbrp',
  ].join(',');
}

/** Returns true if the pixels must be converted to sRGB. An ICC profile overrides `color` unless it is HDR. */
export function needsSrgbConversion(color: NclxColor | undefined, hasIccProfile: boolean): color is NclxColor {
  if (!color) return false;
  return color.transfer in HDR_TRANSFERS || (!hasIccProfile && color.primaries in WIDE_PRIMARIES);
}

/** Returns the filter chain that converts YUV or RGB (matrix 0) frames described by `color` to sRGB. */
export function getSrgbConversionFilter(color: NclxColor): string {
  const matrix = color.matrix === 0 ? 'gbr' : (MATRICES[color.matrix]?.zscale ?? 'smpte170m');
  const primaries = WIDE_PRIMARIES[color.primaries] ?? 'bt709';
  const tags = `setparams=colorspace=${matrix}:range=${getRangeName(color)}:color_primaries=${primaries}`;
  const hdrTransfer = HDR_TRANSFERS[color.transfer];
  if (hdrTransfer) return `${tags},${getToneMapFilter(hdrTransfer)}`;
  return `${tags},zscale=transferin=${SRGB_TRANSFER}:transfer=${SRGB_TRANSFER}:primaries=bt709:range=full,format=gbrp`;
}

/** Returns the filter that converts YUV to RGB with the matrix and range of `color`, or else of the bitstream. */
export function getRgbConversionFilter(color: NclxColor | undefined): string {
  if (!color) return EXACT_SCALE_FILTER;
  return `${EXACT_SCALE_FILTER}:in_color_matrix=${MATRICES[color.matrix]?.scale ?? 'auto'}:in_range=${getRangeName(color)}`;
}

function getRangeName(color: NclxColor): string {
  return color.isFullRange ? 'pc' : 'tv';
}
