import { ApiError } from '../http/errors.js';

export const createPlaceNotFoundError = (placeId: string) =>
  new ApiError('place_not_found', `No accessible place has the id ${placeId}`);
