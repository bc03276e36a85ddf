import { useRouter, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaceCardRow } from '@/components/places/PlaceCardRow';
import { PlaceStatusLabel } from '@/components/places/PlaceStatusLabel';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconLabel } from '@/components/ui/IconLabel';
import { Overline } from '@/components/ui/Overline';
import { SPACING } from '@/config/theme';
import { useHasPlaceDraft } from '@/hooks/placeEditing/usePlaceDraft';
import { useProposedLabel } from '@/hooks/proposals/useProposedLabel';
import type { ProposalSummary } from '@/types/placeEditing';
import { isProposalEditable } from '@/utils/placeEditing/isProposalEditable';

export function ProposalCard({ proposal }: { proposal: ProposalSummary }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, status, rejectReason } = proposal;
  const proposedLabel = useProposedLabel(proposal.submittedAt);
  const isEditable = isProposalEditable(status);
  const hasDraft = useHasPlaceDraft('proposal', id) && isEditable;
  const href: Href = isEditable ? `/proposals/${id}` : `/places/${id}`;
  const openProposal = () => router.push(href);

  return (
    <Card isPadded={false} style={styles.card}>
      <PlaceCardRow place={proposal} onPress={status === 'archived' ? undefined : openProposal}>
        <AppText variant="secondary">{proposedLabel}</AppText>
        <PlaceStatusLabel status={status} />
        {hasDraft && <IconLabel icon="create-outline" label={t('proposals.unsent')} />}
      </PlaceCardRow>
      {status === 'rejected' && (
        <>
          <Divider />
          <View style={styles.rejection}>
            <Overline color="textSecondary">{t('proposals.reasonTitle')}</Overline>
            <AppText>{rejectReason}</AppText>
            <Button
              variant="secondary"
              icon="create-outline"
              label={t('proposals.editAndResubmit')}
              onPress={openProposal}
              style={styles.button}
            />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  rejection: { gap: SPACING.xs, padding: SPACING.lg },
  button: { marginTop: SPACING.sm },
});
