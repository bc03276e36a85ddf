import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/config/theme';

import { AppText } from './AppText';
import { Overline } from './Overline';

export interface ScreenTitleProps {
  overline: string;
  title: string;
  right?: ReactNode;
}

export function ScreenTitle({ overline, title, right }: ScreenTitleProps) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Overline>{overline}</Overline>
        <AppText role="heading" variant="screenTitle">
          {title}
        </AppText>
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.lg },
  texts: { flex: 1 },
});
