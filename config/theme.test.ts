import { getTheme, type ColorName } from './theme';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLORS: ColorName[] = ['text', 'textSecondary', 'accentText', 'success', 'danger'];
const BACKGROUND_COLORS: ColorName[] = ['background', 'surface', 'surfaceMuted'];

/** Relative luminance as defined by WCAG 2. */
function calculateLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function calculateContrastRatio(firstColor: string, secondColor: string): number {
  const ratio = (calculateLuminance(firstColor) + 0.05) / (calculateLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['light', false],
  ['light', true],
  ['dark', false],
  ['dark', true],
] as const)('the %s theme with isRemembrance %s', (scheme, isRemembrance) => {
  const { colors } = getTheme(scheme, isRemembrance);

  test('text meets WCAG AA on every background', () => {
    const ratios = TEXT_COLORS.flatMap((text) =>
      BACKGROUND_COLORS.map((background) =>
        calculateContrastRatio(colors[text], colors[background]),
      ),
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test('the label of a filled button meets WCAG AA', () => {
    const ratio = calculateContrastRatio(colors.onAccent, colors.accentFill);
    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
