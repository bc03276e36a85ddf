import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PlaceFormScreen } from '@/components/placeForm/PlaceFormScreen';
import { isProposalEditable } from '@/utils/placeForm/isProposalEditable';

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
