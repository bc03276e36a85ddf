import { FlashList } from '@shopify/flash-list';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormFooter } from '@/components/forms/FormFooter';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/StackScreen';
import { SPACING } from '@/config/theme';
import type { ImportCheck } from '@/hooks/placeImport/useImportCheck';
import { useContentStyle } from '@/hooks/ui/useContentStyle';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { findImportFileError } from '@/services/api/placeImport';
import type { ImportFileColumn } from '@/types/admin';

import { ColumnCard } from './ColumnCard';

interface ColumnMappingViewProps {
  initialColumns: ImportFileColumn[];
  importCheck: ImportCheck;
}

/** The recognised columns come first, since a museum's file can have fifty others. */
function sortColumns(columns: ImportFileColumn[]): ImportFileColumn[] {
  const listed = columns.filter(({ field, samples }) => field || samples.length > 0);
  return [...listed.filter(({ field }) => field), ...listed.filter(({ field }) => !field)];
}

export function ColumnMappingView({ initialColumns, importCheck }: ColumnMappingViewProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const contentStyle = useContentStyle({ hasFooter: true });
  const [columns, setColumns] = useState(() => sortColumns(initialColumns));
  const { error, isPending } = importCheck;

  function close() {
    if (!isPending) importCheck.setIsMapping(false);
  }
  usePreventRemove(true, close);

  /** A field has one column, so assigning it takes it from any other. */
  function assignField(id: string, field: ImportFileColumn['field']) {
    setColumns(
      columns.map((column) => {
        if (column.id === id) return { ...column, field };
        return column.field === field ? { ...column, field: null } : column;
      }),
    );
  }

  function checkColumns() {
    importCheck.checkColumns(
      Object.fromEntries(columns.map(({ id, field }) => [id, field ?? 'ignore'])),
    );
  }

  const footer = (
    <FormFooter error={error && !findImportFileError(error) ? getErrorMessage(error) : null}>
      <Button label={t('placeImport.check')} isLoading={isPending} onPress={checkColumns} />
    </FormFooter>
  );

  return (
    <StackScreen
      title={t('placeImport.mapping.title')}
      onBack={close}
      isScrollable={false}
      footer={footer}
    >
      <FlashList
        data={columns}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ColumnCard column={item} onChange={(field) => assignField(item.id, field)} />
          </View>
        )}
        ListHeaderComponent={<AppText variant="secondary">{t('placeImport.mapping.hint')}</AppText>}
        contentContainerStyle={contentStyle}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ item: { paddingTop: SPACING.md } });
