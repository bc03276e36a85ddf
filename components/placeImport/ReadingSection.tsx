import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { ImportCheck } from '@/hooks/placeImport/useImportCheck';
import type { ImportReport } from '@/types/admin';
import { LANGUAGES } from '@/types/language';

const ENCODINGS = ['utf-8', 'windows-1252', 'macintosh', 'cp850', 'utf-16'] as const;
const MAX_LISTED_COLUMN_COUNT = 4;

interface ReadingSectionProps {
  report: ImportReport;
  importCheck: ImportCheck;
  disabled: boolean;
}

/** Shows how the file was read, and checks it again when the editor changes that. */
export function ReadingSection({ report, importCheck, disabled }: ReadingSectionProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'language' | 'encoding' | null>(null);
  const { source, languages, isLanguageSelectable, fileColumns, ignoredColumns } = report;
  const ignoredNames = ignoredColumns.slice(0, MAX_LISTED_COLUMN_COUNT);
  if (ignoredColumns.length > ignoredNames.length) ignoredNames.push('…');

  return (
    <>
      <ListSection title={t('placeImport.reading.title')}>
        <ListRow
          title={t('placeImport.reading.columns')}
          subtitle={
            ignoredNames.length > 0
              ? t('placeImport.reading.ignored', { names: ignoredNames.join(', ') })
              : undefined
          }
          value={t('placeImport.reading.columnCount', {
            used: fileColumns.filter(({ field }) => field).length,
            total: fileColumns.length,
          })}
          disabled={disabled}
          onPress={() => importCheck.setIsMapping(true)}
        />
        {languages.length > 0 && (
          <ListRow
            title={t('placeImport.reading.language')}
            subtitle={isLanguageSelectable ? undefined : t('placeImport.reading.fromHeaders')}
            value={languages.map((language) => t(`placeImport.languages.${language}`)).join(', ')}
            disabled={disabled}
            onPress={isLanguageSelectable ? () => setOpenSheet('language') : undefined}
          />
        )}
        {source.encoding && (
          <ListRow
            title={t('placeImport.reading.encoding')}
            subtitle={
              source.encodingSample
                ? t('placeImport.reading.sample', { sample: source.encodingSample })
                : undefined
            }
            value={t(`placeImport.encodings.${source.encoding}`)}
            disabled={disabled}
            onPress={() => setOpenSheet('encoding')}
          />
        )}
      </ListSection>
      <OptionSheet
        isVisible={openSheet === 'language'}
        label={t('placeImport.reading.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`placeImport.languages.${value}`) }))}
        value={languages[0]}
        onChange={(language) => importCheck.check({ language })}
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet
        isVisible={openSheet === 'encoding'}
        label={t('placeImport.reading.encoding')}
        options={ENCODINGS.map((value) => ({ value, label: t(`placeImport.encodings.${value}`) }))}
        value={source.encoding}
        onChange={(encoding) => importCheck.check({ encoding })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
