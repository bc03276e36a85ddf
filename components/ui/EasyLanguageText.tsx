import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/config/theme';

import { AppText } from './AppText';

/** Easy language is set large, without serifs, and with every line break of its author. */
export function EasyLanguageText({ text }: { text: string }) {
  return (
    <View style={styles.paragraphs}>
      {text.split(/\n\s*\n/).map((paragraph, index) => (
        <AppText key={index} selectable accessibilityLanguage="de" style={styles.text}>
          {paragraph.trim()}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: SPACING.xxl },
  text: { fontSize: 18, lineHeight: 30 },
});
