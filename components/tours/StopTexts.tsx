import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/config/theme';

const COLLAPSED_LINE_COUNT = 3;
const MAX_UNCOLLAPSED_LENGTH = 200;
/** Aligns the texts with the stop's title, past its number. */
const INDENT = 28 + SPACING.md;

/** A stop's note and question in a list. A long note opens to its full length. */
export function StopTexts({ note, question }: { note: string | null; question?: string | null }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!note && !question) return null;
  const isLong = note !== null && note.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <View style={styles.texts}>
      {note ? (
        <AppText
          variant="secondary"
          color="accentText"
          numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
        >
          {note}
        </AppText>
      ) : null}
      {isLong && (
        <Button
          variant="text"
          label={t(isExpanded ? 'tours.collapseNote' : 'tours.expandNote')}
          style={styles.button}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {question ? <AppText variant="secondaryStrong">{question}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs, paddingLeft: INDENT, paddingBottom: SPACING.sm },
  button: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
