import palette from '../theme/palette.json';
import type { ThemeColors } from '../theme/theme';

type ColorPair = [foreground: keyof ThemeColors, background: keyof ThemeColors];

const TONES = [
  'danger',
  'warning',
  'success',
  'info',
  'highlight',
  'neutral',
] as const;
const PAGE_SURFACES = ['background', 'card'] as const;

const TEXT_PAIRS: ColorPair[] = [
  ...PAGE_SURFACES.flatMap((surface): ColorPair[] => [
    ['foreground', surface],
    ['mutedForeground', surface],
    ['primary', surface],
    ['destructive', surface],
    ...TONES.map((tone): ColorPair => [`${tone}Foreground`, surface]),
  ]),
  ...TONES.map((tone): ColorPair => [`${tone}Foreground`, tone]),
  ...TONES.map((tone): ColorPair => ['foreground', tone]),
  ['foreground', 'muted'],
  ['mutedForeground', 'muted'],
  ['primaryForeground', 'primary'],
  ['destructiveForeground', 'destructive'],
  ['scrimForeground', 'scrim'],
];

const GRAPHIC_PAIRS = PAGE_SURFACES.flatMap((surface): ColorPair[] => [
  ['input', surface],
  ['sourceBuilding', surface],
  ['sourcePersonal', surface],
  ['sourceNotice', surface],
  ['sourceVote', surface],
]);

function computeLuminance(hexColor: string): number {
  const linearize = (offset: number) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linearize(1) + 0.7152 * linearize(3) + 0.0722 * linearize(5);
}

function computeContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palette))('the %s palette', (_scheme, colors) => {
  const findPairsBelow = (pairs: ColorPair[], minimumRatio: number) =>
    pairs.filter(
      ([foreground, background]) =>
        computeContrastRatio(colors[foreground], colors[background]) <
        minimumRatio,
    );

  test('gives text the WCAG AA contrast of 4.5', () => {
    expect(findPairsBelow(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test('gives outlines and calendar dots the WCAG AA contrast of 3', () => {
    expect(findPairsBelow(GRAPHIC_PAIRS, 3)).toEqual([]);
  });
});
