import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui/SelectField';
import { PIN_ICONS } from '@/config/topicStyles';
import type { TopicValues } from '@/utils/admin/topicForm';

export function CategoryIconField({ index }: { index: number }) {
  const { t } = useTranslation();
  const { field } = useController<TopicValues, `categories.${number}.icon`>({
    name: `categories.${index}.icon`,
  });
  return (
    <SelectField
      label={t('admin.topics.categories.icon')}
      options={[
        { value: null, icon: 'library-outline', label: t('admin.topics.categories.topicIcon') },
        ...PIN_ICONS.map((icon) => ({ value: icon, icon, label: t(`admin.topics.icons.${icon}`) })),
      ]}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
