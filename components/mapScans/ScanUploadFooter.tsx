import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/forms/FormFooter';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useScanUpload } from '@/hooks/mapScans/useScanUpload';
import type { City } from '@/types/api';

export function ScanUploadFooter({ limits }: { limits: City['limits'] }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { startUpload, isPending, progress, requirements, errorMessage } = useScanUpload(limits);
  const status = t(progress === 1 ? 'mapScans.upload.preparing' : 'mapScans.upload.sending');

  return (
    <FormFooter error={errorMessage}>
      {progress !== null && <ProgressBar label={status} progress={progress} />}
      {!errorMessage && (
        <AppText variant="secondary" isCentered>
          {progress === null ? requirements : status}
        </AppText>
      )}
      <Button
        icon="cloud-upload-outline"
        label={t('mapScans.upload.action')}
        isLoading={isPending}
        onPress={() =>
          startUpload(undefined, {
            onSuccess: (scan) => scan && router.push(`/admin/map-scans/${scan.id}`),
          })
        }
      />
    </FormFooter>
  );
}
