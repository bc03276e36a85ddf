import { useTranslation } from 'react-i18next';

import type { MapScan } from '@/types/mapScans';
import { joinLabels } from '@/utils/joinLabels';

import { useFormatters } from '../useFormatters';

export function useAlignmentLabels({ points, problem }: MapScan) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const formatError = (errorM: number) => t('mapScans.error', { metres: formatNumber(errorM) });

  const errorsM = points.flatMap(({ errorM }) => errorM ?? []).sort((left, right) => left - right);
  const medianErrorM = errorsM[Math.floor(errorsM.length / 2)];
  const problemPointNumbers = points.flatMap(({ id }, index) =>
    problem?.pointIds.includes(id) ? [index + 1] : [],
  );

  return {
    formatError,
    /** Such as "4 points · ±18 m". */
    summary: joinLabels(
      t('mapScans.pointCount', { count: points.length }),
      medianErrorM === undefined ? null : formatError(medianErrorM),
    ),
    problemMessage:
      problem && t(`mapScans.problems.${problem.code}`, { points: problemPointNumbers.join(', ') }),
  };
}
