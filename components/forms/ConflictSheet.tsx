import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { OptionList } from '@/components/ui/OptionList';
import { Sheet } from '@/components/ui/Sheet';
import { useConflictTexts, type ValueFormatters } from '@/hooks/forms/useConflictTexts';
import type { MergeConflict, MergeInput, MergeResult } from '@/types/saving';

/** How a form merges two versions of its values, and shows those that both changed. */
export interface MergeRules<Values> {
  merge(input: MergeInput<Values>): MergeResult<Values>;
  /** One for each field, and for any nested field. */
  labels: Record<keyof Values, string> & Record<string, string>;
  /** For fields whose value means nothing to a reader, such as an ID. */
  formatters?: Record<string, (values: Values) => string>;
  /** The same for a field that also occurs in list items, and needs only its own value. */
  valueFormatters?: ValueFormatters;
}

interface ConflictSheetProps<Values> {
  versions: MergeInput<Values>;
  rules: MergeRules<Values>;
  onMerge(values: Values): void;
  onDiscard(): void;
  onClose(): void;
}

/** Offers to combine the user's changes with a version that someone else has saved. */
export function ConflictSheet<Values>({ versions, rules, ...props }: ConflictSheetProps<Values>) {
  const { t } = useTranslation();
  const { getLabel, formatSide } = useConflictTexts(rules.labels, rules.valueFormatters);
  const [remoteChoices, setRemoteChoices] = useState<string[]>([]);
  const { conflicts } = rules.merge(versions);

  function renderConflict(conflict: MergeConflict) {
    const label = getLabel(conflict);
    const formatField = rules.formatters?.[conflict.path.join()];
    const options = (['local', 'remote'] as const).map((side) => ({
      value: side,
      label: t(`forms.conflict.${side}`),
      description: formatField?.(versions[side]) ?? formatSide(conflict, side),
    }));
    const otherChoices = remoteChoices.filter((id) => id !== conflict.id);
    return (
      <Field key={conflict.id} label={label}>
        <OptionList
          label={label}
          options={options}
          value={remoteChoices.includes(conflict.id) ? 'remote' : 'local'}
          onChange={(side) =>
            setRemoteChoices(side === 'remote' ? [...otherChoices, conflict.id] : otherChoices)
          }
        />
      </Field>
    );
  }

  const footer = (
    <>
      <Button
        label={t('forms.conflict.merge')}
        onPress={() => props.onMerge(rules.merge({ ...versions, remoteChoices }).values)}
      />
      <Button variant="danger" label={t('forms.conflict.discard')} onPress={props.onDiscard} />
    </>
  );
  return (
    <Sheet isVisible title={t('forms.conflict.title')} footer={footer} onClose={props.onClose}>
      <AppText color="textSecondary">
        {t(conflicts.length > 0 ? 'forms.conflict.choose' : 'forms.conflict.compatible')}
      </AppText>
      {conflicts.map(renderConflict)}
    </Sheet>
  );
}
