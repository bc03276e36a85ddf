import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PeriodFields } from '@/components/forms/PeriodFields';
import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import { useTranslationSelector } from '@/hooks/admin/useTranslationSelector';
import type { ImportRequest } from '@/services/api/placeImport';
import type { AdminTopic } from '@/types/admin';
import type { City } from '@/types/api';

interface ImportDefaultsSectionProps {
  topics: AdminTopic[];
  limits: City['limits'];
}

export function ImportDefaultsSection({ topics, limits }: ImportDefaultsSectionProps) {
  const { t } = useTranslation();
  const selectTranslation = useTranslationSelector();
  const { field: topic } = useController<ImportRequest, 'topic'>({ name: 'topic' });
  const { field: category } = useController<ImportRequest, 'category'>({ name: 'category' });
  const categories = topics.find(({ id }) => id === topic.value)?.categories;
  const emptyOption = { value: '', label: t('placeImport.defaults.fromFile') };

  function changeTopic(topicId: string): void {
    if (topicId !== topic.value) category.onChange('');
    topic.onChange(topicId);
  }

  return (
    <Section title={t('placeImport.defaults.title')}>
      <AppText variant="secondary">{t('placeImport.defaults.hint')}</AppText>
      <SelectField
        label={t('placeImport.defaults.topic')}
        options={[
          emptyOption,
          ...topics.map(({ id, title, status }) => ({
            value: id,
            label: selectTranslation(title),
            description: status === 'draft' ? t('admin.topics.draft') : undefined,
          })),
        ]}
        value={topic.value}
        onChange={changeTopic}
      />
      {categories && (
        <SelectField
          label={t('placeImport.defaults.category')}
          options={[
            emptyOption,
            ...categories.map(({ key, name }) => ({ value: key, label: selectTranslation(name) })),
          ]}
          value={category.value}
          onChange={category.onChange}
        />
      )}
      <PeriodFields limits={limits} />
    </Section>
  );
}
