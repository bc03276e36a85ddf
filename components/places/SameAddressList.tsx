import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Overline } from '@/components/ui/Overline';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import type { Schemas } from '@/types/api';
import { formatLifeYears } from '@/utils/formatPerson';

interface SameAddressListProps {
  people: Schemas['SameAddressPlace'][];
  onSelect(placeId: string): void;
}

export function SameAddressList({ people, onSelect }: SameAddressListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (people.length === 0) return null;
  return (
    <View>
      <Overline role="heading">{t('people.sameAddress')}</Overline>
      {people.map((person) => (
        <Touchable key={person.id} style={styles.row} onPress={() => onSelect(person.id)}>
          <View style={styles.texts}>
            <AppText variant="rowTitle">{person.title}</AppText>
            <AppText variant="secondary">{formatLifeYears(t, person)}</AppText>
          </View>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
}));
