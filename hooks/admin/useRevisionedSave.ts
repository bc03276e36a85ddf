import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useServices } from '@/context/ServicesContext';
import { saveRevision } from '@/services/saving/saveRevision';
import type { SaveAttempt, SaveMetadata, StoredVersion } from '@/types/saving';

import { useContentInvalidation } from './useContentInvalidation';

export interface RecordEndpoint<Values> {
  save(values: Values, metadata: SaveMetadata): Promise<unknown>;
  fetchStored(): Promise<StoredVersion<Values>>;
}

/** `saveRevision` for a form that keeps no draft. */
export function useRevisionedSave<Values>(endpoint: RecordEndpoint<Values>, baseRevision: number) {
  const { system } = useServices().adapters;
  const invalidateContent = useContentInvalidation();
  const lastAttempt = useRef<SaveAttempt | null>(null);

  return useMutation({
    mutationFn: (values: Values) =>
      saveRevision({
        content: values,
        baseRevision,
        lastAttempt: lastAttempt.current,
        createUuid: () => system.createUuid(),
        storeAttempt(attempt) {
          lastAttempt.current = attempt;
        },
        send: (metadata) => endpoint.save(values, metadata),
        fetchStored: endpoint.fetchStored,
      }),
    onSuccess() {
      lastAttempt.current = null;
    },
    onSettled: invalidateContent,
  });
}
