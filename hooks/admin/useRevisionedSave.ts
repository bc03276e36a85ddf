import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useServices } from '@/context/ServicesContext';
import { hasErrorCode } from '@/services/api/ApiError';

import { useContentInvalidation } from './useContentInvalidation';

export type SaveValues<Values> = (values: Values, mutationId: string) => Promise<unknown>;

/** Repeats the mutation ID while the values are the same, so that a retry is no conflict. */
export function useRevisionedSave<Values>(saveValues: SaveValues<Values>) {
  const { system } = useServices().adapters;
  const invalidateContent = useContentInvalidation();
  const lastAttempt = useRef({ json: '', mutationId: '' });

  const mutation = useMutation({
    mutationFn(values: Values) {
      const json = JSON.stringify(values);
      if (json !== lastAttempt.current.json) {
        lastAttempt.current = { json, mutationId: system.createUuid() };
      }
      return saveValues(values, lastAttempt.current.mutationId);
    },
    // A failure may be a conflict, whose other version the form then offers.
    onSettled: invalidateContent,
  });

  const conflictingRevision = hasErrorCode(mutation.error, 'revision_conflict')
    ? mutation.error.details?.currentRevision
    : undefined;
  return { ...mutation, conflictingRevision };
}
