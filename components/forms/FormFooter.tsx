import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { FieldError } from '@/components/ui/FieldError';
import { SPACING } from '@/config/theme';

/** The main action, with its failure beside it wherever the form is scrolled to. */
export function FormFooter({ error, children }: PropsWithChildren<{ error?: string | null }>) {
  return (
    <ActionBar>
      <View style={styles.column}>
        <FieldError message={error} />
        {children}
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, gap: SPACING.sm } });
