/** The app's colour tokens, for the page and the email. */
export const LIGHT_PALETTE = {
  background: '#F6F6F7',
  surface: '#FFFFFF',
  fill: '#EEEEF0',
  text: '#17181A',
  textSecondary: '#5B5E66',
  accent: '#C4450D',
  onAccent: '#FFFFFF',
  glow: '#FBD9C6',
  success: '#086751',
  warning: '#865700',
  warningFill: '#FBF0D9',
  danger: '#B42419',
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  background: '#09090B',
  surface: '#18181B',
  fill: '#252528',
  text: '#F3F3F5',
  textSecondary: '#A9AAB1',
  accent: '#FF7A3D',
  onAccent: '#160A04',
  glow: '#4A200A',
  success: '#69D9BB',
  warning: '#EFB757',
  warningFill: '#2E2410',
  danger: '#FF7467',
};
