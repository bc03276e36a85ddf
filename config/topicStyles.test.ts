import { calculateContrastRatio } from '@/test/contrastRatio';

import { PIN_FOREGROUND_COLOR, TOPIC_COLORS } from './topicStyles';

it.each(TOPIC_COLORS)('gives white a contrast of at least 4.5 on $name', ({ value }) => {
  expect(calculateContrastRatio(PIN_FOREGROUND_COLOR, value)).toBeGreaterThanOrEqual(4.5);
});
