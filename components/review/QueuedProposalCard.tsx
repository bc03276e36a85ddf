import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlaceCardRow } from '@/components/places/PlaceCardRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/config/theme';
import { useProposedLabel } from '@/hooks/proposals/useProposedLabel';
import type { Proposal } from '@/types/placeEditing';
import { joinLabels } from '@/utils/joinLabels';

export function QueuedProposalCard({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  const router = useRouter();
  const proposedLabel = useProposedLabel(proposal.submittedAt);
  const count = proposal.media.filter(({ kind }) => kind === 'image').length;
  return (
    <Card isPadded={false} style={styles.card}>
      <PlaceCardRow place={proposal} onPress={() => router.push(`/admin/review/${proposal.id}`)}>
        <AppText variant="secondary">
          {joinLabels(proposedLabel, count > 0 ? t('review.pictures', { count }) : null)}
        </AppText>
      </PlaceCardRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACING.md } });
