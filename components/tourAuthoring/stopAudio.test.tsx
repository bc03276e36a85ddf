import { screen, waitFor } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';

import { deferReply } from '@/test/deferReply';
import { createAuthoredTour } from '@/test/fakeTourServer';
import { createMedia } from '@/test/fixtures';
import { createErrorBody } from '@/test/mockPublicContent';
import { createPickedFile } from '@/test/placeEditingFixtures';
import { pressButton, typeText } from '@/test/renderApp';
import { renderSignedIn } from '@/test/renderSignedIn';
import { listRequestBodies } from '@/test/requestBodies';
import { createUser } from '@/test/signedIn';

const CURATED_TOUR = createAuthoredTour({ curated: true });
const RECORDING = createPickedFile('a.mp3', { mimeType: 'audio/mpeg' });

// The mocked ScrollView has no native tag, which dragging needs for its automatic scrolling.
jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);

/** Starts an upload and closes its sheet. */
async function startUploadAndCloseSheet() {
  const { adapters, api, services } = await renderSignedIn(
    `/admin/tours/${CURATED_TOUR.id}`,
    createUser('editor'),
    { mockApi: (mock) => mock.onGet('/admin/tours').reply(200, [CURATED_TOUR]) },
  );
  const answerUpload = deferReply(api.onPost('/media'));
  adapters.pickers.pickDocument.mockResolvedValue(RECORDING);
  await pressButton(/Kaisersaal/);
  await pressButton('Add audio');
  await pressButton('Done');
  return {
    adapters,
    api,
    services,
    answerUpload,
    refuseUpload: (details?: object) =>
      answerUpload(415, createErrorBody('unsupported_media_type', details)),
  };
}

test('a stop shows its running upload after its sheet has closed', async () => {
  await startUploadAndCloseSheet();

  expect(await screen.findByRole('button', { name: /Uploading audio/ })).toBeOnTheScreen();
});

test('an upload that fails after its sheet has closed marks the stop, which shows the cause', async () => {
  const { refuseUpload } = await startUploadAndCloseSheet();
  await refuseUpload();

  await pressButton(/The audio could not be uploaded/);

  expect(screen.getByText(/Choose an MP3 or M4A file/)).toBeOnTheScreen();
});

test('a recording that is refused for its codec names the codec', async () => {
  const { refuseUpload } = await startUploadAndCloseSheet();
  await refuseUpload({ codec: 'Apple Lossless' });

  await pressButton(/The audio could not be uploaded/);

  expect(screen.getByText(/This file uses Apple Lossless/)).toBeOnTheScreen();
});

test('a failed upload can be dismissed', async () => {
  const { refuseUpload } = await startUploadAndCloseSheet();
  await refuseUpload();
  await pressButton(/The audio could not be uploaded/);

  await pressButton('Discard this upload');

  expect(screen.queryByRole('button', { name: /could not be uploaded/ })).toBeNull();
});

test('a tour is not published while a recording is uploading', async () => {
  await startUploadAndCloseSheet();

  await pressButton(/^Publish$/);

  expect(screen.getByText(/A recording is not uploaded yet/)).toBeOnTheScreen();
});

test('a running upload follows its stop into "Save as a new tour"', async () => {
  const { answerUpload, api, services } = await startUploadAndCloseSheet();
  api.onPut(`/admin/tours/${CURATED_TOUR.id}`).reply(404, createErrorBody('tour_not_found'));
  api.onPut(/^\/admin\/tours\//).networkError();
  await typeText('Title', 'Edited here');
  await pressButton('Save draft');
  await pressButton('Save as a new tour');

  await answerUpload(201, createMedia({ id: 'recording', kind: 'audio' }));

  const { store } = services.tourAuthoring.getWorkspace(createUser('editor').id);
  expect(store.getState().drafts.map(({ content }) => content.stops[0]?.audio?.id)).toEqual([
    'recording',
  ]);
});

describe('after a restart during an upload', () => {
  async function restartDuringUpload() {
    const { adapters } = await startUploadAndCloseSheet();
    screen.unmount();
    const environment = await renderSignedIn('/account', createUser('editor'), {
      adapters,
      mockApi(api) {
        api.onPost('/media').reply(201, createMedia({ id: 'recording', kind: 'audio' }));
        api.onPut().reply(200, { ...CURATED_TOUR, revision: 2 });
      },
    });
    await waitFor(() => expect(environment.api.history.put).toHaveLength(1));
    return environment;
  }

  test('the recording is uploaded and saved with its stop', async () => {
    const { api } = await restartDuringUpload();

    expect(listRequestBodies(api.history.put)[0].stops[0].audioMediaId).toBe('recording');
  });

  test('no copy of the recording remains', async () => {
    const { adapters } = await restartDuringUpload();

    expect(await adapters.files.listDirectory('recording-uploads')).toEqual([]);
  });
});
