import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Overline } from '@/components/ui/Overline';
import { TopScrim } from '@/components/ui/TextScrim';
import { RADIUS, SCREEN_PADDING, SPACING } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { usePlaceHeading } from '@/hooks/usePlaceHeading';
import type { Schemas } from '@/types/api';
import type { ImagePair } from '@/utils/findImagePair';

import { ImageComparison } from './ImageComparison';

/** Square like the thumbnails in the editor's preview, so that both crop the pictures alike. */
export const COMPARISON_ASPECT_RATIO = 1;

interface ComparisonHeroProps {
  place: Schemas['PlaceContent'];
  pair: ImagePair;
}

/** The title follows the pictures, which it would otherwise cover. */
export function ComparisonHero({ place, pair }: ComparisonHeroProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { overline, title, subtitle } = usePlaceHeading(place);
  return (
    <>
      <View role="group" aria-label={t('places.comparison.title')}>
        <ImageComparison {...pair} bottomInset={RADIUS.sheet} style={styles.comparison} />
        <TopScrim />
      </View>
      <View style={styles.heading}>
        <Overline>{overline}</Overline>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {subtitle ? <AppText variant="prose">{subtitle}</AppText> : null}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  comparison: { width: '100%', aspectRatio: COMPARISON_ASPECT_RATIO },
  heading: {
    gap: SPACING.xs,
    marginTop: -RADIUS.sheet,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.md,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
}));
