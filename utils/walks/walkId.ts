const WALK_ID_PREFIX = 'walk-';

export const toWalkId = (uuid: string) => `${WALK_ID_PREFIX}${uuid}`;

/** True for the ID of a tour that the server does not know. */
export const isWalkId = (tourId: string) => tourId.startsWith(WALK_ID_PREFIX);
