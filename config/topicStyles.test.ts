import { TOPIC_COLORS } from './topicStyles';

/** WCAG's relative luminance of `#RRGGBB`. */
function calculateLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

it.each(TOPIC_COLORS)('gives white a contrast of at least 4.5 on $name', ({ value }) => {
  expect(1.05 / (calculateLuminance(value) + 0.05)).toBeGreaterThanOrEqual(4.5);
});
