import { readdirSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { SCREENS } from './screenshots/catalog';
import { test } from './screenshots/fixtures';

const ROUTE_DIRECTORY = path.join(__dirname, '../app');

test('the screen catalog has an entry for each route file', () => {
  const routes = readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace(/\.tsx$/, '').replaceAll(path.sep, '/'));

  expect(new Set(SCREENS.map(({ route }) => route))).toEqual(new Set(routes));
});

for (const screen of SCREENS) {
  test(`${screen.name} has no WCAG 2.2 AA violation`, async ({ sceneLoader }) => {
    const device = await sceneLoader.open(screen);

    await device.expectAccessible();
    expect(device.pageErrors).toEqual([]);
  });
}
