import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { FieldError } from '@/components/ui/FieldError';
import { Overline } from '@/components/ui/Overline';
import { SPACING } from '@/config/theme';
import { useReportMutation } from '@/hooks/tourReports/useTourReports';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { dismissTourReports } from '@/services/api/tourReports';
import type { Schemas } from '@/types/api';
import { joinLabels } from '@/utils/joinLabels';

import { ReportedTourHeading } from './ReportedTourHeading';
import { TakedownSheet } from './TakedownSheet';

export function ReportedTourCard({ tour }: { tour: Schemas['ReportedTour'] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const [isTakingDown, setIsTakingDown] = useState(false);
  const dismissal = useReportMutation(
    (client) => dismissTourReports(client, tour.id),
    () => toast.success(t('tourReports.dismissed')),
  );
  const listing = t(
    tour.isListed ? 'tourAuthoring.publish.listed' : 'tourAuthoring.publish.unlisted',
  );

  return (
    <Card role="group" aria-label={tour.title}>
      <View style={styles.texts}>
        <Overline color="textSecondary">
          {joinLabels(t('tourReports.reportCount', { count: tour.reportCount }), listing)}
        </Overline>
        <ReportedTourHeading tour={tour} />
      </View>
      <Divider />
      {tour.reports.map((report) => (
        <View key={report.id} style={styles.texts}>
          <AppText variant="label">{t(`tourReports.categories.${report.category}`)}</AppText>
          {report.comment ? <AppText>{report.comment}</AppText> : null}
          <AppText variant="secondary">{formatDate(report.createdAt)}</AppText>
        </View>
      ))}
      <FieldError message={dismissal.error && getErrorMessage(dismissal.error)} />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="footsteps-outline"
          label={t('tourAuthoring.actions.view')}
          style={styles.wideButton}
          onPress={() => router.push(`/tours/${tour.id}`)}
        />
        <Button
          variant="secondary"
          label={t('tourReports.dismiss')}
          isLoading={dismissal.isPending}
          style={styles.button}
          onPress={() => dismissal.mutate()}
        />
        <Button
          variant="danger"
          label={t('tourReports.takeDown')}
          style={styles.button}
          onPress={() => setIsTakingDown(true)}
        />
      </View>
      <TakedownSheet tour={tour} isVisible={isTakingDown} onClose={() => setIsTakingDown(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  wideButton: { width: '100%' },
  button: { flexGrow: 1, minWidth: '45%' },
});
