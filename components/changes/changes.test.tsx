import { screen } from 'expo-router/testing-library';
import { FlatList } from 'react-native';

import { renderSignedIn } from '@/test/renderSignedIn';
import { createUser } from '@/test/signedIn';
import type { Schemas } from '@/types/api';

const EDITOR = createUser('editor');
const CHANGE: Schemas['Change'] = {
  id: 1,
  actorId: EDITOR.id,
  actorName: null,
  action: 'approved',
  subjectType: 'place',
  subjectId: 'place-id',
  subjectTitle: 'Steinernes Haus',
  importCounts: null,
  createdAt: new Date(2026, 4, 18, 14, 5).toISOString(),
};

function renderChangeHistory(changes: Schemas['Change'][]) {
  return renderSignedIn('/admin/changes', EDITOR, {
    mockApi(api) {
      api.onGet('/admin/people').reply(200, [EDITOR]);
      api.onGet('/admin/changes').reply(200, { items: changes, nextCursor: null });
    },
  });
}

it('names the author of a change by address when they have no display name', async () => {
  await renderChangeHistory([CHANGE]);

  expect(await screen.findByText('Steinernes Haus')).toBeOnTheScreen();
  expect(await screen.findByText(`18 May 2026, 14:05 · ${EDITOR.email}`)).toBeOnTheScreen();
});

it('does not anchor the first row, which would hide newer changes above it', async () => {
  await renderChangeHistory([CHANGE]);
  await screen.findByText('Steinernes Haus');

  expect(screen.UNSAFE_getByType(FlatList).props.maintainVisibleContentPosition).toEqual({
    disabled: true,
  });
});

it('gives the counts of an import', async () => {
  const importCounts = { created: 1200, updated: 3, unchanged: 0, skipped: 0, refused: 1 };
  await renderChangeHistory([{ ...CHANGE, action: 'imported', subjectId: null, importCounts }]);

  expect(await screen.findByText('1,200 new · 3 changed · 1 refused')).toBeOnTheScreen();
});

it('explains an empty change history', async () => {
  await renderChangeHistory([]);
  expect(await screen.findByText('No changes yet')).toBeOnTheScreen();
});
