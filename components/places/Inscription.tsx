import { View } from 'react-native';

import { CopyableText } from '@/components/ui/CopyableText';
import { RADIUS, SPACING } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { INSCRIPTION_LANGUAGE } from '@/utils/placeSpeech';

/** Longer texts, such as a plaque's, are hard to read in capitals. */
const MAX_CAPITALIZED_LENGTH = 300;

/** A framed plate, with the line breaks of the source. */
export function Inscription({ text }: { text: string }) {
  const styles = useStyles();
  const isCapitalized = !useHasLargeText() && text.length <= MAX_CAPITALIZED_LENGTH;
  return (
    <View style={styles.plate}>
      <View style={styles.frame}>
        <CopyableText
          isCentered
          variant="prose"
          accessibilityLanguage={INSCRIPTION_LANGUAGE}
          style={[styles.text, isCapitalized && styles.capitals]}
        >
          {text}
        </CopyableText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plate: { padding: 6, borderRadius: RADIUS.input, backgroundColor: colors.surfaceMuted },
  frame: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.input - 6,
    borderWidth: 1,
    borderColor: `${colors.inputBorder}80`,
  },
  text: { fontSize: 15, lineHeight: 25 },
  capitals: { letterSpacing: 1, textTransform: 'uppercase' },
}));
