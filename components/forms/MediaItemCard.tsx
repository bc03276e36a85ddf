import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { SPACING } from '@/config/theme';
import { useServices } from '@/context/ServicesContext';
import { createThemedStyles } from '@/context/ThemeContext';
import { useFieldRules } from '@/hooks/forms/useFieldRules';
import { resolveItemFile } from '@/services/uploadMediaItem';
import type { City } from '@/types/api';
import type { MediaItem } from '@/types/forms';
import type { Language } from '@/types/language';

import { MoveButtons, type MoveButtonsProps } from './MoveButtons';
import { TranslatedTextField } from './TranslatedTextField';

export const MEDIA_ICONS = {
  image: 'image-outline',
  video: 'videocam-outline',
  audio: 'musical-notes-outline',
} as const;

interface MediaItemCardProps extends MoveButtonsProps {
  /** The item's path in the enclosing FormProvider. */
  name: string;
  item: MediaItem;
  limits: City['limits'];
  language?: Language;
  onRemove(): void;
}

export function MediaItemCard({
  name,
  item,
  index,
  itemCount,
  limits,
  ...props
}: MediaItemCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { files } = useServices().adapters;
  const { validateLength, validateYear } = useFieldRules();
  const title = t(`forms.media.numbered.${item.kind}`, { number: index + 1 });
  const imageUrl = resolveItemFile(files, item)?.uri ?? item.thumbnailUrl;
  const isImage = item.kind === 'image';
  const isNewImage = isImage && item.file !== null;
  const validateCredit = (text: string) => validateLength(text, limits.creditMaxLength);

  return (
    <Card isPadded={false} role="group" aria-label={title}>
      {isImage && imageUrl ? (
        <RemoteImage url={imageUrl} contentFit="contain" style={styles.picture} />
      ) : null}
      <View style={styles.header}>
        <Icon name={MEDIA_ICONS[item.kind]} color="accentText" />
        <View style={styles.title}>
          <AppText variant="label">{title}</AppText>
          {!isImage && item.file && (
            <AppText variant="secondary" numberOfLines={1}>
              {item.file.name}
            </AppText>
          )}
        </View>
        <MoveButtons name={title} index={index} itemCount={itemCount} onMove={props.onMove} />
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('forms.media.remove', { title })}
          onPress={props.onRemove}
        />
      </View>
      <View style={styles.fields}>
        <TranslatedTextField
          multiline
          style={styles.caption}
          name={`${name}.caption`}
          label={t('forms.media.caption')}
          language={props.language}
          maxLength={limits.captionMaxLength}
        />
        {isImage && (
          <TranslatedTextField
            multiline
            style={styles.caption}
            name={`${name}.altText`}
            label={t('forms.media.altText')}
            hint={t('forms.media.altTextHint')}
            language={props.language}
            maxLength={limits.captionMaxLength}
          />
        )}
        <View style={styles.row}>
          <View style={styles.credit}>
            <FormTextField<Record<string, string>>
              name={`${name}.credit`}
              label={t('forms.media.credit')}
              rules={{
                validate: (text) =>
                  isNewImage && text.trim() === ''
                    ? t('forms.media.creditRequired')
                    : validateCredit(text),
              }}
            />
          </View>
          <View style={styles.year}>
            <FormTextField<Record<string, string>>
              name={`${name}.year`}
              label={t('forms.media.year')}
              inputMode="numeric"
              rules={{ validate: (text) => validateYear(text, limits) }}
            />
          </View>
        </View>
        {!props.language && (
          <FormTextField<Record<string, string>>
            name={`${name}.creditEn`}
            label={t('forms.media.creditEn')}
            rules={{ validate: validateCredit }}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picture: { height: 170, backgroundColor: colors.surfaceMuted },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1, marginLeft: SPACING.sm },
  fields: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  caption: { minHeight: 68 },
  credit: { flexGrow: 4, flexBasis: 160 },
  year: { flexGrow: 1, flexBasis: 84 },
}));
