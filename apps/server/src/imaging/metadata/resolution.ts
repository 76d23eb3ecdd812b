const METERS_PER_INCH = 0.0254;

export function convertToPixelsPerMeter(dpi: number): number {
  return Math.round(dpi / METERS_PER_INCH);
}

export function convertToDpi(pixelsPerMeter: number): number {
  return Math.round(pixelsPerMeter * METERS_PER_INCH);
}
