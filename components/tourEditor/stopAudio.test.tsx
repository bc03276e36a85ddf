import { act, screen } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';

import { flushPromises } from '@/test/createTestServices';
import { createAuthoredTour } from '@/test/fakeTourServer';
import { createErrorBody } from '@/test/mockPublicContent';
import { pressButton } from '@/test/renderApp';
import { renderSignedIn } from '@/test/renderSignedIn';
import { createUser } from '@/test/signedIn';

const CURATED_TOUR = createAuthoredTour({ curated: true });
const RECORDING = { uri: 'file:///a.mp3', name: 'a.mp3', mimeType: 'audio/mpeg', sizeBytes: 1000 };

// The mocked ScrollView has no native tag, which dragging needs for its automatic scrolling.
jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);

/** Starts an upload and closes its sheet. Returns a function that makes the server refuse it. */
async function startUploadAndCloseSheet() {
  const { adapters, api } = await renderSignedIn(
    `/admin/tours/${CURATED_TOUR.id}`,
    createUser('editor'),
    { mockApi: (mock) => mock.onGet('/admin/tours').reply(200, [CURATED_TOUR]) },
  );
  let sendResponse: (response: [number, unknown]) => void;
  api.onPost('/media').reply(() => new Promise((resolve) => (sendResponse = resolve)));
  adapters.pickers.pickDocument.mockResolvedValue(RECORDING);
  await pressButton(/Kaisersaal/);
  await pressButton('Add audio');
  await pressButton('Done');
  return () =>
    act(async () => {
      sendResponse([415, createErrorBody('unsupported_media_type')]);
      await flushPromises();
    });
}

test('a stop shows its running upload after its sheet has closed', async () => {
  await startUploadAndCloseSheet();

  expect(await screen.findByRole('button', { name: /Uploading audio/ })).toBeOnTheScreen();
});

test('an upload that fails after its sheet has closed marks the stop, which says why', async () => {
  const refuseUpload = await startUploadAndCloseSheet();
  await refuseUpload();

  await pressButton(/The audio could not be uploaded/);

  expect(screen.getByText(/Choose an MP3 or M4A file/)).toBeOnTheScreen();
});
