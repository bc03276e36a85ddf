import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/config/theme';

import { CopyableText } from './CopyableText';

/** Easy language is set large, without serifs, and with every line break of its author. */
export function EasyLanguageText({ text }: { text: string }) {
  return (
    <View style={styles.paragraphs}>
      {text.split(/\n\s*\n/).map((paragraph, index) => (
        <CopyableText key={index} accessibilityLanguage="de" style={styles.text}>
          {paragraph.trim()}
        </CopyableText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: SPACING.xxl },
  text: { fontSize: 18, lineHeight: 30 },
});
