import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FormSwitchRow } from '@/components/forms/FormSwitchRow';
import { TranslatedTextField } from '@/components/forms/TranslatedTextField';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { useServices } from '@/context/ServicesContext';
import { useAdminHistoricalMaps } from '@/hooks/admin/useAdminHistoricalMaps';
import type { RecordEndpoint } from '@/hooks/admin/useRevisionedSave';
import { useFieldRules } from '@/hooks/forms/useFieldRules';
import { fetchAdminHistoricalMap, saveHistoricalMap } from '@/services/api/admin';
import type { AdminHistoricalMap } from '@/types/admin';
import type { City } from '@/types/api';
import { toMapInput, toMapVersion, type MapValues } from '@/utils/admin/historicalMapForm';
import { mergeValues } from '@/utils/saving/mergeValues';

import { EditorDataView } from '../EditorDataView';
import { EditorForm } from '../EditorForm';
import { MissingRecordScreen } from '../MissingRecordScreen';

const LIST_PATH = '/admin/historical-maps';

export function HistoricalMapFormScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditorDataView
      title={t('admin.maps.edit')}
      fallbackHref={LIST_PATH}
      query={useAdminHistoricalMaps()}
    >
      {(maps, limits) => {
        const map = maps.find((candidate) => candidate.id === id);
        if (!map) return <MissingRecordScreen fallbackHref={LIST_PATH} />;
        return <HistoricalMapForm map={map} limits={limits} />;
      }}
    </EditorDataView>
  );
}

function HistoricalMapForm({ map, limits }: { map: AdminHistoricalMap; limits: City['limits'] }) {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const { validateLength } = useFieldRules();

  const endpoint: RecordEndpoint<MapValues> = {
    save: (values, metadata) => saveHistoricalMap(apiClient, map.id, toMapInput(values, metadata)),
    fetchStored: async () => toMapVersion(await fetchAdminHistoricalMap(apiClient, map.id)),
  };
  const labels = {
    title: t('admin.maps.mapTitle'),
    credit: t('admin.maps.credit'),
    isVisible: t('admin.maps.visible'),
  };

  return (
    <EditorForm<MapValues>
      title={t('admin.maps.edit')}
      fallbackHref={LIST_PATH}
      storedVersion={toMapVersion(map)}
      endpoint={endpoint}
      mergeRules={{ merge: mergeValues, labels }}
    >
      <Card isPadded={false}>
        <RemoteImage url={map.thumbnailUrl} style={{ height: 150 }} />
        <FormSwitchRow
          name="isVisible"
          title={t('admin.maps.visible')}
          subtitle={t('admin.maps.visibleHint')}
          offSubtitle={t('admin.maps.hiddenHint')}
        />
      </Card>
      <TranslatedTextField
        name="title"
        label={t('admin.maps.mapTitle')}
        minLength={limits.titleMinLength}
        maxLength={limits.titleMaxLength}
        requiredMessage={t('admin.form.titleMissing')}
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
    </EditorForm>
  );
}
