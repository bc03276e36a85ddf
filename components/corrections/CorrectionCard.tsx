import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CopyableText } from '@/components/ui/CopyableText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ExternalLink } from '@/components/ui/ExternalLink';
import { Overline } from '@/components/ui/Overline';
import { SPACING } from '@/config/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { Schemas } from '@/types/api';

interface CorrectionCardProps {
  correction: Schemas['Correction'];
  onDone(): void;
}

export function CorrectionCard({ correction, onDone }: CorrectionCardProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDateTime } = useFormatters();
  const { placeId, placeTitle, text, email, createdAt } = correction;
  return (
    <Card role="group" aria-label={placeTitle} style={styles.card}>
      <View style={styles.heading}>
        <Overline color="textSecondary">{formatDateTime(createdAt)}</Overline>
        <AppText role="heading" variant="cardTitle">
          {placeTitle}
        </AppText>
      </View>
      <CopyableText>{text}</CopyableText>
      {email ? (
        <ExternalLink
          label={email}
          url={`mailto:${email}?subject=${encodeURIComponent(placeTitle)}`}
        />
      ) : null}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('placeEditing.list.edit')}
          style={styles.button}
          onPress={() => router.push(`/admin/places/${placeId}`)}
        />
        <Button
          variant="secondary"
          icon="checkmark"
          label={t('corrections.done.button')}
          style={styles.button}
          onPress={onDone}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  heading: { gap: SPACING.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
