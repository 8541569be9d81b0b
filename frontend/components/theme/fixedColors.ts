// These colours are the same in the light and the dark theme.

export const timerColors = {
  prepare: { background: '#151F2B', foreground: '#FFFFFF', track: '#FFFFFF2E' },
  work: { background: '#10B981', foreground: '#07130D', track: '#07130D29' },
  warning: { background: '#FBBF24', foreground: '#07130D', track: '#07130D29' },
  rest: { background: '#C81E32', foreground: '#FFFFFF', track: '#FFFFFF3D' },
  finished: { background: '#0B1118', foreground: '#FFFFFF', track: '#FFFFFF2E' },
} as const;

/** Gloves and corner posts in drawings. */
export const cornerFills = { red: '#E5384B', blue: '#2F6FED' } as const;

/** Backgrounds for white text. */
export const shareCardGradients = {
  emerald: ['#047857', '#04231A'],
  red: ['#C81E32', '#33060F'],
  blue: ['#1D56D2', '#0A1640'],
  night: ['#2C3948', '#070B10'],
} as const;

/** Darkens a photo under white text. */
export const photoOverlayGradient = ['#00000059', '#000000CC'] as const;

/** Prescribed by each provider's sign-in button guidelines. */
export const providerColors = {
  kakao: { background: '#FEE500', foreground: '#262200', border: '#FEE500' },
  naver: { background: '#03A94D', foreground: '#FFFFFF', border: '#03A94D' },
  google: { background: '#FFFFFF', foreground: '#1F1F1F', border: '#747775' },
  apple: { background: '#000000', foreground: '#FFFFFF', border: '#747775' },
} as const;

/** Kakao prescribes a black symbol, and a label of 85% black. */
export const KAKAO_SYMBOL_COLOR = '#000000';

export const googleLogoColors = {
  blue: '#4285F4',
  green: '#34A853',
  yellow: '#FBBC05',
  red: '#EA4335',
} as const;

export const monogramColors = [
  '#047857',
  '#0E7490',
  '#4F46E5',
  '#7E3AB8',
  '#B4306B',
  '#B45309',
  '#4D7C0F',
  '#475569',
] as const;

/** Returns a background for white initials that is always the same for `id`. */
export function getMonogramColor(id: string): string {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return monogramColors[checksum % monogramColors.length] ?? monogramColors[0];
}
