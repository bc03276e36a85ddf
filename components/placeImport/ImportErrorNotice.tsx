import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { findImportFileError } from '@/services/api/placeImport';

import { describeMissingColumns } from './describeMissingColumns';

export function ImportErrorNotice({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const fileError = findImportFileError(error);
  if (!fileError) return <Notice tone="error" message={getErrorMessage(error)} />;

  const { code, max = 0, row, sheets = [], headers = [], missingColumns = [] } = fileError;
  const cause = t(`placeImport.fileError.causes.${code}`, {
    max: formatNumber(max),
    row,
    sheets: sheets.join(', '),
    headers: headers.join(', '),
  });
  const paragraphs = [cause, ...describeMissingColumns(t, missingColumns)];
  if (code === 'columns_missing' && headers.length > 0) {
    paragraphs.push(t('placeImport.fileError.unknownHeaders', { names: headers.join(', ') }));
  }
  return (
    <Notice
      tone="error"
      title={t('placeImport.fileError.title')}
      message={paragraphs.join('\n\n')}
    />
  );
}
