import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PositionMap } from '@/components/map/PositionMap';
import { PlaceRow } from '@/components/places/PlaceRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useFormatters } from '@/hooks/useFormatters';
import type { Proposal } from '@/types/placeEditing';

import { NearbyCountLabel } from './NearbyCountLabel';
import { ProposerLabel } from './ProposerLabel';

/** The proposer, the position and possible duplicates, shown below the visitor's view. */
export function ReviewDetails({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDistance } = useFormatters();
  return (
    <Section title={t('review.detailsTitle')}>
      <ProposerLabel proposal={proposal} />
      <Card isPadded={false}>
        <PositionMap place={proposal} otherPlaces={proposal.nearbyPlaces} style={styles.map} />
      </Card>
      <View>
        <NearbyCountLabel placeCount={proposal.nearbyPlaces.length} />
        {proposal.nearbyPlaces.map((place) => (
          <PlaceRow
            key={place.id}
            place={place}
            trailing={
              <AppText variant="secondaryStrong">{formatDistance(place.distanceM)}</AppText>
            }
          />
        ))}
      </View>
      <Button
        variant="secondary"
        icon="create-outline"
        label={t(proposal.status === 'pending' ? 'review.correctFirst' : 'placeEditing.list.edit')}
        onPress={() => router.push(`/admin/places/${proposal.id}`)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ map: { height: 200 } });
