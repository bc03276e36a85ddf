import type { UploadAdapter } from '../types';

declare global {
  interface FormData {
    /**
     * React Native's XMLHttpRequest reads the file natively: Android streams it, and iOS buffers
     * the whole body. The DOM types omit the overload.
     */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

export const uploadAdapter: UploadAdapter = {
  async appendFile(formData, fieldName, { uri, name, mimeType }) {
    formData.append(fieldName, { uri, name, type: mimeType });
  },
};
