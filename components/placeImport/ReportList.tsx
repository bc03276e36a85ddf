import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Overline } from '@/components/ui/Overline';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/config/theme';
import { useContentStyle } from '@/hooks/ui/useContentStyle';
import { useFormatters } from '@/hooks/useFormatters';
import type { ImportReport } from '@/types/admin';

import { ReportRow, type ReportEntry } from './ReportRow';
import { ReportSummary } from './ReportSummary';

interface EntryList {
  name: 'problems' | 'changes' | 'geocoded';
  entries: ReportEntry[];
  /** Exceeds the number of entries when the server has truncated the list. */
  totalCount: number;
}

function getNonEmptyLists(report: ImportReport): EntryList[] {
  const { created, updated } = report.counts;
  const lists: EntryList[] = [
    { name: 'problems', entries: report.problems, totalCount: report.problemCount },
    { name: 'changes', entries: report.changes, totalCount: created + updated },
    { name: 'geocoded', entries: report.geocodedRows, totalCount: report.geocodedCount },
  ];
  return lists.filter(({ entries }) => entries.length > 0);
}

const renderEntry = ({ item }: { item: ReportEntry }) => <ReportRow entry={item} />;

export function ReportList({ report, fileName }: { report: ImportReport; fileName: string }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const contentStyle = useContentStyle({ hasFooter: true });
  const [selectedName, setSelectedName] = useState<EntryList['name']>('problems');
  const lists = getNonEmptyLists(report);
  const list = lists.find(({ name }) => name === selectedName) ?? lists[0];

  const header = (
    <View style={styles.header}>
      <ReportSummary report={report} fileName={fileName} />
      {list && lists.length === 1 && (
        <Overline role="heading">{t(`placeImport.report.lists.${list.name}`)}</Overline>
      )}
      {list && lists.length > 1 && (
        <SegmentedControl
          label={t('placeImport.report.lists.label')}
          options={lists.map(({ name }) => ({
            value: name,
            label: t(`placeImport.report.lists.${name}`),
          }))}
          value={list.name}
          onChange={setSelectedName}
        />
      )}
      {list && list.totalCount > list.entries.length && (
        <AppText variant="secondary">
          {t('placeImport.report.truncated', {
            shown: formatNumber(list.entries.length),
            total: formatNumber(list.totalCount),
          })}
        </AppText>
      )}
    </View>
  );

  return (
    <FlashList
      data={list?.entries}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xs },
});
