import { fork } from 'node:child_process';
import { extname } from 'node:path';

import { createBoundedQueue } from '../../boundedQueue.js';
import { ImportFileError, createTooLargeError } from '../errors.js';
import type { ReadOptions } from '../fileSchemas.js';
import { isZipArchive } from './fileType.js';
import { encodeRowBatches, type BatchedPlaceTable } from './rowBatches.js';
import type { WorkerRequest, WorkerResponse } from './workerMain.js';

// The extension is .ts when running from source and .js in the compiled build.
const WORKER_URL = new URL(`./workerMain${extname(import.meta.url)}`, import.meta.url);
const WORKER_TIMEOUT_MS = 60_000;
const MAX_IN_PROCESS_BYTES = 64 * 1024;
const HEAP_LIMIT_MB = 256;
// V8 reserves three times this size for new objects, and its default is 16 MB.
const SEMI_SPACE_MB = 4;

/**
 * Spreadsheet libraries block the event loop and allocate whatever a file declares. A child
 * process, unlike a worker thread, can run out of memory without aborting the server.
 */
function forkWorker(request: WorkerRequest): Promise<BatchedPlaceTable> {
  const worker = fork(WORKER_URL, {
    execArgv: [
      ...process.execArgv,
      `--max-old-space-size=${HEAP_LIMIT_MB}`,
      `--max-semi-space-size=${SEMI_SPACE_MB}`,
    ],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    timeout: WORKER_TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
  let errorOutput = '';
  worker.stderr?.on('data', (chunk: Buffer) => (errorOutput += chunk.toString()));

  return new Promise((resolve, reject) => {
    worker.once('message', (response: WorkerResponse) => {
      worker.kill('SIGKILL');
      if ('fileError' in response) reject(new ImportFileError(response.fileError));
      else resolve(response.table);
    });
    worker.on('error', reject);
    worker.once('close', (exitCode, signal) => {
      // V8 aborts at the heap limit, and the timeout kills: both end the process by a signal.
      reject(
        signal
          ? createTooLargeError('content_too_large')
          : new Error(`spreadsheet worker ended with exit code ${exitCode}: ${errorOutput}`),
      );
    });
    worker.send(request);
  });
}

// One file at a time, so that simultaneous imports and exports do not add up their memory.
export const enqueueFileTask = createBoundedQueue({
  name: 'spreadsheet',
  concurrency: 1,
  maxWaitingCount: 20,
});

/** Reads a small text file in this process, which takes less time than starting a worker. */
export async function loadPlaceTable(
  file: Buffer,
  options: ReadOptions,
): Promise<BatchedPlaceTable> {
  if (file.length <= MAX_IN_PROCESS_BYTES && !(await isZipArchive(file))) {
    const { readPlaceTable } = await import('./readPlaceTable.js');
    return encodeRowBatches(await readPlaceTable(file, options));
  }
  return enqueueFileTask(() => forkWorker({ file, options }));
}
