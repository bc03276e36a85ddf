import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING, type ColorName } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import type { ImportProblem, ImportReport } from '@/types/admin';
import { formatCoordinate } from '@/utils/formatters';
import { joinLabels } from '@/utils/joinLabels';

import { ChangedValues } from './ChangedValues';

export type ReportEntry =
  | ImportProblem
  | ImportReport['changes'][number]
  | ImportReport['geocodedRows'][number];

export const OUTCOME_COLORS = {
  created: 'success',
  updated: 'success',
  unchanged: 'textSecondary',
  skipped: 'accentText',
  refused: 'danger',
  accepted: 'textSecondary',
} as const satisfies Record<string, ColorName>;

interface EntryTexts {
  column?: string | null;
  status: string;
  statusColor: ColorName;
  message: string;
  detail?: string | null;
}

function useEntryTexts(entry: ReportEntry): EntryTexts {
  const { t } = useTranslation();
  if ('code' in entry) {
    const { code, column, outcome, value, min, max, otherRow, example, acceptedValues } = entry;
    const accepted = acceptedValues?.join(', ');
    return {
      column,
      status: t(`placeImport.report.outcomes.${outcome}`),
      statusColor: OUTCOME_COLORS[outcome],
      message: t(`placeImport.problems.${code}`, { min, max, otherRow, example, accepted }),
      detail: value && t('placeImport.report.value', { value }),
    };
  }
  if ('action' in entry) {
    return {
      status: t(`placeImport.report.outcomes.${entry.action}`),
      statusColor: OUTCOME_COLORS[entry.action],
      message: entry.title,
    };
  }
  return {
    status: t('placeImport.report.located'),
    statusColor: 'accentText',
    message: entry.address,
    detail: formatCoordinate(entry),
  };
}

export function ReportRow({ entry, rowLabel }: { entry: ReportEntry; rowLabel: string }) {
  const styles = useStyles();
  const { column, status, statusColor, message, detail } = useEntryTexts(entry);
  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <AppText variant="label" style={styles.location}>
          {joinLabels(rowLabel, column)}
        </AppText>
        <AppText variant="overline" color={statusColor}>
          {status}
        </AppText>
      </View>
      <AppText>{message}</AppText>
      {detail ? <AppText variant="secondary">{detail}</AppText> : null}
      {'action' in entry && <ChangedValues change={entry} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    gap: 2,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  location: { flexGrow: 1, flexShrink: 1 },
}));
