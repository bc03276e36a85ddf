import type {
  AuthoredTour,
  DraftError,
  TourContent,
  TourDraft,
  TourScope,
} from '@/types/tourAuthoring';

import { createEmptyContent, isSameContent, toTourContent } from './tourContent';

export type SaveState = 'saved' | 'queued' | 'unsaved' | 'refused' | 'conflict';

const NO_SAVE_REQUEST = { submittedContent: null, pendingSave: null, saveError: null };

export const getTourScope = (tour: { curated: boolean }): TourScope =>
  tour.curated ? 'curated' : 'own';

export function toDraftBase(tour: AuthoredTour): TourDraft['base'] {
  const isPublished = tour.status === 'published';
  return { revision: tour.revision, isPublished, content: toTourContent(tour) };
}

export function createDraftOfTour(tour: AuthoredTour): TourDraft {
  const base = toDraftBase(tour);
  const scope = getTourScope(tour);
  return { id: tour.id, scope, content: base.content, isValid: true, base, ...NO_SAVE_REQUEST };
}

/** The draft counts as unchanged while it equals `content`. */
export function createNewDraft(
  draft: Pick<TourDraft, 'id' | 'scope' | 'content' | 'isValid'>,
  content = createEmptyContent(draft.content.language),
): TourDraft {
  return { ...draft, base: { revision: 0, isPublished: false, content }, ...NO_SAVE_REQUEST };
}

/** False when discarding the draft would lose nothing. */
export function hasLocalChanges(draft: TourDraft): boolean {
  return (
    Boolean(draft.pendingSave ?? draft.submittedContent) ||
    !isSameContent(draft.content, draft.base.content)
  );
}

export function hasConflict(draft: TourDraft, tour: AuthoredTour | undefined): boolean {
  return tour !== undefined && tour.revision > draft.base.revision;
}

/** What to send next. Edits to a published tour wait for Save, since a class may be walking it. */
export function selectUploadContent(
  draft: TourDraft,
  tour: AuthoredTour | undefined,
): TourContent | null {
  if (draft.saveError || hasConflict(draft, tour)) return null;
  const isAutosaved = !draft.base.isPublished && draft.isValid && hasLocalChanges(draft);
  return (
    draft.pendingSave?.content ?? draft.submittedContent ?? (isAutosaved ? draft.content : null)
  );
}

export function getSaveState(
  draft: TourDraft | undefined,
  tour: AuthoredTour | undefined,
): SaveState {
  if (!draft) return 'saved';
  if (hasConflict(draft, tour)) return 'conflict';
  if (draft.saveError) return 'refused';
  if (selectUploadContent(draft, tour)) return 'queued';
  return draft.base.revision === 0 || hasLocalChanges(draft) ? 'unsaved' : 'saved';
}

/**
 * Moves the draft onto `tour` when that overwrites nobody's edit, and returns null when the draft
 * adds nothing to it. A draft that keeps its older base revision is in conflict.
 */
export function reconcileDraft(draft: TourDraft, tour: AuthoredTour | undefined): TourDraft | null {
  // A missing tour is either new or deleted.
  if (!tour) return draft.base.revision === 0 || hasLocalChanges(draft) ? draft : null;
  if (tour.revision < draft.base.revision) return draft;

  const base = toDraftBase(tour);
  if (tour.revision === draft.base.revision) {
    // A takedown changes the status and not the revision.
    const { isPublished } = base;
    if (isPublished === draft.base.isPublished) return draft;
    return { ...draft, base: { ...draft.base, isPublished } };
  }
  if (!hasLocalChanges(draft) || isSameContent(draft.content, base.content)) return null;

  // Publishing raises the revision without an edit, and a save may have lost only its response.
  const knownContents = [draft.base.content, draft.pendingSave?.content];
  const isKnown = knownContents.some((content) => content && isSameContent(content, base.content));
  // No request from an older revision can still succeed.
  return { ...draft, pendingSave: null, base: isKnown ? base : draft.base };
}

/** A server that was restored from a backup has an older revision than the draft's base. */
export function markConflict(draft: TourDraft, tour: AuthoredTour): TourDraft {
  const revision = Math.min(draft.base.revision, tour.revision - 1);
  return { ...draft, base: { ...draft.base, revision } };
}

/** The draft after the server has stored `savedContent` as `tour`. */
export function acknowledgeSave(
  draft: TourDraft,
  savedContent: TourContent,
  tour: AuthoredTour,
): TourDraft {
  const isSubmissionSaved =
    draft.submittedContent && isSameContent(draft.submittedContent, savedContent);
  return {
    ...draft,
    // Not the response's content, because normalisation by the server would count as a new edit.
    base: { ...toDraftBase(tour), content: savedContent },
    pendingSave: null,
    submittedContent: isSubmissionSaved ? null : draft.submittedContent,
  };
}

/** The draft after the server has refused `refusedContent`. Newer content gets its own attempt. */
export function applySaveError(
  draft: TourDraft,
  refusedContent: TourContent,
  saveError: DraftError,
): TourDraft {
  const nextDraft = { ...draft, pendingSave: null };
  const nextContent = selectUploadContent(nextDraft, undefined);
  if (nextContent && !isSameContent(nextContent, refusedContent)) return nextDraft;
  return { ...draft, ...NO_SAVE_REQUEST, saveError };
}
