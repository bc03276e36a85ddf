import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Overline } from '@/components/ui/Overline';
import { SPACING } from '@/config/theme';
import { usePlacesById } from '@/hooks/content/usePlaces';
import { usePlaceMatches } from '@/hooks/search/useSearchQueries';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import type { SearchHit } from '@/types/api';

import { MatchActions } from './MatchActions';
import { getHitKey, SearchHitRow } from './SearchHitRow';

/** Fewer than `GET /search` returns at most, so a further hit shows that there are more. */
const SHOWN_PLACE_COUNT = 5;

export interface HitSectionsProps {
  text: string;
  hits: SearchHit[];
  onSelect(hit: SearchHit): void;
  onShowAll(): void;
  onShowOnMap?(placeIds: string[]): void;
}

function HitSection({
  title,
  hits,
  onSelect,
}: { title: string } & Pick<HitSectionsProps, 'hits' | 'onSelect'>) {
  const placesById = usePlacesById();
  return (
    <View style={styles.section}>
      <Overline role="heading">{title}</Overline>
      {hits.map((hit) => (
        <SearchHitRow
          key={getHitKey(hit)}
          hit={hit}
          place={placesById.get(hit.placeId ?? '')}
          onPress={onSelect}
        />
      ))}
    </View>
  );
}

/** People and places, and addresses or streets. The section with the best hit comes first. */
export const HitSections = memo(function HitSections({
  text,
  hits,
  onSelect,
  onShowAll,
  onShowOnMap,
}: HitSectionsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const placeHits = hits.filter(({ kind }) => kind === 'place');
  const locationHits = hits.filter(({ kind }) => kind !== 'place');
  const hasMorePlaces = placeHits.length > SHOWN_PLACE_COUNT;
  const matches = usePlaceMatches(text, { enabled: hasMorePlaces });
  const count = hasMorePlaces ? matches.data?.totalCount : placeHits.length;
  const formattedCount = count === undefined ? undefined : formatNumber(count);
  useAnnouncement(
    count === undefined ? null : t('search.hitCount', { count: count + locationHits.length }),
  );

  const placeSection = placeHits.length > 0 && (
    <View key="places">
      <HitSection
        title={count ? t('search.placeCount', { count, formattedCount }) : t('search.places')}
        hits={placeHits.slice(0, SHOWN_PLACE_COUNT)}
        onSelect={onSelect}
      />
      <MatchActions
        key={text}
        text={text}
        showAllLabel={count ? t('search.showAllCount', { formattedCount }) : t('search.showAll')}
        onShowAll={hasMorePlaces ? onShowAll : undefined}
        onShowOnMap={placeHits.length > 1 ? onShowOnMap : undefined}
      />
    </View>
  );
  const locationSection = locationHits.length > 0 && (
    <HitSection
      key="locations"
      title={t(locationHits[0]?.kind === 'address' ? 'search.addresses' : 'search.streets')}
      hits={locationHits}
      onSelect={onSelect}
    />
  );
  return hits[0]?.kind === 'place'
    ? [placeSection, locationSection]
    : [locationSection, placeSection];
});

const styles = StyleSheet.create({ section: { paddingTop: SPACING.lg } });
