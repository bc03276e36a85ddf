import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/config/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
}

/** A label above any input, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  labelAccessory,
  children,
}: PropsWithChildren<FieldProps & { labelAccessory?: ReactNode }>) {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="secondaryStrong" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {labelAccessory}
      </View>
      {children}
      <FieldError message={error} />
      {hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
});
