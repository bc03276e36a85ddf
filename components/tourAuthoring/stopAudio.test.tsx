import { screen } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';

import { deferReply } from '@/test/deferReply';
import { createAuthoredTour } from '@/test/fakeTourServer';
import { createErrorBody } from '@/test/mockPublicContent';
import { createPickedFile } from '@/test/placeEditingFixtures';
import { pressButton } from '@/test/renderApp';
import { renderSignedIn } from '@/test/renderSignedIn';
import { createUser } from '@/test/signedIn';

const CURATED_TOUR = createAuthoredTour({ curated: true });
const RECORDING = createPickedFile('a.mp3', { mimeType: 'audio/mpeg' });

// The mocked ScrollView has no native tag, which dragging needs for its automatic scrolling.
jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);

/** Starts an upload and closes its sheet. Returns a function that makes the server refuse it. */
async function startUploadAndCloseSheet() {
  const { adapters, api } = await renderSignedIn(
    `/admin/tours/${CURATED_TOUR.id}`,
    createUser('editor'),
    { mockApi: (mock) => mock.onGet('/admin/tours').reply(200, [CURATED_TOUR]) },
  );
  const answerUpload = deferReply(api.onPost('/media'));
  adapters.pickers.pickDocument.mockResolvedValue(RECORDING);
  await pressButton(/Kaisersaal/);
  await pressButton('Add audio');
  await pressButton('Done');
  return () => answerUpload(415, createErrorBody('unsupported_media_type'));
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
