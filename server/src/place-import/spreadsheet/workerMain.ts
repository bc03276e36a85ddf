// Entry point of the child process that worker.ts starts for one file.
import { ImportFileError, createTooLargeError } from '../errors.js';
import type { ReadOptions } from '../fileSchemas.js';
import type { ImportFileErrorDetails } from '../schemas.js';
import { readPlaceTable } from './readPlaceTable.js';
import { encodeRowBatches, type BatchedPlaceTable } from './rowBatches.js';

export interface WorkerRequest {
  file: Buffer;
  options: ReadOptions;
}

export type WorkerResponse = { table: BatchedPlaceTable } | { fileError: ImportFileErrorDetails };

const MAX_BUFFER_BYTES = 200 * 1024 * 1024;
const BUFFER_CHECK_INTERVAL_MS = 20;

function sendResponse(response: WorkerResponse): void {
  process.send?.(response);
}

/** Decompressed data lies outside the JavaScript heap, where --max-old-space-size has no effect. */
function watchBufferMemory(): void {
  setInterval(() => {
    if (process.memoryUsage().arrayBuffers > MAX_BUFFER_BYTES) {
      sendResponse({ fileError: createTooLargeError('content_too_large').fileError });
    }
  }, BUFFER_CHECK_INTERVAL_MS);
}

async function handleRequest({ file, options }: WorkerRequest): Promise<WorkerResponse> {
  watchBufferMemory();
  try {
    return { table: encodeRowBatches(await readPlaceTable(file, options)) };
  } catch (error) {
    if (error instanceof ImportFileError) return { fileError: error.fileError };
    throw error;
  }
}

process.on('message', (request: WorkerRequest) => void handleRequest(request).then(sendResponse));
process.on('disconnect', () => process.exit());
