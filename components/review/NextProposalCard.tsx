import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PositionMap } from '@/components/map/PositionMap';
import { PlaceOverline } from '@/components/places/PlaceOverline';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/config/theme';
import { RemembranceScope } from '@/context/ThemeContext';
import type { Proposal } from '@/types/placeEditing';

import { NearbyCountLabel } from './NearbyCountLabel';
import { ProposerLabel } from './ProposerLabel';
import { ReviewActions } from './ReviewActions';

/** The oldest proposal, with what a decision needs. */
export function NextProposalCard({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  const router = useRouter();
  const imageUrl = proposal.media.find(({ kind }) => kind === 'image')?.url;
  return (
    <RemembranceScope isActive={proposal.isSensitive}>
      <Card isPadded={false}>
        <Touchable onPress={() => router.push(`/admin/review/${proposal.id}`)}>
          {imageUrl ? <RemoteImage url={imageUrl} fallback={null} style={styles.picture} /> : null}
          <View style={styles.texts}>
            <PlaceOverline place={proposal} showsPeriod />
            <AppText variant="cardTitle" numberOfLines={3}>
              {proposal.title}
            </AppText>
            {proposal.summary ? (
              <AppText color="textSecondary" numberOfLines={4}>
                {proposal.summary}
              </AppText>
            ) : null}
            <IconLabel icon="reader-outline" color="accentText" label={t('review.readInFull')} />
          </View>
        </Touchable>
        <PositionMap place={proposal} otherPlaces={proposal.nearbyPlaces} style={styles.map} />
        <View style={styles.decision}>
          <ProposerLabel proposal={proposal} />
          <NearbyCountLabel placeCount={proposal.nearbyPlaces.length} />
          <ReviewActions proposal={proposal} />
        </View>
      </Card>
    </RemembranceScope>
  );
}

const styles = StyleSheet.create({
  picture: { height: 150 },
  texts: { gap: SPACING.xs, padding: SPACING.lg },
  map: { height: 130 },
  decision: { gap: SPACING.md, padding: SPACING.lg },
});
