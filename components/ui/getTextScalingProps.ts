import type { ReactNode } from 'react';
import { Platform, type ScaledSize, type TextProps } from 'react-native';

import { TYPOGRAPHY, type TextVariant } from '@/config/theme';
import { insertSoftHyphens } from '@/utils/insertSoftHyphens';

type WindowSize = Pick<ScaledSize, 'width' | 'fontScale'>;

// Large titles scale less than body text, as the system's own do.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  screenTitle: 1.3,
  heading: 1.4,
  cardTitle: 1.55,
  rowTitle: 1.8,
};

/** Screen titles span the screen. Other text may sit in a card, beside an icon. */
const LINE_INSETS: Partial<Record<TextVariant, number>> = { screenTitle: 56, heading: 56 };
const DEFAULT_LINE_INSET = 112;
/** Average character widths, as a ratio of the font size. */
const CHARACTER_WIDTH_RATIOS: Partial<Record<TextVariant, number>> = { label: 0.6, overline: 0.72 };
const DEFAULT_CHARACTER_WIDTH_RATIO = 0.54;
/** A word that needs a smaller size than this breaks instead. */
const MIN_FITTED_FONT_SIZE = 18;
/** Longer text, titles aside, is a paragraph, which must scale as its neighbours do. */
const MAX_FITTED_TEXT_LENGTH = 80;
/** At the regular text size, a title's word of this length may not fit beside a picture. */
const LONG_WORD_PATTERN = /[^\s-]{15}/;
/** Line widths are estimates, so a word that fills this much of one may overflow it. */
const MAX_UNBROKEN_LINE_FRACTION = 0.85;

/** The characters that fit a line at a font size of one point. */
function calculateLineCapacity(variant: TextVariant, windowWidth: number): number {
  const lineWidth = windowWidth - (LINE_INSETS[variant] ?? DEFAULT_LINE_INSET);
  return lineWidth / (CHARACTER_WIDTH_RATIOS[variant] ?? DEFAULT_CHARACTER_WIDTH_RATIO);
}

function calculateWordFitScale(text: string, variant: TextVariant, windowWidth: number): number {
  const longestWordLength = Math.max(1, ...text.split(/[\s-]/).map((word) => word.length));
  const fittedFontSize = calculateLineCapacity(variant, windowWidth) / longestWordLength;
  return Math.max(1, Math.max(fittedFontSize, MIN_FITTED_FONT_SIZE) / TYPOGRAPHY[variant].fontSize);
}

/** Keeps text from breaking inside a word. React Native hyphenates only on Android. */
export function getTextScalingProps(
  variant: TextVariant,
  children: ReactNode,
  { width, fontScale }: WindowSize,
): Pick<TextProps, 'maxFontSizeMultiplier' | 'android_hyphenationFrequency'> {
  const maxFontScale = MAX_FONT_SCALES[variant];
  if (fontScale <= 1) {
    const isTitle = maxFontScale !== undefined && typeof children === 'string';
    return isTitle && LONG_WORD_PATTERN.test(children)
      ? { maxFontSizeMultiplier: maxFontScale, android_hyphenationFrequency: 'normal' }
      : { maxFontSizeMultiplier: maxFontScale };
  }
  const canFitWords =
    typeof children === 'string' &&
    variant !== 'prose' &&
    (maxFontScale !== undefined || children.length <= MAX_FITTED_TEXT_LENGTH);
  return {
    android_hyphenationFrequency: 'normal',
    maxFontSizeMultiplier: canFitWords
      ? Math.min(calculateWordFitScale(children, variant, width), maxFontScale ?? Infinity)
      : maxFontScale,
  };
}

/** Adds soft hyphens to the words that may not fit a line, except where the system hyphenates. */
export function hyphenateText(variant: TextVariant, text: string, windowSize: WindowSize): string {
  if (Platform.OS === 'android') return text;
  const { maxFontSizeMultiplier } = getTextScalingProps(variant, text, windowSize);
  const fontScale = Math.min(windowSize.fontScale, maxFontSizeMultiplier ?? Infinity);
  const fontSize = TYPOGRAPHY[variant].fontSize * fontScale;
  const lineLength = calculateLineCapacity(variant, windowSize.width) / fontSize;
  return insertSoftHyphens(text, lineLength * MAX_UNBROKEN_LINE_FRACTION);
}
