import type { Href } from 'expo-router';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { FormProvider, useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { ConflictSheet, type MergeRules } from '@/components/forms/ConflictSheet';
import { FormFooter } from '@/components/forms/FormFooter';
import { Button } from '@/components/ui/Button';
import { DiscardChangesGuard } from '@/components/ui/DiscardChangesGuard';
import { FormScreen } from '@/components/ui/FormScreen';
import { useRevisionedSave, type RecordEndpoint } from '@/hooks/admin/useRevisionedSave';
import { useFormSubmit } from '@/hooks/forms/useFormSubmit';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useGoBack } from '@/hooks/useGoBack';
import type { StoredVersion } from '@/types/saving';

interface EditorFormProps<Values> extends PropsWithChildren {
  title: string;
  fallbackHref: Href;
  /** The form starts from it, and ignores later values. */
  storedVersion: StoredVersion<Values>;
  endpoint: RecordEndpoint<Values>;
  mergeRules: MergeRules<Values>;
  /** Returns the message for an error code that is specific to this form. */
  describeError?(error: unknown): string | undefined;
}

/** A form for one record with a revision: saves it, resolves conflicts and closes afterwards. */
export function EditorForm<Values extends FieldValues>({
  title,
  fallbackHref,
  storedVersion,
  endpoint,
  mergeRules,
  describeError,
  children,
}: EditorFormProps<Values>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const goBack = useGoBack(fallbackHref);
  const [base, setBase] = useState(storedVersion);
  const form = useForm<Values>({ defaultValues: base.values as DefaultValues<Values> });
  const { isDirty, errors } = form.formState;
  const {
    mutate,
    reset,
    error,
    isPending,
    data: result,
  } = useRevisionedSave(endpoint, base.revision);
  const isSaved = result?.hasConflict === false;

  // An effect, because the guard lets the screen close only after it has rendered the success.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved, goBack]);

  const { submitForm, isWaitingForMedia } = useFormSubmit(form, (values) =>
    mutate(values, {
      onSuccess: ({ hasConflict }) => hasConflict || toast.success(t('admin.form.saved')),
    }),
  );

  function restartFrom(version: StoredVersion<Values>, values: Values): void {
    setBase(version);
    form.reset(version.values);
    form.reset(values, { keepDefaultValues: true });
    reset();
  }

  function getFooterError(): string | null {
    if (Object.keys(errors).length > 0) return t('admin.form.invalid');
    if (!error) return null;
    return describeError?.(error) ?? getErrorMessage(error);
  }

  const footer = (
    <FormFooter error={getFooterError()}>
      <Button
        label={t('common.save')}
        isLoading={isPending || isSaved || isWaitingForMedia}
        onPress={() => void submitForm()}
      />
    </FormFooter>
  );

  return (
    <FormProvider {...form}>
      <FormScreen title={title} backKind="close" fallbackHref={fallbackHref} footer={footer}>
        {children}
      </FormScreen>
      <DiscardChangesGuard isDirty={isDirty && !isSaved} />
      {result?.hasConflict && (
        <ConflictSheet
          versions={{ base: base.values, local: form.getValues(), remote: result.stored.values }}
          rules={mergeRules}
          onMerge={(values) => restartFrom(result.stored, values)}
          onDiscard={() => restartFrom(result.stored, result.stored.values)}
          onClose={reset}
        />
      )}
    </FormProvider>
  );
}
