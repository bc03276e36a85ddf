import type { TourWorkspaceStore } from '@/store/tourWorkspaceStore';
import type { TourContent, TourDraft } from '@/types/tourAuthoring';
import { createDraftOfTour, createNewDraft, toDraftBase } from '@/utils/tourAuthoring/tourDraft';

/** The changes to drafts that need no server. */
export function createDraftEditor(store: TourWorkspaceStore, createUuid: () => string) {
  /** Returns the new tour's ID. Nothing is stored or sent while its content equals `template`. */
  function createDraft(
    draft: Pick<TourDraft, 'scope' | 'content' | 'isValid'>,
    template?: TourContent,
  ): string {
    const id = createUuid();
    store.putDraft(createNewDraft({ ...draft, id }, template));
    return id;
  }

  return {
    createDraft,
    discardDraft: store.removeDraft,

    editContent(
      tourId: string,
      update: (content: TourContent) => TourContent,
      validate?: (content: TourContent) => boolean,
    ): void {
      const tour = store.findTour(tourId);
      const draft = store.findDraft(tourId) ?? (tour && createDraftOfTour(tour));
      if (!draft) return;
      const content = update(draft.content);
      // An edit may fix any save error, except that the tour is gone.
      const saveError = draft.saveError?.code === 'tour_not_found' ? draft.saveError : null;
      const isValid = validate?.(content) ?? draft.isValid;
      store.putDraft({ ...draft, content, isValid, saveError });
    },

    /** Resolves a conflict in favour of the content shown, which replaces any earlier submission. */
    keepLocalVersion(tourId: string): void {
      const tour = store.findTour(tourId);
      if (!tour) return;
      store.updateDraft(tourId, (draft) => ({
        ...draft,
        base: toDraftBase(tour),
        submittedContent: draft.isValid ? draft.content : null,
        pendingSave: null,
        saveError: null,
      }));
    },

    /** Moves the local edits into a new tour, and returns its ID. */
    forkDraft({ id, scope, content, isValid }: TourDraft): string {
      const newTourId = createDraft({ scope, content, isValid });
      store.removeDraft(id);
      return newTourId;
    },
  };
}
