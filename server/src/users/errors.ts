import { ApiError } from '../http/errors.js';

export const createDeletedAccountError = () =>
  new ApiError('unauthenticated', "The bearer token's account has been deleted", {
    isAccountDeleted: true,
  });
