import type { PropsWithChildren, ReactNode } from 'react';

import { HasFooterContext } from './HasFooterContext';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { StackHeader, type StackHeaderProps } from './StackHeader';

interface StackScreenProps extends PropsWithChildren<StackHeaderProps> {
  /** False when `children` is a list, which then takes its padding from `useContentStyle`. */
  isScrollable?: boolean;
  footer?: ReactNode;
}

export function StackScreen({
  isScrollable = true,
  footer,
  children,
  ...headerProps
}: StackScreenProps) {
  return (
    <Screen>
      <StackHeader {...headerProps} />
      <HasFooterContext value={Boolean(footer)}>
        {isScrollable ? (
          <ScrollContent hasFooter={Boolean(footer)}>{children}</ScrollContent>
        ) : (
          children
        )}
      </HasFooterContext>
      {footer}
    </Screen>
  );
}
