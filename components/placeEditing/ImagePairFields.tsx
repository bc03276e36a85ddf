import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COMPARISON_ASPECT_RATIO } from '@/components/places/ComparisonHero';
import { ImageComparison } from '@/components/places/ImageComparison';
import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import { RADIUS } from '@/config/theme';
import { useServices } from '@/context/ServicesContext';
import { resolveItemFile } from '@/services/uploadMediaItem';
import type { MediaItem } from '@/types/forms';
import type { PlaceFormValues } from '@/types/placeEditing';

const OTHER_NAMES = { thenMediaKey: 'nowMediaKey', nowMediaKey: 'thenMediaKey' } as const;

type PairFieldName = keyof typeof OTHER_NAMES;

const findItem = (media: MediaItem[], itemKey: string) => media.find(({ key }) => key === itemKey);

function ImageSelectField({ name, media }: { name: PairFieldName; media: MediaItem[] }) {
  const { t } = useTranslation();
  const otherName = OTHER_NAMES[name];

  function validate(key: string, values: PlaceFormValues) {
    if (!findItem(values.media, values[otherName])) return true;
    const isValid = findItem(values.media, key) && key !== values[otherName];
    return Boolean(isValid) || t('placeEditing.pair.incomplete');
  }

  const { field, fieldState } = useController<PlaceFormValues, PairFieldName>({
    name,
    rules: { deps: otherName, validate },
  });
  const imageOptions = media.flatMap(({ key, kind, caption }, index) =>
    kind === 'image'
      ? {
          value: key,
          label: t('forms.media.numbered.image', { number: index + 1 }),
          description: caption.de || caption.en,
        }
      : [],
  );
  return (
    <SelectField
      label={t(`placeEditing.labels.${name}`)}
      options={[{ value: '', label: t('placeEditing.pair.none') }, ...imageOptions]}
      value={findItem(media, field.value) ? field.value : ''}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

/** Marks two of the place's pictures as a pair, and shows how they line up. */
export function ImagePairFields() {
  const { t } = useTranslation();
  const { files } = useServices().adapters;
  const [media, thenKey, nowKey] = useWatch<
    PlaceFormValues,
    ['media', 'thenMediaKey', 'nowMediaKey']
  >({ name: ['media', 'thenMediaKey', 'nowMediaKey'] });
  if (media.filter(({ kind }) => kind === 'image').length < 2) return null;

  function findImage(key: string) {
    const item = findItem(media, key);
    const url = item && (resolveItemFile(files, item)?.uri ?? item.thumbnailUrl);
    return url ? { url, year: Number(item.year) || null, altText: null, caption: null } : null;
  }

  const thenImage = findImage(thenKey);
  const nowImage = findImage(nowKey);
  return (
    <Section title={t('places.comparison.title')}>
      <AppText variant="secondary">{t('placeEditing.pair.hint')}</AppText>
      <ImageSelectField name="thenMediaKey" media={media} />
      <ImageSelectField name="nowMediaKey" media={media} />
      {thenImage && nowImage && (
        <ImageComparison thenImage={thenImage} nowImage={nowImage} style={styles.preview} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', aspectRatio: COMPARISON_ASPECT_RATIO, borderRadius: RADIUS.card },
});
