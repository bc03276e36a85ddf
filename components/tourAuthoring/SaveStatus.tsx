import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { MIN_TOUCH_SIZE } from '@/config/theme';
import type { EditedTour } from '@/hooks/tourAuthoring/useTourEdits';
import { useTourWorkspace } from '@/hooks/tourAuthoring/useTourWorkspace';
import { useIsOffline } from '@/hooks/useIsOffline';
import { getSaveState, hasLocalChanges } from '@/utils/tourAuthoring/tourDraft';

/** With larger text the label does not fit beside the title, and an icon takes its place. */
const MAX_LABEL_FONT_SCALE = 1;

const ICONS = {
  saved: 'cloud-done-outline',
  saving: 'cloud-upload-outline',
  onDevice: 'phone-portrait-outline',
  notSaved: 'alert-circle-outline',
} as const;

export function SaveStatus({ editedTour: { draft, tour } }: { editedTour: EditedTour }) {
  const { t } = useTranslation();
  const { store } = useTourWorkspace();
  const hasUploadError = useStore(store, (state) => state.hasUploadError);
  const hasStorageError = useStore(store, (state) => state.hasStorageError);
  const isOffline = useIsOffline();
  const { fontScale } = useWindowDimensions();
  const saveState = getSaveState(draft, tour);

  function selectStatus() {
    if (saveState === 'saved') return 'saved';
    if (saveState === 'queued' && !isOffline && !hasUploadError) return 'saving';
    return saveState === 'refused' || hasStorageError ? 'notSaved' : 'onDevice';
  }

  if (!tour && draft && !hasLocalChanges(draft)) return null;
  const status = selectStatus();
  const label = t(`tourAuthoring.saveState.${status}`);
  const color = status === 'notSaved' ? 'danger' : 'textSecondary';
  if (fontScale > MAX_LABEL_FONT_SCALE) {
    return (
      <View accessible role="img" aria-label={label}>
        <Icon name={ICONS[status]} size={28} color={color} />
      </View>
    );
  }
  return (
    <AppText variant="secondary" color={color} numberOfLines={2} style={styles.label}>
      {label}
    </AppText>
  );
}

// Starting from the close button's width keeps the title centred while the status changes.
const styles = StyleSheet.create({
  label: { width: MIN_TOUCH_SIZE, flexGrow: 1, textAlign: 'right' },
});
