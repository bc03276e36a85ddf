import { useTranslation } from 'react-i18next';

import type { MergeRules } from '@/components/forms/ConflictSheet';
import { EasyLanguageField } from '@/components/forms/EasyLanguageField';
import { MediaListField } from '@/components/forms/MediaListField';
import { PeriodFields } from '@/components/forms/PeriodFields';
import { TranslatedTextField } from '@/components/forms/TranslatedTextField';
import { Section } from '@/components/ui/Section';
import { PIN_ICONS, TOPIC_COLORS } from '@/config/topicStyles';
import { useTopicEndpoint } from '@/hooks/admin/useTopicEndpoint';
import { ApiError } from '@/services/api/ApiError';
import type { AdminTopic } from '@/types/admin';
import type { City } from '@/types/api';
import {
  createNewTopicVersion,
  mergeTopicValues,
  toTopicVersion,
  type TopicValues,
} from '@/utils/admin/topicForm';

import { EditorForm } from '../EditorForm';
import { CategoryListField } from './CategoryListField';
import { PinFields } from './PinFields';
import { StatusFields } from './StatusFields';

interface TopicFormProps {
  title: string;
  /** An ID that is not among `topics` creates a topic. */
  topicId: string;
  topics: AdminTopic[];
  limits: City['limits'];
}

function selectUnusedColor(topics: AdminTopic[]): string {
  const usedColors = topics.map(({ color }) => color.toUpperCase());
  return (TOPIC_COLORS.findLast(({ value }) => !usedColors.includes(value)) ?? TOPIC_COLORS[0])
    .value;
}

export function TopicForm({ title, topicId, topics, limits }: TopicFormProps) {
  const { t } = useTranslation();
  const endpoint = useTopicEndpoint(topicId);
  const storedTopic = topics.find(({ id }) => id === topicId);
  const storedVersion = storedTopic
    ? toTopicVersion(storedTopic)
    : createNewTopicVersion(selectUnusedColor(topics));

  const mergeRules: MergeRules<TopicValues> = {
    merge: mergeTopicValues,
    labels: {
      title: t('admin.topics.texts.title'),
      shortTitle: t('admin.topics.texts.shortTitle'),
      intro: t('admin.topics.texts.intro'),
      easyLanguageIntro: t('placeEditing.labels.easyLanguageBody'),
      periodStart: t('forms.conflict.period'),
      periodEnd: t('forms.periodEnd'),
      color: t('admin.topics.pin.color'),
      icon: t('admin.topics.pin.icon'),
      categories: t('admin.topics.categories.section'),
      name: t('admin.topics.categories.name'),
      isSensitive: t('admin.topics.categories.sensitive'),
      cover: t('admin.topics.cover'),
      isPublished: t('admin.topics.published'),
    },
    valueFormatters: {
      icon(value) {
        const icon = PIN_ICONS.find((name) => name === value);
        return icon ? t(`admin.topics.icons.${icon}`) : t('admin.topics.categories.topicIcon');
      },
    },
    formatters: {
      color({ color }) {
        const name = TOPIC_COLORS.find(({ value }) => value === color)?.name;
        return name ? t(`admin.topics.colors.${name}`) : color;
      },
    },
  };

  function describeError(error: unknown): string | undefined {
    if (!(error instanceof ApiError)) return undefined;
    if (error.code === 'category_in_use') return t('admin.topics.categories.inUseError');
    if (error.code !== 'name_taken') return undefined;
    const isCategory = error.details?.fields?.[0]?.field === 'categories';
    return t(isCategory ? 'admin.topics.nameTaken.category' : 'admin.topics.nameTaken.topic');
  }

  return (
    <EditorForm<TopicValues>
      title={title}
      fallbackHref="/admin/topics"
      storedVersion={storedVersion}
      endpoint={endpoint}
      mergeRules={mergeRules}
      describeError={describeError}
    >
      <StatusFields storedTopic={storedTopic} />
      <Section title={t('admin.topics.texts.section')}>
        <TranslatedTextField
          name="title"
          label={t('admin.topics.texts.title')}
          minLength={limits.titleMinLength}
          maxLength={limits.titleMaxLength}
          requiredMessage={t('admin.form.titleMissing')}
        />
        <TranslatedTextField
          name="shortTitle"
          label={t('admin.topics.texts.shortTitle')}
          hint={t('admin.topics.texts.shortTitleHint')}
          maxLength={limits.shortTitleMaxLength}
        />
        <PeriodFields limits={limits} />
        <TranslatedTextField
          multiline
          name="intro"
          label={t('admin.topics.texts.intro')}
          maxLength={limits.bodyMaxLength}
        />
        <EasyLanguageField
          name="easyLanguageIntro"
          label={t('placeEditing.labels.easyLanguageBody')}
          maxLength={limits.bodyMaxLength}
        />
      </Section>
      <Section title={t('admin.topics.pin.section')}>
        <PinFields
          storedColor={storedVersion.values.color}
          otherTopics={topics.filter(({ id }) => id !== topicId)}
        />
      </Section>
      <Section title={t('admin.topics.categories.section')}>
        <CategoryListField limits={limits} />
      </Section>
      <Section title={t('admin.topics.cover')}>
        <MediaListField name="cover" limits={limits} maxCount={1} />
      </Section>
    </EditorForm>
  );
}
