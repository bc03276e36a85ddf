import { fetchEditablePlace, savePlace } from '@/services/api/editablePlaces';
import type { ApiClient } from '@/services/api/client';
import { fetchProposal, submitProposal } from '@/services/api/proposals';
import type { PlaceFormMode, PlaceFormValues, PlaceVersion } from '@/types/placeEditing';
import { toPlaceInput, toProposalInput, type SaveStamp } from '@/utils/placeForm/placeInputs';
import { toPlaceVersion, toProposalVersion } from '@/utils/placeForm/placeVersions';

export interface PlaceEndpoint {
  fetchVersion(client: ApiClient, placeId: string): Promise<PlaceVersion>;
  save(
    client: ApiClient,
    placeId: string,
    values: PlaceFormValues,
    stamp: SaveStamp,
  ): Promise<void>;
}

export const PLACE_ENDPOINTS: Record<PlaceFormMode, PlaceEndpoint> = {
  proposal: {
    fetchVersion: async (client, placeId) =>
      toProposalVersion(await fetchProposal(client, placeId)),
    save: (client, placeId, values, stamp) =>
      submitProposal(client, placeId, toProposalInput(values, stamp)),
  },
  editor: {
    fetchVersion: async (client, placeId) =>
      toPlaceVersion(await fetchEditablePlace(client, placeId)),
    save: (client, placeId, values, stamp) =>
      savePlace(client, placeId, toPlaceInput(values, stamp)),
  },
};
