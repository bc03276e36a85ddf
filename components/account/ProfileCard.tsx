import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Overline } from '@/components/ui/Overline';
import { RADIUS } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { User } from '@/types/account';
import { applyOpacity } from '@/utils/color';
import { joinLabels } from '@/utils/joinLabels';
import { sortRoles } from '@/utils/roles';

import { DisplayNameSheet } from './DisplayNameSheet';

export function ProfileCard({ user }: { user: User }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const roleNames = sortRoles(user.roles).map((role) => t(`auth.roles.${role}`));
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Card
        accessibilityHint={t('auth.profile.editName')}
        style={styles.card}
        onPress={() => setIsEditing(true)}
      >
        {!hasLargeText && (
          <View style={styles.avatar}>
            <Icon name="person" size={24} color="accentText" />
          </View>
        )}
        <View style={styles.texts}>
          <AppText
            numberOfLines={3}
            variant={user.displayName ? 'cardTitle' : 'rowTitle'}
            color={user.displayName ? 'text' : 'textSecondary'}
          >
            {user.displayName ?? t('auth.profile.addName')}
          </AppText>
          <AppText variant="secondary">{user.email}</AppText>
          <Overline>{joinLabels(...roleNames)}</Overline>
        </View>
        <Icon name="create-outline" color="textSecondary" />
      </Card>
      {isEditing && (
        <DisplayNameSheet
          initialName={user.displayName ?? ''}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: applyOpacity(colors.accentFill, 0.2),
  },
  texts: { flex: 1, gap: 2 },
}));
