import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/config/theme';
import { useInputStyles } from '@/hooks/ui/useInputStyles';
import { hasText, type StopAnswer } from '@/utils/answers/tourAnswers';

/** A question and its answer. Typing happens in a sheet, which stays clear of the keyboard. */
export function AnswerField({ answer, onPress }: { answer: StopAnswer; onPress(): void }) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  return (
    <View style={styles.field}>
      <AppText variant="prose" style={styles.question}>
        {answer.question}
      </AppText>
      <Touchable
        accessibilityHint={t('answers.edit')}
        style={[inputStyles.box, inputStyles.padded, styles.answer]}
        onPress={onPress}
      >
        <AppText color={hasText(answer) ? 'text' : 'textSecondary'} numberOfLines={6}>
          {answer.text.trim() || t('answers.placeholder')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  question: { lineHeight: 25 },
  answer: { justifyContent: 'center' },
});
