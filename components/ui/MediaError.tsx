import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Button } from './Button';

/** Covers a picture or clip that failed to load. */
export function MediaError({ message, onRetry }: { message: string; onRetry: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <AppText variant="secondary" isCentered>
        {message}
      </AppText>
      <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));
