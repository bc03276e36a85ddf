import { View } from 'react-native';

import { SPACING } from '@/config/theme';
import type { Language } from '@/types/language';

import { CopyableText } from './CopyableText';

/** Reading text, split at blank lines. `language` selects the screen reader's voice. */
export function ProseText({ text, language }: { text: string; language?: Language }) {
  return (
    <View style={{ gap: SPACING.lg }}>
      {text.split(/\n\s*\n/).map((paragraph, index) => (
        <CopyableText key={index} variant="prose" accessibilityLanguage={language}>
          {paragraph.trim()}
        </CopyableText>
      ))}
    </View>
  );
}
