import { useRef, type ComponentRef } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { PickedFile } from '@/adapters/types';
import { EditorDataView } from '@/components/admin/EditorDataView';
import { FormFooter } from '@/components/forms/FormFooter';
import { FormSwitchRow } from '@/components/forms/FormSwitchRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { BYTES_PER_MB } from '@/config/media';
import { useAdminTopics } from '@/hooks/admin/useAdminTopics';
import { useImportCheck } from '@/hooks/placeImport/useImportCheck';
import { findImportFileError, type ImportRequest } from '@/services/api/placeImport';
import type { AdminTopic } from '@/types/admin';
import type { City } from '@/types/api';

import { ColumnMappingView } from './ColumnMappingView';
import { ExportSection } from './ExportSection';
import { ImportDefaultsSection } from './ImportDefaultsSection';
import { ImportErrorNotice } from './ImportErrorNotice';
import { ImportReportView } from './ImportReportView';
import { SpreadsheetField } from './SpreadsheetField';

type ImportValues = Omit<ImportRequest, 'file' | 'choices' | 'dryRun'> & {
  file: PickedFile | null;
};

const DEFAULT_VALUES: ImportValues = {
  file: null,
  topic: '',
  category: '',
  periodStart: '',
  periodEnd: '',
  overwrite: false,
};

export function PlaceImportScreen() {
  const { t } = useTranslation();
  return (
    <EditorDataView title={t('placeImport.title')} fallbackHref="/admin" query={useAdminTopics()}>
      {(topics, limits) => <ImportForm topics={topics} limits={limits} />}
    </EditorDataView>
  );
}

function ImportForm({ topics, limits }: { topics: AdminTopic[]; limits: City['limits'] }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const importCheck = useImportCheck(() => {
    const { file, ...options } = form.getValues();
    return file && { ...options, file };
  });
  const { checked, error } = importCheck;
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);

  if (importCheck.isMapping) {
    const columns = checked?.report.fileColumns ?? findImportFileError(error)?.fileColumns ?? [];
    return <ColumnMappingView initialColumns={columns} importCheck={importCheck} />;
  }
  if (checked) return <ImportReportView {...checked} importCheck={importCheck} />;

  function validateFile(file: PickedFile | null) {
    if (!file) return t('placeImport.file.missing');
    const max = limits.importMaxBytes / BYTES_PER_MB;
    return file.sizeBytes <= limits.importMaxBytes || t('placeImport.file.tooLarge', { max });
  }

  function scrollToFile(): void {
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function checkFile(): void {
    void form.handleSubmit(
      () => importCheck.check({}, scrollToFile),
      (errors) => errors.file && scrollToFile(),
    )();
  }

  const footer = (
    <FormFooter>
      <Button
        label={t('placeImport.check')}
        isLoading={importCheck.isPending}
        onPress={checkFile}
      />
    </FormFooter>
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('placeImport.title')}
        fallbackHref="/admin"
        footer={footer}
        scrollRef={scrollRef}
      >
        {error && (
          <ImportErrorNotice error={error} onAssignColumns={() => importCheck.setIsMapping(true)} />
        )}
        <Controller
          control={form.control}
          name="file"
          rules={{ validate: validateFile }}
          render={({ field, fieldState }) => (
            <SpreadsheetField
              file={field.value}
              error={fieldState.error?.message}
              onChange={(file) => {
                importCheck.reset();
                field.onChange(file);
              }}
            />
          )}
        />
        <ImportDefaultsSection topics={topics} limits={limits} />
        <Card isPadded={false}>
          <FormSwitchRow
            name="overwrite"
            title={t('placeImport.overwrite')}
            subtitle={t('placeImport.overwriteHint')}
          />
        </Card>
        <ExportSection />
      </FormScreen>
    </FormProvider>
  );
}
