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
import { IconLabel } from '@/components/ui/IconLabel';
import { Overline } from '@/components/ui/Overline';
import { SPACING } from '@/config/theme';
import { useReportMutation } from '@/hooks/tourAuthoring/useTourReports';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { dismissTourReports, liftTourTakedown } from '@/services/api/tourReports';
import type { Schemas } from '@/types/api';
import { joinLabels } from '@/utils/joinLabels';

import { TakedownSheet } from './TakedownSheet';

type ReportedTourProps = { tour: Schemas['ReportedTour'] };

function TourHeading({ tour }: ReportedTourProps) {
  const { t } = useTranslation();
  return (
    <>
      <AppText role="heading" variant="cardTitle">
        {tour.title}
      </AppText>
      {tour.ownerName ? (
        <AppText variant="secondary">{t('tourReports.owner', { name: tour.ownerName })}</AppText>
      ) : null}
      {tour.isOwnerBarred && (
        <IconLabel icon="ban-outline" color="danger" label={t('tourReports.ownerBarred')} />
      )}
    </>
  );
}

export function ReportedTourCard({ tour }: ReportedTourProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const [isTakingDown, setIsTakingDown] = useState(false);
  const dismissal = useReportMutation(
    (client) => dismissTourReports(client, tour.id),
    () => toast.success(t('tourReports.dismissed')),
  );
  const listing = t(tour.isListed ? 'tourEditor.publish.listed' : 'tourEditor.publish.unlisted');

  return (
    <Card role="group" aria-label={tour.title}>
      <View style={styles.texts}>
        <Overline color="textSecondary">
          {joinLabels(t('tourReports.reportCount', { count: tour.reportCount }), listing)}
        </Overline>
        <TourHeading tour={tour} />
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
          label={t('tourEditor.actions.view')}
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

export function TakenDownTourCard({ tour }: ReportedTourProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const lifting = useReportMutation(
    (client) => liftTourTakedown(client, tour.id),
    () => toast.success(t('tourReports.lifted')),
  );

  return (
    <Card>
      <View style={styles.texts}>
        <TourHeading tour={tour} />
      </View>
      <AppText color="textSecondary">{tour.takedownReason}</AppText>
      <FieldError message={lifting.error && getErrorMessage(lifting.error)} />
      <Button
        variant="secondary"
        label={t('tourReports.lift')}
        isLoading={lifting.isPending}
        onPress={() => lifting.mutate()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  wideButton: { width: '100%' },
  button: { flexGrow: 1, minWidth: '45%' },
});
