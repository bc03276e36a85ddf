import type { Href } from 'expo-router';
import { useEffect, type PropsWithChildren } from 'react';
import { FormProvider, useForm, type DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { FormFooter } from '@/components/forms/FormFooter';
import { Button } from '@/components/ui/Button';
import { DiscardChangesGuard } from '@/components/ui/DiscardChangesGuard';
import { FormScreen } from '@/components/ui/FormScreen';
import { useRevisionedSave, type SaveValues } from '@/hooks/admin/useRevisionedSave';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useGoBack } from '@/hooks/useGoBack';

import { ConflictSheet } from './ConflictSheet';

interface EditorFormProps<Values> extends PropsWithChildren {
  title: string;
  fallbackHref: Href;
  /** What the server holds now. The form starts from it, and loads it again only on request. */
  storedValues: Values & DefaultValues<Values>;
  saveValues: SaveValues<Values>;
  /** Returns the message for an error code that is specific to this form. */
  describeError?(error: unknown): string | undefined;
}

/** A form for one record with a revision: saves it, resolves conflicts and closes afterwards. */
export function EditorForm<Values extends { revision: number }>({
  title,
  fallbackHref,
  storedValues,
  saveValues,
  describeError,
  children,
}: EditorFormProps<Values>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const goBack = useGoBack(fallbackHref);
  const form = useForm<Values>({ defaultValues: storedValues });
  const { isDirty, errors } = form.formState;
  const { mutate, reset, error, isPending, isSuccess, conflictingRevision } =
    useRevisionedSave(saveValues);

  // An effect, because the guard lets the screen close only after it has rendered the success.
  useEffect(() => {
    if (isSuccess) goBack();
  }, [isSuccess, goBack]);

  function saveRecord(values: Values): void {
    mutate(values, { onSuccess: () => toast.success(t('admin.form.saved')) });
  }

  function loadStoredValues(): void {
    form.reset(storedValues);
    reset();
  }

  function getFooterError(): string | null {
    if (Object.keys(errors).length > 0) return t('admin.form.invalid');
    if (!error || conflictingRevision !== undefined) return null;
    return describeError?.(error) ?? getErrorMessage(error);
  }

  const footer = (
    <FormFooter error={getFooterError()}>
      <Button
        label={t('common.save')}
        isLoading={isPending || isSuccess}
        onPress={() => void form.handleSubmit(saveRecord)()}
      />
    </FormFooter>
  );

  return (
    <FormProvider {...form}>
      <FormScreen title={title} backKind="close" fallbackHref={fallbackHref} footer={footer}>
        {children}
      </FormScreen>
      <DiscardChangesGuard isDirty={isDirty && !isSuccess} />
      <ConflictSheet
        isVisible={conflictingRevision !== undefined}
        isFetchingStored={storedValues.revision < (conflictingRevision ?? 0)}
        onLoadStored={loadStoredValues}
        onOverwrite={() => saveRecord({ ...form.getValues(), revision: conflictingRevision })}
        onClose={reset}
      />
    </FormProvider>
  );
}
