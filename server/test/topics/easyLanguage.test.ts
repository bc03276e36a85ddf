import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { useTestServer } from '../support/testServer.js';
import { createTopicInput } from '../support/topicInput.js';

const server = useTestServer();

it('publishes an introduction in easy language with its line breaks', async () => {
  const editor = await server.signIn('editor');
  const id = randomUUID();
  const easyLanguageIntro = 'Das ist die Messe.\nSie ist alt.\n\nViele Menschen kommen.';
  const input = createTopicInput({ easyLanguageIntro });
  await editor.api.put(`/admin/topics/${id}`).send(input).expect(200);

  const response = await server.api.get('/topics').set('Accept-Language', 'en');

  expect(response.body).toContainEqual(expect.objectContaining({ id, easyLanguageIntro }));
});
