import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import { Overline } from '@/components/ui/Overline';
import { SPACING } from '@/config/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import type { ImportReport } from '@/types/admin';

import { OUTCOME_COLORS } from './ReportRow';

const MAIN_OUTCOMES = ['created', 'updated', 'refused'] as const;
const OTHER_OUTCOMES = ['skipped', 'unchanged'] as const;

export function ReportSummary({ report, fileName }: { report: ImportReport; fileName: string }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { dryRun, counts } = report;
  const status = t(dryRun ? 'placeImport.report.dryRun' : 'placeImport.report.applied');
  useAnnouncement(status);

  const outcomes = [...MAIN_OUTCOMES, ...OTHER_OUTCOMES.filter((outcome) => counts[outcome] > 0)];
  const undecidedCount = report.duplicates.filter(({ choice }) => choice === null).length;

  return (
    <>
      <Card>
        <View style={styles.titles}>
          <Overline color={dryRun ? 'accentText' : 'success'}>{status}</Overline>
          <AppText role="heading" variant="cardTitle">
            {fileName}
          </AppText>
        </View>
        <Divider />
        <View style={styles.counts}>
          {outcomes.map((outcome) => (
            <View key={outcome} accessible style={styles.count}>
              <AppText
                variant="heading"
                color={counts[outcome] > 0 ? OUTCOME_COLORS[outcome] : 'textSecondary'}
              >
                {formatNumber(counts[outcome])}
              </AppText>
              <AppText variant="secondary">{t(`placeImport.report.outcomes.${outcome}`)}</AppText>
            </View>
          ))}
        </View>
      </Card>
      {!dryRun && <Notice tone="success" message={t('placeImport.report.appliedMessage')} />}
      {undecidedCount > 0 && (
        <Notice
          tone="warning"
          message={t(`placeImport.duplicates.${dryRun ? 'undecided' : 'skipped'}`, {
            count: undecidedCount,
          })}
        />
      )}
      {dryRun && undecidedCount === 0 && counts.created + counts.updated === 0 && (
        <Notice message={t('placeImport.report.nothingToImport')} />
      )}
      {counts.refused > 0 && (
        <Notice tone="warning" message={t('placeImport.report.refusedHint')} />
      )}
      {report.ignoredSheets.length > 0 && (
        <Notice
          message={t('placeImport.report.ignoredSheets', {
            names: report.ignoredSheets.join(', '),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titles: { gap: SPACING.xs },
  counts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  count: { minWidth: '33%', paddingRight: SPACING.lg },
});
