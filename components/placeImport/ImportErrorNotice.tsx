import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useImportErrorMessage } from '@/hooks/placeImport/useImportErrorMessage';
import { findImportFileError } from '@/services/api/placeImport';

import { describeMissingColumns } from './describeMissingColumns';

interface ImportErrorNoticeProps {
  error: unknown;
  onAssignColumns(): void;
}

export function ImportErrorNotice({ error, onAssignColumns }: ImportErrorNoticeProps) {
  const { t } = useTranslation();
  const message = useImportErrorMessage()(error);
  const fileError = findImportFileError(error);
  if (!fileError) return <Notice tone="error" message={message} />;

  const { missingColumns = [], fileColumns } = fileError;
  return (
    <Notice
      tone="error"
      title={t(fileColumns ? 'placeImport.fileError.columnsTitle' : 'placeImport.fileError.title')}
      message={[message, ...describeMissingColumns(t, missingColumns)].join('\n')}
      action={fileColumns && { label: t('placeImport.mapping.title'), onPress: onAssignColumns }}
    />
  );
}
