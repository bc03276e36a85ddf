import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { SPACING } from '@/config/theme';
import { useMediaPicker } from '@/hooks/forms/useMediaPicker';
import type { City } from '@/types/api';
import type { MediaItem } from '@/types/forms';
import type { Language } from '@/types/language';

import { MEDIA_ICONS, MediaItemCard } from './MediaItemCard';

interface MediaListFieldProps {
  /** The path of a `MediaItem[]` in the enclosing FormProvider. */
  name: string;
  limits: City['limits'];
  maxCount: number;
  kinds?: MediaItem['kind'][];
  hint?: string;
  /** Shows captions in this language only. */
  language?: Language;
  /** Picked files are copied here, so that a stored draft can refer to them. */
  directoryPath?: string;
}

/** Picks, describes and orders files. The form's submit handler uploads them. */
export function MediaListField({
  name,
  limits,
  maxCount,
  kinds = ['image'],
  hint,
  language,
  directoryPath,
}: MediaListFieldProps) {
  const { t } = useTranslation();
  const { fields, append, move, remove } = useFieldArray<Record<string, MediaItem[]>>({ name });
  const { pickItems, pendingKind, errors } = useMediaPicker({
    limits,
    directoryPath,
    onItemReady: (item) => append(item, { shouldFocus: false }),
  });
  const freeCount = maxCount - fields.length;

  return (
    <View style={styles.list}>
      {hint ? <AppText variant="secondary">{hint}</AppText> : null}
      {fields.map((item, index) => (
        <MediaItemCard
          key={item.id}
          name={`${name}.${index}`}
          item={item}
          index={index}
          itemCount={fields.length}
          limits={limits}
          language={language}
          onMove={move}
          onRemove={() => remove(index)}
        />
      ))}
      <FieldError message={errors.join('\n')} />
      {freeCount > 0 &&
        kinds.map((kind) => (
          <Button
            key={kind}
            variant="secondary"
            icon={MEDIA_ICONS[kind]}
            label={t(`forms.media.add.${kind}`)}
            isLoading={pendingKind === kind}
            disabled={pendingKind !== null}
            onPress={() => pickItems(kind, freeCount)}
          />
        ))}
      {freeCount <= 0 && maxCount > 1 && (
        <AppText variant="secondary">{t('forms.media.full', { max: maxCount })}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.md } });
