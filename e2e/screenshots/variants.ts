const LANGUAGES = ['en', 'de'] as const;
const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 360, height: 780 },
  { width: 430, height: 932 },
];

const FONT_SCALE = process.env.FONT_SCALE ?? '1';
const PIXEL_RATIO = process.env.PIXEL_RATIO ?? '1';
const VARIANT = process.env.VARIANT ?? '';

export const DISPLAY_SETTINGS = { fontScale: Number(FONT_SCALE), pixelRatio: Number(PIXEL_RATIO) };

/** The combinations whose name, such as `de-360-dark`, matches the pattern in VARIANT. */
export const VARIANTS = LANGUAGES.flatMap((language) =>
  VIEWPORTS.flatMap((viewport) =>
    COLOR_SCHEMES.map((colorScheme) => ({
      name: `${language}-${viewport.width}-${colorScheme}${FONT_SCALE === '1' ? '' : `-text${FONT_SCALE}x`}`,
      language,
      colorScheme,
      viewport,
    })),
  ),
).filter(({ name }) => new RegExp(VARIANT).test(name));

export type Variant = (typeof VARIANTS)[number];

if (VARIANTS.length === 0) {
  throw new Error(`VARIANT=${VARIANT} matches no variant name, such as de-360-dark`);
}
