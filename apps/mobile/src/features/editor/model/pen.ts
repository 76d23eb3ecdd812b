export const MARK_COLOR_NAMES = ['white', 'black', 'navy', 'red', 'yellow', 'green', 'blue'] as const;

/** The colours of marks. They belong to the picture, so they do not follow the theme. */
export const MARK_COLORS: Record<(typeof MARK_COLOR_NAMES)[number], string> = {
  white: '#FFFFFF',
  black: '#111111',
  navy: '#16214D',
  red: '#E5484D',
  yellow: '#FFA01C',
  green: '#30A46C',
  blue: '#3E63DD',
};

/** Fractions of the long side of the crop, so that a pen looks the same on a picture of any resolution. */
export const PEN_WIDTHS = [0.003, 0.007, 0.014, 0.035] as const;
