import { calculateContrastRatio } from '@/test/contrastRatio';

import { getTheme, type ColorName } from './theme';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLORS: ColorName[] = ['text', 'textSecondary', 'accentText', 'success', 'danger'];
const BACKGROUND_COLORS: ColorName[] = ['background', 'surface', 'surfaceMuted'];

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
