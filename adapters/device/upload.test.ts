import { uploadAdapter } from './upload';

it('appends the file by URI, so that it streams from disk', async () => {
  const formData = new FormData();
  const append = jest.spyOn(formData, 'append');
  const file = { uri: 'file:///a.jpg', name: 'a.jpg', mimeType: 'image/jpeg', sizeBytes: 1 };
  await uploadAdapter.appendFile(formData, 'file', file);

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});
