import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/forms/FormFooter';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/StackScreen';
import { usePlaceImport } from '@/hooks/placeImport/usePlaceImport';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { useGoBack } from '@/hooks/useGoBack';
import type { ImportRequest } from '@/services/api/placeImport';
import type { ImportReport } from '@/types/admin';

import { ReportList } from './ReportList';

interface ImportReportViewProps {
  request: ImportRequest;
  dryRunReport: ImportReport;
  /** Returns to the file and its options. */
  onClose(): void;
}

/** Shows a dry run, applies exactly the request that it checked, and then shows that result. */
export function ImportReportView({ request, dryRunReport, onClose }: ImportReportViewProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const goBack = useGoBack('/admin');
  const { data: appliedReport, error, isPending, mutate } = usePlaceImport();
  const count = dryRunReport.counts.created + dryRunReport.counts.updated;

  function closeReport() {
    if (!isPending) onClose();
  }
  usePreventRemove(!appliedReport, closeReport);

  function renderAction() {
    if (appliedReport) return <Button label={t('common.done')} onPress={goBack} />;
    if (count === 0)
      return <Button label={t('placeImport.report.changeFile')} onPress={closeReport} />;
    return (
      <Button
        label={t('placeImport.report.apply', { count, number: formatNumber(count) })}
        icon="cloud-upload-outline"
        isLoading={isPending}
        onPress={() => mutate({ ...request, dryRun: false })}
      />
    );
  }

  const footer = (
    <FormFooter error={error && getErrorMessage(error)}>
      {isPending && <AppText variant="secondary">{t('placeImport.report.applying')}</AppText>}
      {renderAction()}
    </FormFooter>
  );

  return (
    <StackScreen
      title={t(`placeImport.report.${appliedReport ? 'appliedTitle' : 'dryRunTitle'}`)}
      onBack={appliedReport ? goBack : closeReport}
      isScrollable={false}
      footer={footer}
    >
      <ReportList
        // A new list starts at the top, where the result is.
        key={appliedReport ? 'applied' : 'dryRun'}
        report={appliedReport ?? dryRunReport}
        fileName={request.file.name}
      />
    </StackScreen>
  );
}
