import { darkColors, lightColors, tones, type ColorName } from './colors';
import { monogramColors, shareCardGradients, timerColors } from './fixedColors';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

type ColorPair = [foreground: ColorName, background: ColorName];

const textPairs: ColorPair[] = [
  ['onPrimary', 'primary'],
  ['onBand', 'band'],
  ...Object.values(tones).flatMap(({ foreground, tint }): ColorPair[] => [
    [foreground, 'background'],
    [foreground, 'surface'],
    [foreground, 'surfaceMuted'],
    [foreground, tint],
    ['text', tint],
    ['textSecondary', tint],
    ['onSolid', foreground],
  ]),
];

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('keeps text readable in the %s theme', (_name, colors) => {
  const failingPairs = textPairs.filter(
    ([foreground, background]) =>
      getContrast(colors[foreground], colors[background]) < MIN_TEXT_CONTRAST,
  );
  expect(failingPairs).toEqual([]);
});

it.each(Object.entries(timerColors))('keeps the timer readable in the %s phase', (_name, phase) => {
  expect(getContrast(phase.foreground, phase.background)).toBeGreaterThan(MIN_TEXT_CONTRAST);
});

it('keeps white text readable on share cards and monograms', () => {
  const backgrounds = [...Object.values(shareCardGradients).flat(), ...monogramColors];
  expect(
    backgrounds.filter((color) => getContrast(lightColors.white, color) < MIN_TEXT_CONTRAST),
  ).toEqual([]);
});
