import type { TourWorkspaceStore } from '@/store/tourWorkspaceStore';
import type { TourContent, TourDraft } from '@/types/tourAuthoring';
import { createDraftOfTour, createNewDraft, toDraftBase } from '@/utils/tourAuthoring/tourDraft';

/** The changes to drafts that need no server. */
export function createDraftEditor(store: TourWorkspaceStore, createUuid: () => string) {
  /** Returns the new tour's ID. */
  function createDraft(draft: Pick<TourDraft, 'scope' | 'content' | 'isValid'>): string {
    const id = createUuid();
    store.putDraft(createNewDraft({ ...draft, id }));
    return id;
  }

  return {
    createDraft,
    discardDraft: store.removeDraft,

    editContent(
      tourId: string,
      update: (content: TourContent) => TourContent,
      validate: (content: TourContent) => boolean,
    ): void {
      const tour = store.findTour(tourId);
      const draft = store.findDraft(tourId) ?? (tour && createDraftOfTour(tour));
      if (!draft) return;
      const content = update(draft.content);
      // An edit may fix any save error, except that the tour is gone.
      const saveError = draft.saveError?.code === 'tour_not_found' ? draft.saveError : null;
      store.putDraft({ ...draft, content, isValid: validate(content), saveError });
    },

    /** Resolves a conflict in favour of this device. */
    keepLocalVersion(tourId: string): void {
      const tour = store.findTour(tourId);
      if (tour) store.updateDraft(tourId, (draft) => ({ ...draft, base: toDraftBase(tour) }));
    },

    /** Moves the local edits into a new tour, and returns its ID. */
    forkDraft({ id, scope, content, isValid }: TourDraft): string {
      const newTourId = createDraft({ scope, content, isValid });
      store.removeDraft(id);
      return newTourId;
    },
  };
}
