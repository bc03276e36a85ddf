import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { EditedTourView } from '@/components/tourAuthoring/EditedTourView';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { Overline } from '@/components/ui/Overline';
import { StackScreen } from '@/components/ui/StackScreen';
import { RADIUS, SPACING } from '@/config/theme';
import { useTourSharing } from '@/hooks/tourSharing/useTourSharing';
import { useShareText } from '@/hooks/useShareText';
import type { AuthoredTour } from '@/types/tourAuthoring';
import { joinLabels } from '@/utils/joinLabels';
import { isTourUnreachable } from '@/utils/tourAuthoring/tourFigures';

import { WorksheetRow } from './WorksheetRow';

const MAX_QR_CODE_SIZE = 260;
const QR_CODE_WIDTH_FRACTION = 0.56;

function PublishedTour({ tour, code }: { tour: AuthoredTour; code: string }) {
  const { t } = useTranslation();
  const { url, message } = useTourSharing(tour);
  const shareText = useShareText();
  const qrCodeSize = Math.min(
    useWindowDimensions().width * QR_CODE_WIDTH_FRACTION,
    MAX_QR_CODE_SIZE,
  );
  const listing = t(
    tour.isListed ? 'tourAuthoring.publish.listed' : 'tourAuthoring.publish.unlisted',
  );

  return (
    <StackScreen
      title={tour.title}
      backKind="close"
      fallbackHref="/my-tours"
      footer={
        <ActionBar>
          <Button
            icon="share-outline"
            label={t('common.share')}
            style={styles.shareButton}
            onPress={() => shareText(message)}
          />
          <Button
            variant="secondary"
            label={t('common.done')}
            onPress={() => router.dismissTo('/my-tours')}
          />
        </ActionBar>
      }
    >
      <Overline isCentered>
        {joinLabels(t('tourAuthoring.list.status.published'), listing)}
      </Overline>
      {isTourUnreachable(tour) && (
        <Notice tone="error" message={t('tourAuthoring.notices.unreachable')} />
      )}
      <Card style={styles.card}>
        <AppText variant="secondary">{t('tourCode.label')}</AppText>
        <AppText
          selectable
          testID="tour-code"
          accessibilityLabel={[...code].join(' ')}
          color="accentText"
          maxFontSizeMultiplier={1}
          style={styles.code}
        >
          {code}
        </AppText>
        <View accessible role="img" aria-label={t('tourCode.qrLabel')} style={styles.qrCode}>
          <QRCode value={url} size={qrCodeSize} />
        </View>
        <AppText variant="secondary" isCentered>
          {t('tourCode.instructions')}
        </AppText>
      </Card>
      <ListSection>
        <WorksheetRow tour={tour} />
      </ListSection>
    </StackScreen>
  );
}

/** The code of an own published tour, for a class to scan or type. */
export function TourCodeScreen() {
  return (
    <EditedTourView scope="own">
      {({ id, tour }) =>
        tour?.status === 'published' && tour.code ? (
          <PublishedTour tour={tour} code={tour.code} />
        ) : (
          <Redirect href={`/my-tours/${id}`} />
        )
      }
    </EditedTourView>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', borderRadius: RADIUS.sheet },
  code: { fontSize: 42, lineHeight: 50, fontWeight: '700', letterSpacing: 6 },
  // Scanners need a light margin in both themes.
  qrCode: { padding: SPACING.xl, borderRadius: RADIUS.button, backgroundColor: 'white' },
  shareButton: { flexGrow: 1 },
});
