import type { PlaceStatus } from '@/types/placeEditing';

/** After its approval, only editors can change a place. */
export function isProposalEditable(status: PlaceStatus | null): boolean {
  return status === 'pending' || status === 'rejected';
}
