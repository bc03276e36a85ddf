import { createStore } from 'zustand';

import type { AuthoredTour, TourDraft } from '@/types/tourAuthoring';
import { reconcileDraft } from '@/utils/tourAuthoring/tourDraft';

export interface TourWorkspaceState {
  isHydrated: boolean;
  /** The server's tours, as last seen. */
  tours: AuthoredTour[];
  /** Most recently edited first. */
  drafts: TourDraft[];
  /** True while the device refuses to store the drafts. */
  hasStorageError: boolean;
  /** True from a failed upload until the next successful one. */
  hasUploadError: boolean;
}

const isOtherThan = (tourId: string) => (item: { id: string }) => item.id !== tourId;

export function createTourWorkspaceStore() {
  const store = createStore<TourWorkspaceState>(() => ({
    isHydrated: false,
    tours: [],
    drafts: [],
    hasStorageError: false,
    hasUploadError: false,
  }));

  return {
    ...store,
    findTour: (tourId: string) => store.getState().tours.find(({ id }) => id === tourId),
    findDraft: (tourId: string) => store.getState().drafts.find(({ id }) => id === tourId),
    putDraft(draft: TourDraft): void {
      store.setState(({ drafts }) => ({
        drafts: [draft, ...drafts.filter(isOtherThan(draft.id))],
      }));
    },
    /** Does nothing when the tour has no draft. */
    updateDraft(tourId: string, update: (draft: TourDraft) => TourDraft): void {
      store.setState(({ drafts }) => ({
        drafts: drafts.map((draft) => (draft.id === tourId ? update(draft) : draft)),
      }));
    },
    removeDraft(tourId: string): void {
      store.setState(({ drafts }) => ({ drafts: drafts.filter(isOtherThan(tourId)) }));
    },
    setTours(tours: AuthoredTour[]): void {
      const drafts = store.getState().drafts.flatMap((draft) => {
        const tour = tours.find(({ id }) => id === draft.id);
        return reconcileDraft(draft, tour) ?? [];
      });
      store.setState({ tours, drafts });
    },
    listOtherTours: (tourId: string) => store.getState().tours.filter(isOtherThan(tourId)),
  };
}

export type TourWorkspaceStore = ReturnType<typeof createTourWorkspaceStore>;
