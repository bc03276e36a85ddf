import type { PlaceFormMode, PlaceFormValues, PlaceVersion } from '@/types/placeEditing';
import type { SaveMetadata } from '@/types/saving';
import { toPlaceInput, toProposalInput } from '@/utils/placeEditing/placeInputs';
import { toPlaceVersion, toProposalVersion } from '@/utils/placeEditing/placeVersions';

import type { ApiClient } from '../api/client';
import { fetchEditablePlace, savePlace } from '../api/editablePlaces';
import { fetchProposal, submitProposal } from '../api/proposals';

export type SavedPlace = Pick<PlaceVersion, 'status'>;

export interface PlaceEndpoint {
  fetchVersion(client: ApiClient, placeId: string): Promise<PlaceVersion>;
  save(
    client: ApiClient,
    placeId: string,
    values: PlaceFormValues,
    metadata: SaveMetadata,
  ): Promise<SavedPlace>;
}

export const PLACE_ENDPOINTS: Record<PlaceFormMode, PlaceEndpoint> = {
  proposal: {
    fetchVersion: async (client, placeId) =>
      toProposalVersion(await fetchProposal(client, placeId)),
    save: (client, placeId, values, metadata) =>
      submitProposal(client, placeId, toProposalInput(values, metadata)),
  },
  editor: {
    fetchVersion: async (client, placeId) =>
      toPlaceVersion(await fetchEditablePlace(client, placeId)),
    save: (client, placeId, values, metadata) =>
      savePlace(client, placeId, toPlaceInput(values, metadata)),
  },
};
