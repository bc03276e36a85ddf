import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/forms/FormFooter';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/StackScreen';
import type { CheckedImport, ImportCheck } from '@/hooks/placeImport/useImportCheck';
import { useImportErrorMessage } from '@/hooks/placeImport/useImportErrorMessage';
import { usePlaceImport } from '@/hooks/placeImport/usePlaceImport';
import { useFormatters } from '@/hooks/useFormatters';
import { useGoBack } from '@/hooks/useGoBack';
import { UnansweredWriteError } from '@/services/api/ApiError';
import type { DuplicateChoices } from '@/services/api/placeImport';

import { ReadingSection } from './ReadingSection';
import { ReportList } from './ReportList';

interface ImportReportViewProps extends CheckedImport {
  importCheck: ImportCheck;
}

/** Shows a dry run, applies exactly the request that it checked, and then shows that result. */
export function ImportReportView({ request, report, importCheck }: ImportReportViewProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const getErrorMessage = useImportErrorMessage();
  const goBack = useGoBack('/admin');
  const { data: appliedReport, error: applyError, isPending, mutate } = usePlaceImport();
  const [duplicates, setDuplicates] = useState<DuplicateChoices>(request.choices.duplicates ?? {});
  const hasUncheckedChoices = report.duplicates.some(
    ({ row, choice }) => (duplicates[row] ?? duplicates.all ?? null) !== choice,
  );
  const count = report.counts.created + report.counts.updated;
  const needsChoice = count === 0 && report.duplicates.some(({ choice }) => choice === null);
  const isBusy = isPending || importCheck.isPending;

  function closeReport() {
    if (!isPending) importCheck.closeReport();
  }
  usePreventRemove(!appliedReport, closeReport);

  function renderAction() {
    if (appliedReport) return <Button label={t('common.done')} onPress={goBack} />;
    if (hasUncheckedChoices || importCheck.isPending || needsChoice) {
      return (
        <Button
          label={t('placeImport.report.recheck')}
          isLoading={importCheck.isPending}
          disabled={needsChoice && !hasUncheckedChoices}
          onPress={() => importCheck.check({ duplicates })}
        />
      );
    }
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

  function getFooterError(): string | null {
    if (appliedReport) return null;
    if (importCheck.error) return getErrorMessage(importCheck.error);
    if (applyError instanceof UnansweredWriteError) return t('placeImport.report.unanswered');
    return applyError && getErrorMessage(applyError);
  }

  const footer = (
    <FormFooter error={getFooterError()}>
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
        report={appliedReport ?? report}
        fileName={request.file.name}
        duplicateChoices={duplicates}
        onChangeDuplicateChoices={(choices) => isBusy || setDuplicates(choices)}
      >
        {!appliedReport && (
          <ReadingSection report={report} importCheck={importCheck} disabled={isBusy} />
        )}
      </ReportList>
    </StackScreen>
  );
}
