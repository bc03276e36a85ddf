import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useHasPendingRecording } from '@/hooks/tourAuthoring/useAudioUpload';
import type { EditedTour } from '@/hooks/tourAuthoring/useTourEdits';
import { useTourErrorMessage } from '@/hooks/tourAuthoring/useTourErrorMessage';
import { useTourSave } from '@/hooks/tourAuthoring/useTourSave';
import { toApiError } from '@/services/tourAuthoring/draftError';
import { countHiddenStops, type TourFigures } from '@/utils/tourAuthoring/tourFigures';
import { findTourProblem, type TourAction } from '@/utils/tourAuthoring/validateTour';

import { PublishSheet } from './PublishSheet';

interface EditorFooterProps {
  editedTour: EditedTour;
  figures: TourFigures;
  onInvalidFields(): void;
  onStatusConflict(): void;
}

export function EditorFooter({
  editedTour,
  figures,
  onInvalidFields,
  onStatusConflict,
}: EditorFooterProps) {
  const { t } = useTranslation();
  const { getErrorMessage } = useTourErrorMessage();
  const { id, content, draft, tour } = editedTour;
  const { limits } = editedTour.city;
  const [blockedAction, setBlockedAction] = useState<TourAction | null>(null);
  const [isPublishing, setIsPublishing] = useState(false);
  const save = useTourSave();
  const hasPendingRecording = useHasPendingRecording(content.stops);
  const findProblem = (action: TourAction) =>
    action !== 'save-draft' && hasPendingRecording
      ? 'recordingPending'
      : findTourProblem(action, content, countHiddenStops(figures), limits);

  function startAction(action: TourAction): void {
    Keyboard.dismiss();
    const problem = findProblem(action);
    setBlockedAction(problem && action);
    if (problem === 'invalidFields') onInvalidFields();
    if (problem) return;
    if (action === 'publish') setIsPublishing(true);
    else save.mutate(editedTour);
  }

  function getFooterError(): string | null {
    const problem = blockedAction && findProblem(blockedAction);
    if (problem) return t(`tourAuthoring.errors.${problem}`, { limit: limits.tourMinStops });
    return draft?.saveError ? getErrorMessage(toApiError(draft.saveError)) : null;
  }

  const error = getFooterError();
  return (
    <ActionBar>
      {error && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
      {tour?.status === 'published' ? (
        <>
          <Button
            variant="secondary"
            icon={tour.code ? 'qr-code-outline' : undefined}
            label={t(tour.code ? 'tourAuthoring.actions.showCode' : 'tourAuthoring.actions.view')}
            style={styles.button}
            onPress={() => router.push(tour.code ? `/my-tours/${id}/code` : `/tours/${id}`)}
          />
          <Button
            label={t('common.save')}
            isLoading={save.isPending}
            style={styles.button}
            onPress={() => startAction('save-published')}
          />
        </>
      ) : (
        <>
          <Button
            variant="secondary"
            label={t('tourAuthoring.actions.saveDraft')}
            isLoading={save.isPending}
            style={styles.button}
            onPress={() => startAction('save-draft')}
          />
          <Button
            label={t('tourAuthoring.actions.publish')}
            style={styles.button}
            onPress={() => startAction('publish')}
          />
        </>
      )}
      {isPublishing && (
        <PublishSheet
          editedTour={editedTour}
          onClose={() => setIsPublishing(false)}
          onStatusConflict={onStatusConflict}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  error: { width: '100%' },
  button: { flexGrow: 1, minWidth: '45%' },
});
