import { Platform } from 'react-native';

const LIGHT_COLORS = {
  background: '#F6F6F7',
  surface: '#FFFFFF',
  fill: '#EEEEF0',
  raised: '#FFFFFF',
  /** Floating bars. */
  elevated: '#FFFFFF',
  /** The selected item of a floating bar. */
  elevatedSelection: '#EEEEF0',
  text: '#17181A',
  textSecondary: '#5B5E66',
  separator: '#E4E5E9',
  /** The track of a slider or of a switch that is off. */
  track: '#DCDDE2',
  accent: '#C4450D',
  onAccent: '#FFFFFF',
  accentFill: '#FCEBE2',
  glow: '#FBD9C6',
  success: '#086751',
  warning: '#865700',
  warningFill: '#FBF0D9',
  danger: '#B42419',
  dangerFill: '#FBE7E5',
  /** Behind text and icons that are drawn over a picture. */
  scrim: '#000000B3',
  onScrim: '#FFFFFF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#09090B',
  surface: '#18181B',
  fill: '#252528',
  raised: '#3A3A3E',
  elevated: '#252528',
  elevatedSelection: '#3A3A3E',
  text: '#F3F3F5',
  textSecondary: '#A9AAB1',
  separator: '#2A2A2E',
  track: '#3A3A3E',
  accent: '#FF7A3D',
  onAccent: '#160A04',
  accentFill: '#33190C',
  glow: '#4A200A',
  success: '#69D9BB',
  warning: '#EFB757',
  warningFill: '#2E2410',
  danger: '#FF7467',
  dangerFill: '#331513',
  scrim: '#000000B3',
  onScrim: '#FFFFFF',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { thumbnail: 12, field: 16, card: 24, sheet: 30, capsule: 999 } as const;

export const SIZES = {
  primaryButton: 56,
  roundButton: 44,
  chip: 40,
  touchTarget: Platform.OS === 'android' ? 48 : 44,
  iconStroke: 1.75,
  sheetWidth: 540,
  /** The widest single column of content on a tablet. */
  contentWidth: 680,
} as const;

export const DURATIONS_MS = { short: 160, long: 280 } as const;
export const FLOATING_SHADOW = '0 6px 24px rgba(0, 0, 0, 0.12)';
