import { calculateGuidance, type Guidance } from '@/utils/navigation/guidance';
import type { MeasuredRoute } from '@/utils/navigation/measuredRoute';

import { useNavigationValue } from './useNavigationSession';

export function useGuidance(route: MeasuredRoute): Guidance {
  return calculateGuidance(route, useNavigationValue(({ progressM }) => progressM) ?? 0);
}
