import { screen } from 'expo-router/testing-library';

import { renderSignedIn } from '@/test/renderSignedIn';
import { createUser } from '@/test/signedIn';
import type { Schemas } from '@/types/api';

const EDITOR = createUser('editor');

function renderChangeHistory(changes: Schemas['Change'][]) {
  return renderSignedIn('/admin/changes', EDITOR, {
    mockApi(api) {
      api.onGet('/admin/people').reply(200, [EDITOR]);
      api.onGet('/admin/changes').reply(200, { items: changes, nextCursor: null });
    },
  });
}

it('names the author of a change by address when they have no display name', async () => {
  await renderChangeHistory([
    {
      id: 1,
      actorId: EDITOR.id,
      actorName: null,
      action: 'approved',
      subjectType: 'place',
      subjectId: 'place-id',
      subjectTitle: 'Steinernes Haus',
      createdAt: '2026-05-18T12:00:00.000Z',
    },
  ]);

  expect(await screen.findByText('Steinernes Haus')).toBeOnTheScreen();
  expect(await screen.findByText(`18 May 2026 · ${EDITOR.email}`)).toBeOnTheScreen();
});

it('explains an empty change history', async () => {
  await renderChangeHistory([]);
  expect(await screen.findByText('No changes yet')).toBeOnTheScreen();
});
