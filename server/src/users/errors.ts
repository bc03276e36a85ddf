import { ApiError } from '../http/errors.js';

export const createDeletedAccountError = () =>
  new ApiError('unauthenticated', 'The account was deleted during the request');
