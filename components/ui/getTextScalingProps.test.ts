import { Platform } from 'react-native';

import { getTextScalingProps, hyphenateText } from './getTextScalingProps';

const LARGE_TEXT_WINDOW = { width: 360, fontScale: 2 };

const getMaxScale = (variant: 'label' | 'heading' | 'prose', text: string) =>
  getTextScalingProps(variant, text, LARGE_TEXT_WINDOW).maxFontSizeMultiplier;

test('short words scale to 200%', () => {
  expect(getMaxScale('label', 'Tour starten')).toBeGreaterThanOrEqual(2);
});

test('a long word lowers the maximum scale', () => {
  expect(getMaxScale('label', 'Im Nationalsozialismus')).toBeCloseTo(1.45, 1);
});

test('a word that fits no line keeps a size of 18 points', () => {
  expect(getMaxScale('label', 'x'.repeat(80))).toBe(18 / 15);
});

test('a title never falls below its regular size', () => {
  expect(getMaxScale('heading', 'x'.repeat(80))).toBe(1);
});

test('reading text scales without a limit', () => {
  expect(getMaxScale('prose', 'Nationalsozialismus')).toBeUndefined();
});

test('a paragraph scales without a limit', () => {
  expect(getMaxScale('label', 'Im Nationalsozialismus '.repeat(4))).toBeUndefined();
});

test.each([
  [1, undefined],
  [2, 'normal'],
])('at a font scale of %d, the hyphenation frequency is %s', (fontScale, expectedFrequency) => {
  const props = getTextScalingProps('body', 'Text', { width: 360, fontScale });

  expect(props.android_hyphenationFrequency).toBe(expectedFrequency);
});

test('a title with a long word is hyphenated at the regular text size', () => {
  const props = getTextScalingProps('rowTitle', 'Arbeiterbildungsverein', {
    width: 360,
    fontScale: 1,
  });

  expect(props.android_hyphenationFrequency).toBe('normal');
});

describe('soft hyphens', () => {
  const showHyphens = (text: string, fontScale = 2) =>
    hyphenateText('prose', text, { width: 360, fontScale }).replaceAll('\u00AD', '|');

  afterEach(() => jest.restoreAllMocks());

  test.each([
    'Verfolgung im National|sozialismus',
    'Konzen|tra|tions|lager',
    'Fischer|feld|straße 13',
    'Bombenan|griffe',
  ])('mark the syllables of the long word in "%s"', (expectedText) => {
    expect(showHyphens(expectedText.replaceAll('|', ''))).toBe(expectedText);
  });

  test('are left out of a word that fits a line', () => {
    expect(showHyphens('Nationalsozialismus', 1)).toBe('Nationalsozialismus');
  });

  test('are left out on Android, which hyphenates by itself', () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(showHyphens('Nationalsozialismus')).toBe('Nationalsozialismus');
  });
});
