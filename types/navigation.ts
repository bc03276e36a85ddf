import type { Place } from './api';
import type { Coordinate } from './geo';

/** The start of a walk, which has no page and no category. */
interface WalkStart extends Coordinate, Pick<Place, 'title' | 'isSensitive'> {
  id: null;
}

export type Destination = Place | WalkStart;
