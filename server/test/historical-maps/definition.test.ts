import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { readMapDefinition } from '../../src/historical-maps/definition.js';

const SEED_PATH = 'dev/seed-data/historical-maps/schematic-after-merian.json';

it('reads a definition that starts with a BOM', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'map-definition-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const definitionPath = path.join(directory, 'plan.json');
  await writeFile(definitionPath, `\uFEFF${await readFile(SEED_PATH, 'utf8')}`);

  expect(await readMapDefinition(definitionPath)).toEqual(await readMapDefinition(SEED_PATH));
});
