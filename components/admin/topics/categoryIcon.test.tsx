import { fireEvent, screen } from 'expo-router/testing-library';

import { createAdminTopic } from '@/test/adminFixtures';
import { createErrorBody } from '@/test/mockPublicContent';
import { pressButton } from '@/test/renderApp';
import { renderSignedIn } from '@/test/renderSignedIn';
import { createUser } from '@/test/signedIn';

const DEFAULT_TOPIC = createAdminTopic('revolution', 'Revolution');

const createTopicWithCategoryIcon = (icon: string, revision: number) => ({
  ...DEFAULT_TOPIC,
  revision,
  categories: [{ ...DEFAULT_TOPIC.categories[0], icon }],
});

test('a conflict on the icon of a category shows the labels of both icons', async () => {
  const { api } = await renderSignedIn('/admin/topics/revolution', createUser('editor'), {
    mockApi: (mock) =>
      void mock.onGet('/admin/topics').reply(200, [createTopicWithCategoryIcon('leaf', 3)]),
  });
  await pressButton(/^Pin symbol/);
  fireEvent.press(await screen.findByRole('radio', { name: /Same as the topic/ }));
  api.onGet('/admin/topics').reply(200, [createTopicWithCategoryIcon('musical-notes', 4)]);
  api.onPut().reply(409, createErrorBody('revision_conflict', { currentRevision: 4 }));

  await pressButton('Save');

  const localOption = await screen.findByRole('radio', { name: /Your version/ });
  expect(localOption).toHaveTextContent(/Same as the topic/);
  expect(screen.getByRole('radio', { name: /The other version/ })).toHaveTextContent(/Music/);
});
