/** Appends an alpha channel to `hexColor` (`#RRGGBB`). `opacity` ranges from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
