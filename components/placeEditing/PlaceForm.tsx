import type { Href } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FormScreen } from '@/components/ui/FormScreen';
import { SPACING } from '@/config/theme';
import { usePlaceVersionFetch } from '@/hooks/placeEditing/useEditablePlaces';
import { useHasPlaceDraft, usePlaceDraftHandle } from '@/hooks/placeEditing/usePlaceDraft';
import { usePlaceForm } from '@/hooks/placeEditing/usePlaceForm';
import { useSubmitErrorMessage } from '@/hooks/placeEditing/useSubmitErrorMessage';
import { useGoBack } from '@/hooks/useGoBack';
import { hasErrorCode } from '@/services/api/ApiError';
import type { City } from '@/types/api';
import type { PlaceFormMode, PlaceVersion, TopicOption } from '@/types/placeEditing';
import { mergeValues } from '@/utils/placeEditing/placeValues';

import { DiscardDraftButton } from './DiscardDraftButton';
import { MergeConflictSheet, type ConflictResolution } from './MergeConflictSheet';
import { PlaceFields } from './PlaceFields';
import { PlaceNotices } from './PlaceNotices';
import { SubmitBar } from './SubmitBar';

interface PlaceFormProps extends PropsWithChildren {
  mode: PlaceFormMode;
  placeId: string | null;
  header: { title: string; fallbackHref: Href };
  city: City;
  topics: TopicOption[];
  /** The newest known version, which may be ahead of the draft's. */
  latest: PlaceVersion;
  /** Remounts the form, so that it starts from the stored draft again. */
  onRestart(): void;
}

function selectSubmitKey(mode: PlaceFormMode, { status }: PlaceVersion) {
  if (mode === 'editor') return status === null ? 'publish' : 'save';
  if (status === 'rejected') return 'resubmit';
  return status === null ? 'submit' : 'save';
}

export function PlaceForm({
  mode,
  placeId,
  header,
  city,
  topics,
  latest,
  ...props
}: PlaceFormProps) {
  const { t } = useTranslation();
  const goBack = useGoBack(header.fallbackHref);
  const getErrorMessage = useSubmitErrorMessage(city.limits);
  const draft = usePlaceDraftHandle(mode, placeId);
  const fetchVersion = usePlaceVersionFetch(mode);
  const hasDraft = useHasPlaceDraft(mode, placeId);
  const { form, base, submission, upload, isLocked, isRestored } = usePlaceForm(
    mode,
    draft,
    latest,
  );
  const hasConflict = hasErrorCode(submission.error, 'revision_conflict');

  const submitForm = form.handleSubmit((values) => {
    Keyboard.dismiss();
    submission.mutate(values, { onSuccess: goBack });
  });

  function discardDraft(): void {
    void draft.discard();
    props.onRestart();
  }

  async function resolveConflict(resolution: ConflictResolution): Promise<void> {
    const current = await fetchVersion(base.placeId);
    if (resolution === 'discard') return discardDraft();
    draft.save(current, mergeValues(base.values, form.getValues(), current.values));
    props.onRestart();
  }

  const footer = (
    <SubmitBar
      label={t(`placeEditing.actions.${selectSubmitKey(mode, latest)}`)}
      isSending={isLocked}
      upload={upload}
      errorMessage={submission.error && !hasConflict ? getErrorMessage(submission.error) : null}
      onPress={() => void submitForm()}
    />
  );
  return (
    <FormProvider {...form}>
      <FormScreen
        {...header}
        footer={footer}
        right={hasDraft && !isLocked && <DiscardDraftButton onDiscard={discardDraft} />}
      >
        <PlaceNotices mode={mode} version={latest} isRestored={isRestored && hasDraft} />
        <View style={[styles.sections, isLocked && styles.locked]}>
          <PlaceFields
            mode={mode}
            city={city}
            topics={topics}
            isGeocoded={latest.isGeocoded}
            directoryPath={draft.directoryPath}
          />
          {props.children}
        </View>
        <AppText variant="secondary" isCentered>
          {t(`placeEditing.draft.footnote.${mode}`)}
        </AppText>
      </FormScreen>
      <MergeConflictSheet
        isVisible={hasConflict}
        onResolve={resolveConflict}
        onClose={submission.reset}
      />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.xxxl },
  locked: { opacity: 0.6, pointerEvents: 'none' },
});
