import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/config/theme';

import { Overline } from './Overline';

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={{ gap: SPACING.md }}>
      <Overline role="heading">{title}</Overline>
      {children}
    </View>
  );
}
