import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { PlaceFormValues } from '@/types/placeEditing';

const KINDS = ['site', 'person'] as const;
const PERSON_TEXT_NAMES = ['birthName', 'birthDate', 'deathDate', 'fate.de', 'fate.en'] as const;

export function KindField() {
  const { t } = useTranslation();
  const { value, onChange } = useController<PlaceFormValues, 'kind'>({ name: 'kind' }).field;
  const personTexts = useWatch<PlaceFormValues, typeof PERSON_TEXT_NAMES>({
    name: PERSON_TEXT_NAMES,
  });
  const label = t('placeEditing.labels.kind');
  const options = KINDS.map((kind) => ({ value: kind, label: t(`placeEditing.kinds.${kind}`) }));
  return (
    <>
      <Field label={label} hint={value === 'person' ? t('placeEditing.personHint') : undefined}>
        <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
      </Field>
      {value === 'site' && personTexts.some((text) => text.trim() !== '') && (
        <Notice message={t('placeEditing.personDiscarded')} />
      )}
    </>
  );
}
