import type { Href } from 'expo-router';
import { useEffect, useEffectEvent, type PropsWithChildren } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FormScreen } from '@/components/ui/FormScreen';
import { SPACING } from '@/config/theme';
import { useFormSubmit } from '@/hooks/forms/useFormSubmit';
import { useHasPlaceDraft, usePlaceDraftHandle } from '@/hooks/placeEditing/usePlaceDraft';
import { usePlaceForm } from '@/hooks/placeEditing/usePlaceForm';
import { useSubmitErrorMessage } from '@/hooks/placeEditing/useSubmitErrorMessage';
import { useGoBack } from '@/hooks/useGoBack';
import type { City } from '@/types/api';
import type {
  PlaceFormMode,
  PlaceFormValues,
  PlaceVersion,
  TopicOption,
} from '@/types/placeEditing';
import { mergePlaceValues } from '@/utils/placeEditing/placeValues';
import { isBaseIncomplete } from '@/utils/placeEditing/placeVersions';

import { DiscardDraftButton } from './DiscardDraftButton';
import { PlaceConflictSheet } from './PlaceConflictSheet';
import { PlaceFields } from './PlaceFields';
import { PlaceNotices } from './PlaceNotices';
import { SentDraftNotice } from './SentDraftNotice';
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
  const hasDraft = useHasPlaceDraft(mode, placeId);
  const { form, base, submission, upload, isLocked, isRestored } = usePlaceForm(
    mode,
    draft,
    latest,
  );
  const conflictingVersion = submission.data?.hasConflict ? submission.data.stored : null;

  const { submitForm, isWaitingForMedia } = useFormSubmit(form, (values) => {
    Keyboard.dismiss();
    submission.mutate(values, { onSuccess: ({ hasConflict }) => hasConflict || goBack() });
  });

  function restartFrom(version: PlaceVersion, values: PlaceFormValues): void {
    draft.save(version, values);
    props.onRestart();
  }

  const completeDraft = useEffectEvent(() => {
    const versions = { base: base.values, local: form.getValues(), remote: latest.values };
    const { values, conflicts } = mergePlaceValues(versions);
    // Saving brings up any conflict.
    if (conflicts.length === 0) restartFrom(latest, values);
  });
  const isIncomplete = submission.isIdle && isBaseIncomplete(base, latest);
  useEffect(() => {
    if (isIncomplete) completeDraft();
  }, [isIncomplete]);

  function discardDraft(): void {
    void draft.discard();
    props.onRestart();
  }

  const footer = (
    <SubmitBar
      label={t(`placeEditing.actions.${selectSubmitKey(mode, latest)}`)}
      isSending={isLocked || isWaitingForMedia}
      upload={upload}
      errorMessage={submission.error && getErrorMessage(submission.error)}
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
        {placeId === null && <SentDraftNotice mode={mode} />}
        <PlaceNotices mode={mode} version={latest} isRestored={isRestored && hasDraft} />
        <View style={[styles.sections, isLocked && styles.locked]}>
          <PlaceFields
            mode={mode}
            city={city}
            topics={topics}
            geocodedPlaceId={latest.isGeocoded ? latest.placeId : null}
            fixedLanguage={latest.isTranslated ? latest.values.language : null}
            directoryPath={draft.directoryPath}
          />
          {props.children}
        </View>
        <AppText variant="secondary" isCentered>
          {t(`placeEditing.draft.footnote.${mode}`)}
        </AppText>
      </FormScreen>
      {conflictingVersion && (
        <PlaceConflictSheet
          topics={topics}
          versions={{
            base: base.values,
            local: form.getValues(),
            remote: conflictingVersion.values,
          }}
          onMerge={(values) => restartFrom(conflictingVersion, values)}
          onDiscard={discardDraft}
          onClose={submission.reset}
        />
      )}
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.xxxl },
  locked: { opacity: 0.6, pointerEvents: 'none' },
});
