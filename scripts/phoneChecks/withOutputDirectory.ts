import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Runs `task` with a temporary directory, and removes the directory afterwards. */
export async function withOutputDirectory<Result>(
  task: (outputDirectory: string) => Result | Promise<Result>,
): Promise<Result> {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'stadtspur-'));
  try {
    return await task(outputDirectory);
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
