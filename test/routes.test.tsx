import { readdirSync } from 'node:fs';
import path from 'node:path';

import { screen } from 'expo-router/testing-library';

import { resources } from '@/locales';

import { PLACES, TOPICS, TOUR } from './fixtures';
import { renderAsRole } from './renderSignedIn';

const ROUTE_FILES = readdirSync(path.join(__dirname, '../app'), {
  recursive: true,
  encoding: 'utf8',
}).filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'));

/** Gives the public routes a record that exists. The others render their missing-record state. */
function toPath(routeFile: string): string {
  return `/${routeFile.replaceAll(path.sep, '/')}`
    .replace(/\(\w+\)\/|(index)?\.tsx$/g, '')
    .replace('/places/[id]', `/places/${PLACES[0]?.id}`)
    .replace('/topics/[id]', `/topics/${TOPICS[0]?.id}`)
    .replace('[id]', TOUR.id)
    .replace('[document]', 'privacy')
    .replace(/\[(\w+)\]/g, '$1');
}

it.each(ROUTE_FILES)('renders %s without the crash screen', async (routeFile) => {
  await renderAsRole('editor', toPath(routeFile));

  expect(screen.toJSON()).not.toBeNull();
  expect(screen.queryByText(resources.en.translation.common.crashTitle)).toBeNull();
});
