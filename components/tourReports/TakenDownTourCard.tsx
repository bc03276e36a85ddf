import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { SPACING } from '@/config/theme';
import { useReportMutation } from '@/hooks/tourReports/useTourReports';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { revertTourTakedown } from '@/services/api/tourReports';
import type { Schemas } from '@/types/api';

import { ReportedTourHeading } from './ReportedTourHeading';

export function TakenDownTourCard({ tour }: { tour: Schemas['ReportedTour'] }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const reversal = useReportMutation(
    (client) => revertTourTakedown(client, tour.id),
    () => toast.success(t('tourReports.takedownReverted')),
  );

  return (
    <Card>
      <View style={styles.texts}>
        <ReportedTourHeading tour={tour} />
      </View>
      <AppText color="textSecondary">{tour.takedownReason}</AppText>
      <FieldError message={reversal.error && getErrorMessage(reversal.error)} />
      <Button
        variant="secondary"
        label={t('tourReports.revertTakedown')}
        isLoading={reversal.isPending}
        onPress={() => reversal.mutate()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { gap: SPACING.xs } });
