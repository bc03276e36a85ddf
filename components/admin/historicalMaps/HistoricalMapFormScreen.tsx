import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FormSwitchRow } from '@/components/forms/FormSwitchRow';
import { TranslatedTextField } from '@/components/forms/TranslatedTextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { useServices } from '@/context/ServicesContext';
import { useAdminHistoricalMaps } from '@/hooks/admin/useAdminHistoricalMaps';
import type { RecordEndpoint } from '@/hooks/admin/useRevisionedSave';
import { useFieldRules } from '@/hooks/forms/useFieldRules';
import { fetchAdminHistoricalMap, saveHistoricalMap } from '@/services/api/admin';
import { hasErrorCode } from '@/services/api/ApiError';
import type { AdminHistoricalMap } from '@/types/admin';
import type { City } from '@/types/api';
import {
  NEW_MAP_VERSION,
  toMapInput,
  toMapVersion,
  type MapValues,
} from '@/utils/admin/historicalMapForm';
import { mergeValues } from '@/utils/saving/mergeValues';

import { EditorDataView } from '../EditorDataView';
import { EditorForm } from '../EditorForm';
import { MissingRecordScreen } from '../MissingRecordScreen';

const LIST_PATH = '/admin/historical-maps';

export function HistoricalMapFormScreen() {
  const { t } = useTranslation();
  const { id, previewVersion } = useLocalSearchParams<{ id: string; previewVersion?: string }>();
  return (
    <EditorDataView
      title={t('admin.maps.edit')}
      fallbackHref={LIST_PATH}
      query={useAdminHistoricalMaps()}
    >
      {(maps, limits) => {
        const map = maps.find((candidate) => candidate.id === id);
        if (!map && !previewVersion) return <MissingRecordScreen fallbackHref={LIST_PATH} />;
        return (
          <HistoricalMapForm id={id} map={map} previewVersion={previewVersion} limits={limits} />
        );
      }}
    </EditorDataView>
  );
}

interface HistoricalMapFormProps {
  id: string;
  /** Undefined for a scan that is being published for the first time. */
  map: AdminHistoricalMap | undefined;
  /** The preview whose tiles the save publishes. */
  previewVersion: string | undefined;
  limits: City['limits'];
}

function HistoricalMapForm({ id, map, previewVersion, limits }: HistoricalMapFormProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { apiClient } = useServices();
  const { validateLength, validateYear } = useFieldRules();

  const endpoint: RecordEndpoint<MapValues> = {
    save: (values, metadata) =>
      saveHistoricalMap(apiClient, id, toMapInput(values, metadata, previewVersion)),
    fetchStored: async () => toMapVersion(await fetchAdminHistoricalMap(apiClient, id)),
  };
  const labels = {
    title: t('admin.maps.mapTitle'),
    year: t('admin.maps.year'),
    credit: t('admin.maps.credit'),
    creditEn: t('admin.maps.creditEn'),
    isVisible: t('admin.maps.visible'),
  };

  return (
    <EditorForm<MapValues>
      title={t(map ? 'admin.maps.edit' : 'mapScans.form.newTitle')}
      fallbackHref={LIST_PATH}
      storedVersion={map ? toMapVersion(map) : NEW_MAP_VERSION}
      describeError={(error) =>
        hasErrorCode(error, 'preview_outdated') ? t('mapScans.form.outdated') : undefined
      }
      endpoint={endpoint}
      mergeRules={{ merge: mergeValues, labels }}
    >
      <Card isPadded={false}>
        {map && <RemoteImage url={map.thumbnailUrl} style={{ height: 150 }} />}
        <FormSwitchRow
          name="isVisible"
          title={t('admin.maps.visible')}
          subtitle={t('admin.maps.visibleHint')}
          offSubtitle={t('admin.maps.hiddenHint')}
        />
      </Card>
      {map?.hasScan && !previewVersion && (
        <Button
          variant="secondary"
          icon="locate-outline"
          label={t('mapScans.form.correctPoints')}
          onPress={() => router.push(`/admin/map-scans/${id}`)}
        />
      )}
      <TranslatedTextField
        name="title"
        label={t('admin.maps.mapTitle')}
        minLength={limits.titleMinLength}
        maxLength={limits.titleMaxLength}
        requiredMessage={t('admin.form.titleMissing')}
      />
      <FormTextField<Pick<MapValues, 'year'>>
        name="year"
        label={labels.year}
        inputMode="numeric"
        rules={{
          validate: (text) =>
            text.trim() === '' ? t('forms.invalidYear') : validateYear(text, limits),
        }}
      />
      <FormTextField<Pick<MapValues, 'credit'>>
        multiline
        name="credit"
        label={t('admin.maps.credit')}
        characterLimit={limits.creditMaxLength}
        rules={{
          validate: (text) =>
            text.trim() === ''
              ? t('admin.maps.creditMissing')
              : validateLength(text, limits.creditMaxLength),
        }}
      />
      <FormTextField<Pick<MapValues, 'creditEn'>>
        multiline
        name="creditEn"
        label={labels.creditEn}
        characterLimit={limits.creditMaxLength}
        rules={{ validate: (text) => validateLength(text, limits.creditMaxLength) }}
      />
    </EditorForm>
  );
}
