import type { PickedFile, UploadAdapter } from '@/adapters/types';
import { FILE_TRANSFER_TIMEOUT_MS } from '@/config/api';
import type {
  DuplicateChoice,
  ImportFileColumn,
  ImportFileErrorDetails,
  ImportReport,
} from '@/types/admin';

import { ApiError } from './ApiError';
import type { ApiClient } from './client';
import { postFile } from './postFile';

/** By row number, or for "all" other rows. */
export type DuplicateChoices = Partial<Record<number | 'all', DuplicateChoice>>;

/** The editor's corrections of how one file is read. */
export interface ReadChoices {
  language?: ImportReport['languages'][number];
  encoding?: ImportReport['source']['encoding'];
  columns?: Record<ImportFileColumn['id'], NonNullable<ImportFileColumn['field']> | 'ignore'>;
  duplicates?: DuplicateChoices;
}

/** The options are form fields. An empty one is not sent. */
export interface ImportRequest {
  file: PickedFile;
  topic: string;
  category: string;
  periodStart: string;
  periodEnd: string;
  overwrite: boolean;
  choices: ReadChoices;
  dryRun: boolean;
}

export function importPlaces(
  client: ApiClient,
  uploadAdapter: UploadAdapter,
  { file, choices, ...options }: ImportRequest,
): Promise<ImportReport> {
  const fields = {
    ...options,
    language: choices.language ?? '',
    encoding: choices.encoding ?? '',
    columns: choices.columns ? JSON.stringify(choices.columns) : '',
    duplicates: choices.duplicates ? JSON.stringify(choices.duplicates) : '',
  };
  return postFile(
    client,
    uploadAdapter,
    '/admin/place-imports',
    { file, fields },
    { isWrite: !options.dryRun },
  );
}

export async function fetchPlaceExport(client: ApiClient): Promise<Uint8Array> {
  const response = await client.get<ArrayBuffer>('/admin/place-export', {
    responseType: 'arraybuffer',
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
  return new Uint8Array(response.data);
}

/** Why the server refused the file as a whole, if that is what `error` reports. */
export function findImportFileError(error: unknown): ImportFileErrorDetails | undefined {
  return error instanceof ApiError ? error.details?.importRefusal : undefined;
}
