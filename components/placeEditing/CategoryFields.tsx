import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui/SelectField';
import type { PlaceFormValues, TopicOption } from '@/types/placeEditing';

export function CategoryFields({ topics }: { topics: TopicOption[] }) {
  const { t } = useTranslation();
  const { control } = useFormContext<PlaceFormValues>();
  const topic = useController({
    control,
    name: 'topicId',
    rules: { required: t('placeEditing.topicRequired') },
  });
  const findCategories = (topicId: string) => topics.find(({ id }) => id === topicId)?.categories;
  const categories = findCategories(topic.field.value);
  const category = useController({
    control,
    name: 'category',
    rules: {
      required: t('placeEditing.categoryRequired'),
      // A restored draft can name a category that has since been removed.
      validate: (value, { topicId }) =>
        findCategories(topicId)?.some(({ key }) => key === value) !== false ||
        t('placeEditing.categoryRequired'),
    },
  });

  function selectTopic(topicId: string): void {
    if (topicId === topic.field.value) return;
    const [firstCategory, ...otherCategories] = findCategories(topicId) ?? [];
    topic.field.onChange(topicId);
    category.field.onChange(firstCategory && otherCategories.length === 0 ? firstCategory.key : '');
  }

  return (
    <>
      <SelectField
        label={t('placeEditing.labels.topicId')}
        options={topics.map(({ id, title }) => ({ value: id, label: title }))}
        value={topic.field.value}
        error={topic.fieldState.error?.message}
        onChange={selectTopic}
      />
      <SelectField
        label={t('placeEditing.labels.category')}
        options={(categories ?? []).map(({ key, name }) => ({ value: key, label: name }))}
        value={category.field.value}
        error={categories && category.fieldState.error?.message}
        disabled={!categories}
        onChange={category.field.onChange}
      />
    </>
  );
}
