import { useTranslation } from 'react-i18next';

import { findImportFileError } from '@/services/api/placeImport';

import { useErrorMessage } from '../useErrorMessage';
import { useFormatters } from '../useFormatters';

export function useImportErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const getErrorMessage = useErrorMessage();
  return (error) => {
    const fileError = findImportFileError(error);
    if (!fileError) return getErrorMessage(error);
    const { code, max = 0, row, name, sheets = [], headers = [] } = fileError;
    return t(`placeImport.fileError.causes.${code}`, {
      max: formatNumber(max),
      row,
      name: name ?? t('placeImport.fileError.unknown'),
      sheets: sheets.join(', '),
      headers: headers.join(', '),
    });
  };
}
