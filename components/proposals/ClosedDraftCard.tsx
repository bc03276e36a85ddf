import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Overline } from '@/components/ui/Overline';
import { SPACING } from '@/config/theme';
import { usePlaceDraftHandle } from '@/hooks/placeEditing/usePlaceDraft';
import type { PlaceDraft } from '@/types/placeEditing';

import { DraftTextSheet } from './DraftTextSheet';

interface ClosedDraftCardProps {
  draft: PlaceDraft;
  /** True when the proposal no longer exists, and false when it was approved. */
  isWithdrawn: boolean;
}

/** Edits that can no longer be sent. They stay on the phone until the user discards them. */
export function ClosedDraftCard({ draft: { base, values }, isWithdrawn }: ClosedDraftCardProps) {
  const { t } = useTranslation();
  const { discard } = usePlaceDraftHandle('proposal', base.placeId);
  const [openSheet, setOpenSheet] = useState<'text' | 'discard' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Card style={styles.card}>
      <Overline>{t('proposals.closedDraft.title')}</Overline>
      <AppText role="heading" variant="cardTitle">
        {base.values.title[base.values.language]}
      </AppText>
      <AppText variant="secondary">
        {t(`proposals.closedDraft.${isWithdrawn ? 'withdrawn' : 'approved'}`)}
      </AppText>
      <Button
        variant="secondary"
        icon="document-text-outline"
        label={t('proposals.closedDraft.read')}
        onPress={() => setOpenSheet('text')}
      />
      <Button
        variant="text"
        label={t('placeEditing.draft.discard')}
        onPress={() => setOpenSheet('discard')}
      />
      <DraftTextSheet
        isVisible={openSheet === 'text'}
        title={t('proposals.closedDraft.sheetTitle')}
        values={values}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isDestructive
        isVisible={openSheet === 'discard'}
        title={t('placeEditing.draft.discardTitle')}
        message={t('proposals.closedDraft.discardMessage')}
        confirmLabel={t('placeEditing.draft.discardConfirm')}
        onConfirm={() => void discard()}
        onClose={closeSheet}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: SPACING.md } });
