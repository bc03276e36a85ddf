import { ApiError } from '../http/errors.js';

export const createTourNotFoundError = () =>
  new ApiError('tour_not_found', 'No accessible tour has this id or code');
