import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { City } from '@/types/api';
import { createBlankCategory, type TopicValues } from '@/utils/admin/topicForm';

import { CategoryCard } from './CategoryCard';

export function CategoryListField({ limits }: { limits: City['limits'] }) {
  const { t } = useTranslation();
  const { fields, append, move, remove } = useFieldArray<TopicValues, 'categories'>({
    name: 'categories',
  });
  return (
    <>
      {fields.map(({ id, placeCount }, index) => (
        <CategoryCard
          key={id}
          index={index}
          itemCount={fields.length}
          placeCount={placeCount}
          nameMaxLength={limits.titleMaxLength}
          onMove={move}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < limits.topicMaxCategories && (
        <Button
          variant="secondary"
          icon="add"
          label={t('admin.topics.categories.add')}
          onPress={() => append(createBlankCategory())}
        />
      )}
    </>
  );
}
