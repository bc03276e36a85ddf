import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CopyableText } from '@/components/ui/CopyableText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Overline } from '@/components/ui/Overline';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { SPACING } from '@/config/theme';
import { useServices } from '@/context/ServicesContext';
import { useCategoryLookup } from '@/hooks/content/useTopics';
import type { PlaceFormValues } from '@/types/placeEditing';
import { formatCoordinate } from '@/utils/formatters';
import { joinLabels } from '@/utils/joinLabels';

/** The proposal's filled-in fields, each as a label and a text. */
function useFieldTexts(values: PlaceFormValues): { label: string; text: string }[] {
  const { t } = useTranslation();
  const { topic, categoryName } = useCategoryLookup()(values);
  const { language, position } = values;
  const captions = values.media.map(({ caption, altText, year, credit }) =>
    joinLabels(caption[language], altText[language], year, credit),
  );
  const texts = [
    ['title', values.title[language]],
    ['topicId', joinLabels(topic?.title, categoryName)],
    ['periodStart', values.periodStart],
    ['periodEnd', values.periodEnd],
    ['birthName', values.birthName],
    ['birthDate', values.birthDate],
    ['deathDate', values.deathDate],
    ['fate', values.fate[language]],
    ['position', position ? formatCoordinate(position) : ''],
    ['address', values.address],
    ['body', values.body[language]],
    ['inscription', values.inscription],
    ['media', captions.filter(Boolean).join('\n')],
  ] as const;
  return texts
    .filter(([, text]) => text.trim() !== '')
    .map(([name, text]) => ({ label: t(`placeEditing.labels.${name}`), text }));
}

/** Shows a proposal's draft as text that can be selected or shared. */
export function DraftTextSheet({
  values,
  ...sheetProps
}: SheetProps & { values: PlaceFormValues }) {
  const { t } = useTranslation();
  const { sharing } = useServices().adapters;
  const fields = useFieldTexts(values);
  const { mutate: shareText, isError } = useMutation({
    mutationFn: () =>
      sharing.shareText(fields.map(({ label, text }) => `${label}\n${text}`).join('\n\n')),
  });

  const footer = (
    <>
      <FieldError message={isError ? t('proposals.closedDraft.shareFailed') : null} />
      <Button
        icon="share-outline"
        label={t('proposals.closedDraft.share')}
        onPress={() => shareText()}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      {fields.map(({ label, text }) => (
        <View key={label} style={styles.field}>
          <Overline color="textSecondary">{label}</Overline>
          <CopyableText>{text}</CopyableText>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });
