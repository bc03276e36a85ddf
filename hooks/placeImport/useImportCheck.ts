import { useState } from 'react';

import {
  findImportFileError,
  type ImportRequest,
  type ReadChoices,
} from '@/services/api/placeImport';
import type { ImportReport } from '@/types/admin';

import { usePlaceImport } from './usePlaceImport';

export interface CheckedImport {
  request: ImportRequest;
  report: ImportReport;
}

/** Runs dry runs, and keeps the last report on screen while the editor tries another reading. */
export function useImportCheck() {
  const dryRun = usePlaceImport();
  const [checked, setChecked] = useState<CheckedImport | null>(null);
  const [choices, setChoices] = useState<ReadChoices>({});
  const [isMapping, setIsMapping] = useState(false);
  const lastRequest = checked?.request ?? dryRun.variables;

  function check(request: ImportRequest, onError?: (error: Error) => void): void {
    dryRun.mutate(request, {
      onSuccess(report) {
        setChecked({ request, report });
        setChoices(request.choices);
        setIsMapping(false);
      },
      onError,
    });
  }

  function recheck(changes: ReadChoices, onError?: (error: Error) => void): void {
    if (!lastRequest || dryRun.isPending) return;
    check({ ...lastRequest, choices: { ...lastRequest.choices, ...changes } }, onError);
  }

  function checkColumns(columns: ReadChoices['columns']): void {
    // Other columns make other rows resemble stored places.
    const changes = { columns, duplicates: undefined };
    recheck(changes, (error) => {
      if (!findImportFileError(error)) return;
      // The form names what is still missing, and offers values for the whole file.
      setChoices({ ...choices, ...changes });
      setChecked(null);
      setIsMapping(false);
    });
  }

  function closeReport(): void {
    dryRun.reset();
    setChecked(null);
  }

  return {
    checked,
    choices,
    isMapping,
    isPending: dryRun.isPending,
    error: dryRun.error,
    check,
    recheck,
    checkColumns,
    closeReport,
    setIsMapping,
    reset() {
      closeReport();
      setChoices({});
    },
  };
}

export type ImportCheck = ReturnType<typeof useImportCheck>;
