import { useEffect, useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { City } from '@/types/api';
import type {
  AuthoredTour,
  DraftStop,
  TourContent,
  TourDraft,
  TourScope,
} from '@/types/tourAuthoring';
import { moveItem } from '@/utils/moveItem';
import { isEqualValue } from '@/utils/saving/isEqualValue';
import { createStop, type StopPlace } from '@/utils/tourAuthoring/tourContent';
import { isContentValid } from '@/utils/tourAuthoring/validateTour';

import { useTourWorkspace } from './useTourWorkspace';

const AUTOSAVE_DELAY_MS = 1500;

/** The tour that the editor's screens share. `content` is the draft's, or else the server's. */
export interface EditedTour {
  id: string;
  scope: TourScope;
  content: TourContent;
  tour: AuthoredTour | undefined;
  draft: TourDraft | undefined;
  city: City;
}

/** Each edit is stored on the device at once. The returned object keeps its identity. */
export function useTourEdits({ id, city: { limits } }: EditedTour) {
  const workspace = useTourWorkspace();
  const { system } = useServices().adapters;

  return useMemo(() => {
    const editContent = (update: (content: TourContent) => TourContent) =>
      workspace.editContent(id, update, (content) => isContentValid(content, limits));
    const editStops = (update: (stops: DraftStop[]) => DraftStop[]) =>
      editContent((content) => ({ ...content, stops: update(content.stops) }));
    const insertStop = (stop: DraftStop, index = Infinity) =>
      editStops((stops) =>
        stops.length < limits.tourMaxStops && !stops.some((other) => other.id === stop.id)
          ? [...stops.slice(0, index), stop, ...stops.slice(index)]
          : stops,
      );

    return {
      insertStop,
      setFields: (fields: Partial<TourContent>) =>
        editContent((content) => ({ ...content, ...fields })),
      addStop(place: StopPlace): void {
        system.triggerHaptic('selection');
        insertStop(createStop(system.createUuid(), place));
      },
      updateStop: (stopId: string, fields: Partial<DraftStop>) =>
        editStops((stops) =>
          stops.map((stop) => (stop.id === stopId ? { ...stop, ...fields } : stop)),
        ),
      removeStop: (stopId: string) =>
        editStops((stops) => stops.filter((stop) => stop.id !== stopId)),
      /** Does nothing when the stops are no longer those of `expectedIds`, in that order. */
      reorderStops: (expectedIds: string[], stopIds: string[]) =>
        editStops((stops) =>
          isEqualValue(
            expectedIds,
            stops.map((stop) => stop.id),
          )
            ? stopIds.flatMap((stopId) => stops.find((stop) => stop.id === stopId) ?? [])
            : stops,
        ),
      moveStop: (fromIndex: number, toIndex: number) =>
        editStops((stops) => moveItem(stops, fromIndex, toIndex)),
    };
  }, [workspace, system, id, limits]);
}

export type TourEdits = ReturnType<typeof useTourEdits>;

/** Uploads once the edits pause, and when the editor closes. */
export function useAutosave(content: TourContent): void {
  const { startUpload } = useServices().tourAuthoring;
  useEffect(() => {
    const timer = setTimeout(startUpload, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [content, startUpload]);
  useEffect(() => startUpload, [startUpload]);
}
