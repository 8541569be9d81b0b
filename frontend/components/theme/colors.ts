export const lightColors = {
  background: '#F3F7F4',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EFEB',
  border: '#E0E8E2',
  borderStrong: '#84928A',
  text: '#16201A',
  textSecondary: '#56645B',
  primary: '#10B981',
  onPrimary: '#07130D',
  primaryText: '#047857',
  primaryTint: '#DFF5EB',
  danger: '#BE3320',
  dangerTint: '#FCEAE6',
  warning: '#9A5400',
  warningTint: '#FDF0D5',
  info: '#1D56D2',
  infoTint: '#E5EDFD',
  cornerRed: '#C81E32',
  cornerRedTint: '#FDE9EB',
  cornerBlue: '#1D56D2',
  cornerBlueTint: '#E5EDFD',
  /** Text on a fill of `danger`, `warning`, `info` or a corner colour. */
  onSolid: '#FFFFFF',
  band: '#066A4D',
  onBand: '#FFFFFF',
  scrim: '#050A0E99',
  white: '#FFFFFF',
  black: '#000000',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0B1118',
  surface: '#151F2B',
  surfaceMuted: '#222E3D',
  border: '#283544',
  borderStrong: '#6B7A89',
  text: '#F4F7F5',
  textSecondary: '#A6B1B3',
  primary: '#34D981',
  primaryText: '#34D981',
  primaryTint: '#14352D',
  danger: '#F98585',
  dangerTint: '#3A2129',
  warning: '#FBBF24',
  warningTint: '#382F1A',
  info: '#72B0FB',
  infoTint: '#182D48',
  cornerRed: '#FF7F8A',
  cornerRedTint: '#3D1F2A',
  cornerBlue: '#72B0FB',
  cornerBlueTint: '#182D48',
  onSolid: '#0B1118',
  band: '#123A2E',
  scrim: '#000000A6',
};

export const tones = {
  neutral: { foreground: 'textSecondary', tint: 'surfaceMuted' },
  primary: { foreground: 'primaryText', tint: 'primaryTint' },
  danger: { foreground: 'danger', tint: 'dangerTint' },
  warning: { foreground: 'warning', tint: 'warningTint' },
  info: { foreground: 'info', tint: 'infoTint' },
  red: { foreground: 'cornerRed', tint: 'cornerRedTint' },
  blue: { foreground: 'cornerBlue', tint: 'cornerBlueTint' },
} as const satisfies Record<string, { foreground: ColorName; tint: ColorName }>;

export type Tone = keyof typeof tones;

/** Shades of the training grid, from no minutes to the most. */
export const heatmaps = {
  light: ['#E9EFEB', '#B5EBD3', '#5FD6A5', '#10B981', '#047857'],
  dark: ['#222E3D', '#17513B', '#1C7F52', '#27AE69', '#4BEB97'],
} as const;
