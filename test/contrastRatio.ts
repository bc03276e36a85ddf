/** Relative luminance as defined by WCAG 2. */
function calculateLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

export function calculateContrastRatio(firstColor: string, secondColor: string): number {
  const ratio = (calculateLuminance(firstColor) + 0.05) / (calculateLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}
