import type { PickedFile, PickerAdapter } from '@/adapters/types';

function chooseFiles(accept: string, isMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple: isMultiple });
  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function convertToJpeg(file: File): Promise<File> {
  const bitmap = await createImageBitmap(file);
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new File([blob], file.name.replace(/\.\w+$/, '.jpg'), { type: blob.type });
}

function toPickedFile(file: File): PickedFile {
  const uri = URL.createObjectURL(file);
  return { uri, name: file.name, mimeType: file.type, sizeBytes: file.size };
}

export const pickerAdapter: PickerAdapter = {
  async pickImages(maxCount) {
    const files = await chooseFiles('image/*', maxCount > 1);
    return files.map((file) => ({
      name: file.name,
      convert: async () => toPickedFile(await convertToJpeg(file)),
    }));
  },
  async pickDocument(mimeTypes) {
    const [file] = await chooseFiles(mimeTypes.join(','), false);
    return file ? toPickedFile(file) : null;
  },
};
