import { usePathname, useRouter } from 'expo-router';
import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { SCREEN_PADDING, SPACING } from '@/config/theme';
import { useServices } from '@/context/ServicesContext';
import { createThemedStyles } from '@/context/ThemeContext';
import { useAdminTopics } from '@/hooks/admin/useAdminTopics';
import { useTranslationSelector } from '@/hooks/admin/useTranslationSelector';
import { usePreviewTopicId } from '@/hooks/topicPreview/useTopicPreview';

/** The screens whose record may exist only in the preview. */
const RECORD_PATH_PATTERN = /^\/(topics|places|tours)\/./;

function PreviewBar({ topicId }: { topicId: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const pathname = usePathname();
  const paddingTop = useSafeAreaInsets().top;
  const selectTranslation = useTranslationSelector();
  const { endPreview } = useServices().topicPreview;
  const topics = useAdminTopics().data;
  const topic = topics?.find(({ id }) => id === topicId);
  const isObsolete = topics !== undefined && topic?.status !== 'draft';

  useEffect(() => {
    if (isObsolete) endPreview();
  }, [isObsolete, endPreview]);

  function handleEnd(): void {
    if (RECORD_PATH_PATTERN.test(pathname)) router.dismissTo('/topics');
    endPreview();
  }

  return (
    <View style={[styles.bar, { paddingTop }]}>
      <Icon name="eye-outline" color="accentText" />
      <AppText variant="secondaryStrong" numberOfLines={2} style={styles.expanded}>
        {t('topicPreview.bar', { title: topic ? selectTranslation(topic.title) : '' })}
      </AppText>
      <Button
        variant="text"
        label={t('topicPreview.end')}
        aria-label={t('topicPreview.endLabel')}
        onPress={handleEnd}
      />
    </View>
  );
}

/** Marks every screen while an editor previews a draft topic. */
export function TopicPreviewFrame({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const topicId = usePreviewTopicId();
  return (
    <View style={styles.expanded}>
      {topicId !== null && <PreviewBar topicId={topicId} />}
      <SafeAreaInsetsContext value={topicId === null ? insets : { ...insets, top: 0 }}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  expanded: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SCREEN_PADDING,
    borderBottomWidth: 2,
    borderBottomColor: colors.accentFill,
    backgroundColor: colors.surface,
  },
}));
