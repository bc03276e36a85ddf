import { useState } from 'react';

import {
  findImportFileError,
  type ImportRequest,
  type ReadChoices,
} from '@/services/api/placeImport';
import type { ImportReport } from '@/types/admin';

import { usePlaceImport } from './usePlaceImport';

type FormOptions = Omit<ImportRequest, 'choices' | 'dryRun'>;

export interface CheckedImport {
  request: ImportRequest;
  report: ImportReport;
}

/** Runs dry runs, and keeps the last report on screen while the editor tries another reading. */
export function useImportCheck(getFormOptions: () => FormOptions | null) {
  const dryRun = usePlaceImport();
  const [checked, setChecked] = useState<CheckedImport | null>(null);
  const [choices, setChoices] = useState<ReadChoices>({});
  const [isMapping, setIsMapping] = useState(false);

  /** Checks the form's file, with `changes` to the choices made so far. */
  function check(changes: ReadChoices, onError?: (error: Error) => void): void {
    const options = getFormOptions();
    if (!options || dryRun.isPending) return;
    const request = { ...options, choices: { ...choices, ...changes }, dryRun: true };
    dryRun.mutate(request, {
      onSuccess(report) {
        setChecked({ request, report });
        setChoices(request.choices);
        setIsMapping(false);
      },
      onError,
    });
  }

  function checkColumns(columns: ReadChoices['columns']): void {
    // Other columns make other rows resemble stored places.
    const changes = { columns, duplicates: undefined };
    check(changes, (error) => {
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
