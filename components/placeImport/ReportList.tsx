import { FlashList } from '@shopify/flash-list';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Overline } from '@/components/ui/Overline';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/config/theme';
import { useContentStyle } from '@/hooks/ui/useContentStyle';
import { useFormatters } from '@/hooks/useFormatters';
import type { DuplicateChoices } from '@/services/api/placeImport';
import type { ImportDuplicate, ImportReport } from '@/types/admin';

import { DuplicateChoiceControl, DuplicateRow } from './DuplicateRow';
import { ReportRow, type ReportEntry } from './ReportRow';
import { ReportSummary } from './ReportSummary';

interface EntryList {
  name: 'problems' | 'changes' | 'geocoded';
  entries: (ReportEntry | ImportDuplicate)[];
  /** Exceeds the number of entries when the server has truncated the list. */
  totalCount: number;
}

function getNonEmptyLists(report: ImportReport): EntryList[] {
  const { created, updated } = report.counts;
  const duplicates = report.dryRun ? report.duplicates : [];
  const lists: EntryList[] = [
    {
      name: 'problems',
      entries: [...duplicates, ...report.problems],
      totalCount: (report.dryRun ? report.duplicateCount : 0) + report.problemCount,
    },
    { name: 'changes', entries: report.changes, totalCount: created + updated },
    { name: 'geocoded', entries: report.geocodedRows, totalCount: report.geocodedCount },
  ];
  return lists.filter(({ entries }) => entries.length > 0);
}

interface ReportListProps extends PropsWithChildren {
  report: ImportReport;
  fileName: string;
  duplicateChoices: DuplicateChoices;
  onChangeDuplicateChoices(choices: DuplicateChoices): void;
}

/** `children` stand between the summary and the lists. */
export function ReportList({
  report,
  fileName,
  duplicateChoices,
  onChangeDuplicateChoices,
  children,
}: ReportListProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const contentStyle = useContentStyle({ hasFooter: true });
  const [selectedName, setSelectedName] = useState<EntryList['name']>();
  const lists = getNonEmptyLists(report);
  const list = lists.find(({ name }) => name === selectedName) ?? lists[0];
  const duplicateCount = report.dryRun && list?.name === 'problems' ? report.duplicateCount : 0;

  function renderEntry({ item }: { item: ReportEntry | ImportDuplicate }) {
    const rowLabel = t(`placeImport.report.rowUnits.${report.source.rowUnit}`, { row: item.row });
    if (!('storedTitle' in item)) return <ReportRow entry={item} rowLabel={rowLabel} />;
    return (
      <DuplicateRow
        duplicate={item}
        label={rowLabel}
        value={duplicateChoices[item.row] ?? duplicateChoices.all}
        onChange={(choice) => onChangeDuplicateChoices({ ...duplicateChoices, [item.row]: choice })}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <ReportSummary report={report} fileName={fileName} />
      {children}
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
      {duplicateCount > 0 && (
        <AppText variant="secondary">{t('placeImport.duplicates.hint')}</AppText>
      )}
      {duplicateCount > 1 && (
        <View style={styles.allChoices}>
          <AppText variant="label">{t('placeImport.duplicates.all')}</AppText>
          <DuplicateChoiceControl
            label={t('placeImport.duplicates.all')}
            value={duplicateChoices.all}
            onChange={(choice) => onChangeDuplicateChoices({ all: choice })}
          />
        </View>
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
      getItemType={(item) => ('storedTitle' in item ? 'duplicate' : 'row')}
      ListHeaderComponent={header}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xs },
  allChoices: { gap: SPACING.sm },
});
