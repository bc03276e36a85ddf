import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { ConflictSheet, type MergeRules } from '@/components/forms/ConflictSheet';
import { usePlaceFieldLabels } from '@/hooks/placeEditing/usePlaceFieldLabels';
import type { PlaceFormValues, TopicOption } from '@/types/placeEditing';
import { formatCoordinate } from '@/utils/formatters';
import { joinLabels } from '@/utils/joinLabels';
import { mergePlaceValues } from '@/utils/placeEditing/placeValues';

type SheetProps = Omit<ComponentProps<typeof ConflictSheet<PlaceFormValues>>, 'rules'>;

export function PlaceConflictSheet({ topics, ...props }: SheetProps & { topics: TopicOption[] }) {
  const { t } = useTranslation();
  const rules: MergeRules<PlaceFormValues> = {
    merge: mergePlaceValues,
    labels: {
      ...usePlaceFieldLabels(),
      periodStart: t('forms.conflict.period'),
      thenMediaKey: t('places.comparison.title'),
    },
    formatters: {
      topicId({ topicId, category }) {
        const topic = topics.find(({ id }) => id === topicId);
        const categoryName = topic?.categories.find(({ key }) => key === category)?.name;
        return joinLabels(topic?.title, categoryName ?? category);
      },
      kind: ({ kind }) => t(`placeEditing.kinds.${kind}`),
      thenMediaKey({ media, thenMediaKey, nowMediaKey }) {
        const labels = [thenMediaKey, nowMediaKey].map((pairedKey) => {
          const number = media.findIndex(({ key }) => key === pairedKey) + 1;
          return number > 0 && t('forms.media.numbered.image', { number });
        });
        return joinLabels(...labels) || t('placeEditing.pair.none');
      },
      position: ({ position }) => (position ? formatCoordinate(position) : ''),
    },
  };
  return <ConflictSheet {...props} rules={rules} />;
}
