import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Section } from '@/components/ui/Section';
import { useTranslationSelector } from '@/hooks/admin/useTranslationSelector';
import { usePlaceDrafts } from '@/hooks/placeEditing/usePlaceDraft';
import type { PlaceFormMode } from '@/types/placeEditing';
import { toTranslations } from '@/utils/forms/formValues';

const LIST_PATHS = { editor: '/admin/places', proposal: '/proposals' } as const;

/** Leads to the drafts on this device while the server's list is unavailable. */
export function UnsentDraftList({ mode }: { mode: PlaceFormMode }) {
  const { t } = useTranslation();
  const router = useRouter();
  const selectTranslation = useTranslationSelector();
  const drafts = usePlaceDrafts(mode);
  if (drafts.length === 0) return null;
  return (
    <Section title={t('placeEditing.draft.listTitle')}>
      <ListSection>
        {drafts.map(({ placeId, draft }) => (
          <ListRow
            key={draft.base.placeId}
            icon="create-outline"
            title={
              selectTranslation(toTranslations(draft.values.title)) || t('placeEditing.list.create')
            }
            onPress={() => router.push(`${LIST_PATHS[mode]}/${placeId ?? 'new'}`)}
          />
        ))}
      </ListSection>
    </Section>
  );
}
