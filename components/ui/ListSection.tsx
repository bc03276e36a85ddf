import { Children, Fragment, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/config/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';
import { Overline } from './Overline';

interface ListSectionProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
}

export function ListSection({ title, footnote, children }: ListSectionProps) {
  return (
    <View style={styles.section}>
      {title ? (
        <Overline role="heading" color="textSecondary" style={styles.caption}>
          {title}
        </Overline>
      ) : null}
      <Card isPadded={false}>
        {Children.map(Children.toArray(children), (row, index) => (
          <Fragment>
            {index > 0 && <Divider inset={SPACING.lg} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote ? (
        <AppText variant="secondary" style={styles.caption}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.xs },
});
