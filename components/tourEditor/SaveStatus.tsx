import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import type { EditedTour } from '@/hooks/tourAuthoring/useTourEdits';
import { useTourWorkspace } from '@/hooks/tourAuthoring/useTourWorkspace';
import { useIsOffline } from '@/hooks/useIsOffline';
import { getSaveState, hasLocalChanges } from '@/utils/tourAuthoring/tourDraft';

export function SaveStatus({ editedTour: { draft, tour } }: { editedTour: EditedTour }) {
  const { t } = useTranslation();
  const { store } = useTourWorkspace();
  const hasUploadError = useStore(store, (state) => state.hasUploadError);
  const hasStorageError = useStore(store, (state) => state.hasStorageError);
  const isOffline = useIsOffline();
  const saveState = getSaveState(draft, tour);

  function selectLabel() {
    if (saveState === 'saved') return 'saved';
    if (saveState === 'queued' && !isOffline && !hasUploadError) return 'saving';
    return saveState === 'refused' || hasStorageError ? 'notSaved' : 'onDevice';
  }

  if (!tour && draft && !hasLocalChanges(draft)) return null;
  const label = selectLabel();
  return (
    <AppText
      variant="secondary"
      color={label === 'notSaved' ? 'danger' : undefined}
      maxFontSizeMultiplier={1.3}
      style={styles.label}
    >
      {t(`tourEditor.saveState.${label}`)}
    </AppText>
  );
}

// A fixed width keeps the title still while the status changes.
const styles = StyleSheet.create({ label: { width: 96, textAlign: 'right' } });
