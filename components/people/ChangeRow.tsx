import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Overline } from '@/components/ui/Overline';
import { SPACING } from '@/config/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { User } from '@/types/account';
import type { Schemas } from '@/types/api';
import { joinLabels } from '@/utils/joinLabels';

interface ChangeRowProps {
  change: Schemas['Change'];
  /** Supplies the addresses of people without a display name, which a change does not carry. */
  people: User[];
}

export function ChangeRow({ change, people }: ChangeRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const findEmail = (userId: string | null) => people.find(({ id }) => id === userId)?.email;

  function formatSubject() {
    if (change.action === 'imported' && !change.subjectId) return t('people.history.manyPlaces');
    if (change.action === 'reordered' && !change.subjectId) return t('people.history.manyTopics');
    return (
      change.subjectTitle ??
      findEmail(change.subjectId) ??
      t(`people.history.subjects.${change.subjectType}`)
    );
  }

  const actor = change.actorId
    ? (change.actorName ?? findEmail(change.actorId) ?? t('people.history.unnamedActor'))
    : t('people.history.formerActor');

  return (
    <View accessible style={styles.row}>
      <Overline>{t(`people.history.actions.${change.action}`)}</Overline>
      <AppText variant="rowTitle">{formatSubject()}</AppText>
      <AppText variant="secondary">{joinLabels(actor, formatDate(change.createdAt))}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: 2, paddingVertical: SPACING.md } });
