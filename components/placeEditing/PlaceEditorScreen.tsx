import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useTopicOptions } from '@/hooks/placeEditing/useTopicOptions';

import { ArchiveButton } from './ArchiveButton';
import { PlaceFormScreen } from './PlaceFormScreen';
import { QrCodeButton } from './QrCodeButton';

export function PlaceEditorScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <PlaceFormScreen
      key={id}
      mode="editor"
      placeId={id ?? null}
      title={t(id ? 'placeEditing.list.edit' : 'placeEditing.list.create')}
      fallbackHref="/admin/places"
      topics={useTopicOptions()}
      renderActions={(version) =>
        (version.status === 'published' || version.status === 'archived') && (
          <>
            {version.status === 'published' && <QrCodeButton placeId={version.placeId} />}
            <ArchiveButton version={version} />
          </>
        )
      }
    />
  );
}
