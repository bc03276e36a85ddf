import type { Schemas, Tour } from '@/types/api';
import type { Coordinate } from '@/types/geo';
import type { Language } from '@/types/language';
import type { Exhaustive, SaveMetadata } from '@/types/saving';
import type { AuthoredTour, DraftStop, TourContent, TourScope } from '@/types/tourAuthoring';

import { isEqualValue } from '../saving/isEqualValue';

export type StopPlace = Coordinate & { id: string; title: string };

export function createEmptyContent(language: Language): TourContent {
  return { title: '', description: '', language, topicId: null, stops: [] };
}

export function createStop(id: string, { id: placeId, title, lat, lon }: StopPlace): DraftStop {
  return {
    id,
    placeId,
    title,
    position: { lat, lon },
    note: '',
    question: '',
    audio: null,
    transcript: '',
  };
}

export function toTourContent(tour: AuthoredTour): TourContent {
  const { title, description, language, topicId } = tour;
  const stops = tour.stops.map((stop) => ({
    id: stop.id,
    placeId: stop.placeId,
    title: stop.title,
    position: stop.position,
    note: stop.note ?? '',
    question: stop.question ?? '',
    audio: stop.audio,
    transcript: stop.transcript ?? '',
  }));
  return { title, description, language, topicId, stops };
}

/** An educator's copy of a published tour. The server finds its tracks again by place. */
export function copyPublishedTour(tour: Tour, createId: () => string): TourContent {
  return {
    ...createEmptyContent(tour.language),
    title: tour.title,
    description: tour.description,
    stops: tour.stops.map((stop) => ({
      ...createStop(createId(), stop.place),
      note: stop.note ?? '',
      question: stop.question ?? '',
    })),
  };
}

type TourFields<Name extends 'OwnTourInput' | 'CuratedTourInput'> = Exhaustive<
  Omit<Schemas[Name], keyof SaveMetadata>
>;

const toStopFields = ({ id, placeId, note, question }: DraftStop) => ({
  id,
  placeId,
  note: note.trim(),
  question: question.trim(),
});

function toOwnTourFields(content: TourContent): TourFields<'OwnTourInput'> {
  return {
    title: content.title.trim(),
    description: content.description.trim(),
    language: content.language,
    stops: content.stops.map(toStopFields),
  };
}

function toCuratedTourFields(content: TourContent): TourFields<'CuratedTourInput'> {
  return {
    ...toOwnTourFields(content),
    topicId: content.topicId,
    stops: content.stops.map((stop) => ({
      ...toStopFields(stop),
      audioMediaId: stop.audio?.id ?? null,
      transcript: stop.transcript.trim(),
    })),
  };
}

/** The fields that the server stores, trimmed as it trims them. */
export function toTourFields(content: TourContent, scope: TourScope) {
  return scope === 'curated' ? toCuratedTourFields(content) : toOwnTourFields(content);
}

export function isSameContent(first: TourContent, second: TourContent): boolean {
  return first === second || isEqualValue(toCuratedTourFields(first), toCuratedTourFields(second));
}
