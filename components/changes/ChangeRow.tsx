import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Overline } from '@/components/ui/Overline';
import { RADIUS, SPACING, type ColorName } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';
import type { User } from '@/types/account';
import type { Schemas } from '@/types/api';
import { joinLabels } from '@/utils/joinLabels';

const SUBJECT_ICONS: Record<Schemas['ChangeSubjectType'], IconName> = {
  place: 'location-outline',
  topic: 'library-outline',
  tour: 'headset-outline',
  historical_map: 'layers-outline',
  media: 'image-outline',
  user: 'person-outline',
};

const ACTION_COLORS: Partial<Record<Schemas['ChangeAction'], ColorName>> = {
  approved: 'success',
  published: 'success',
  deleted: 'danger',
  rejected: 'danger',
  taken_down: 'danger',
  publishing_barred: 'danger',
};

const IMPORT_OUTCOMES = ['created', 'updated', 'unchanged', 'skipped', 'refused'] as const;

interface ChangeRowProps {
  change: Schemas['Change'];
  /** Supplies the addresses of users without a display name, which a change does not carry. */
  users: User[];
}

export function ChangeRow({ change, users }: ChangeRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime, formatNumber } = useFormatters();
  const findEmail = (userId: string | null) => users.find(({ id }) => id === userId)?.email;

  function formatSubject() {
    if (change.action === 'imported' && !change.subjectId) return t('changes.manyPlaces');
    if (change.action === 'reordered' && !change.subjectId) return t('changes.manyTopics');
    return (
      change.subjectTitle ??
      findEmail(change.subjectId) ??
      t(`changes.subjects.${change.subjectType}`)
    );
  }

  const { importCounts } = change;
  const formatImportCounts = (counts: NonNullable<typeof importCounts>) =>
    joinLabels(
      ...IMPORT_OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) =>
        t(`changes.importCounts.${outcome}`, { number: formatNumber(counts[outcome]) }),
      ),
    );

  const actor = change.actorId
    ? (change.actorName ?? findEmail(change.actorId) ?? t('changes.unnamedActor'))
    : t('changes.formerActor');

  return (
    <View accessible style={styles.row}>
      <View style={styles.icon}>
        <Icon name={SUBJECT_ICONS[change.subjectType]} color="textSecondary" />
      </View>
      <View style={styles.texts}>
        <Overline color={ACTION_COLORS[change.action]}>
          {t(`changes.actions.${change.action}`)}
        </Overline>
        <AppText variant="rowTitle" numberOfLines={3}>
          {formatSubject()}
        </AppText>
        {importCounts && <AppText variant="secondary">{formatImportCounts(importCounts)}</AppText>}
        <AppText variant="secondary">{joinLabels(formatDateTime(change.createdAt), actor)}</AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  icon: { padding: SPACING.md, borderRadius: RADIUS.input, backgroundColor: colors.surfaceMuted },
  texts: { flex: 1, gap: 2 },
}));
