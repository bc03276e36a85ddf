import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/config/theme';
import { useHasPlaceDraft } from '@/hooks/placeEditing/usePlaceDraft';
import { useReview, type Decision } from '@/hooks/review/useReview';
import type { Proposal } from '@/types/placeEditing';

import { RejectSheet } from './RejectSheet';

interface ReviewActionsProps {
  proposal: Proposal;
  onDecided?(): void;
}

export function ReviewActions({ proposal, onDecided }: ReviewActionsProps) {
  const { t } = useTranslation();
  const { mutation, errorMessage } = useReview(proposal);
  const hasUnsavedCorrections = useHasPlaceDraft('editor', proposal.id);
  const [isRejecting, setIsRejecting] = useState(false);
  // A decided proposal stays on screen until the queue has been refreshed.
  const isBusy = mutation.isPending || mutation.isSuccess;

  function submitDecision(decision: Decision): void {
    mutation.mutate(decision, {
      onSuccess() {
        setIsRejecting(false);
        onDecided?.();
      },
    });
  }

  return (
    <View style={styles.actions}>
      {hasUnsavedCorrections && <Notice tone="warning" message={t('review.unsavedCorrections')} />}
      {proposal.hasUncheckedTexts && <Notice tone="warning" message={t('review.uncheckedTexts')} />}
      {!proposal.isTopicPublished && <Notice message={t('review.draftTopic')} />}
      {!isRejecting && <FieldError message={errorMessage} />}
      <View style={styles.buttons}>
        <Button
          variant="danger"
          label={t('review.reject')}
          disabled={isBusy}
          onPress={() => setIsRejecting(true)}
          style={styles.button}
        />
        <Button
          icon="checkmark"
          label={t('review.approve')}
          isLoading={mutation.isPending && !isRejecting}
          disabled={isBusy}
          onPress={() => submitDecision({ kind: 'approve' })}
          style={styles.button}
        />
      </View>
      <RejectSheet
        isVisible={isRejecting}
        placeTitle={proposal.title}
        isLoading={isBusy}
        error={errorMessage}
        onReject={(reason) => submitDecision({ kind: 'reject', reason })}
        onClose={() => setIsRejecting(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { width: '100%', gap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  button: { flexGrow: 1, minWidth: '45%' },
});
