import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PlaceFormScreen } from '@/components/placeEditing/PlaceFormScreen';
import { isProposalEditable } from '@/utils/placeEditing/isProposalEditable';

import { WithdrawButton } from './WithdrawButton';

export function ProposalScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <PlaceFormScreen
      key={id}
      mode="proposal"
      placeId={id ?? null}
      title={t(id ? 'proposals.edit' : 'proposals.create')}
      fallbackHref="/proposals"
      renderActions={({ placeId, status }) =>
        isProposalEditable(status) && <WithdrawButton placeId={placeId} />
      }
    />
  );
}
