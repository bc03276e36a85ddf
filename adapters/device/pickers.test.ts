import { pickerAdapter } from './pickers';

const mockLaunchImageLibrary = jest.fn();
const mockGetDocument = jest.fn();
const mockSave = jest.fn(async (_options: object) => ({ uri: 'file:///cache/converted.jpg' }));
const mockResize = jest.fn();

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: () => mockLaunchImageLibrary() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: () => mockGetDocument() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ name: 'converted.jpg', size: 2048 })),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: async () => ({ saveAsync: mockSave, release: jest.fn() }),
    }),
  },
}));

const HEIC_ASSET = { uri: 'file:///cache/a.heic', width: 4032, height: 3024 };

async function pickAndConvertImages() {
  const images = await pickerAdapter.pickImages(10);
  return Promise.all(images.map((image) => image.convert()));
}

beforeEach(() => jest.clearAllMocks());

it('converts a HEIC picture to JPEG and reports the converted size', async () => {
  mockLaunchImageLibrary.mockResolvedValue({ assets: [HEIC_ASSET] });

  expect(await pickAndConvertImages()).toEqual([
    {
      uri: 'file:///cache/converted.jpg',
      name: 'converted.jpg',
      mimeType: 'image/jpeg',
      sizeBytes: 2048,
    },
  ]);
  expect(mockSave).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('keeps the transparency of a PNG picture', async () => {
  mockLaunchImageLibrary.mockResolvedValue({ assets: [{ ...HEIC_ASSET, mimeType: 'image/png' }] });

  expect(await pickAndConvertImages()).toMatchObject([{ mimeType: 'image/png' }]);
  expect(mockSave).toHaveBeenCalledWith(expect.objectContaining({ format: 'png' }));
});

it('scales down only a picture above the edge limit', async () => {
  const largeAsset = { ...HEIC_ASSET, width: 6048, height: 8064 };
  mockLaunchImageLibrary.mockResolvedValue({ assets: [HEIC_ASSET, largeAsset] });
  await pickAndConvertImages();

  expect(mockResize.mock.calls).toEqual([[{ height: 4096 }]]);
});

it('names a picture by its original file', async () => {
  mockLaunchImageLibrary.mockResolvedValue({ assets: [{ ...HEIC_ASSET, fileName: 'IMG_1.heic' }] });

  expect(await pickerAdapter.pickImages(2)).toMatchObject([{ name: 'IMG_1.heic' }]);
});

it('returns no pictures when the user cancels', async () => {
  mockLaunchImageLibrary.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickerAdapter.pickImages(10)).toEqual([]);
});

it('returns no document when the user cancels', async () => {
  mockGetDocument.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickerAdapter.pickDocument(['text/csv'])).toBeNull();
});

it('fills in the size and type that a document provider omits', async () => {
  mockGetDocument.mockResolvedValue({ assets: [{ uri: 'file:///a.csv', name: 'a.csv' }] });

  expect(await pickerAdapter.pickDocument(['text/csv'])).toMatchObject({
    name: 'a.csv',
    mimeType: 'application/octet-stream',
    sizeBytes: 2048,
  });
});
