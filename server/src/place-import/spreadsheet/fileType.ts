import { fileTypeFromBuffer } from 'file-type';

// A ZIP signature suffices to tell an archive. With more, file-type would decompress entries.
const SIGNATURE_BYTES = 4;

/** XLSX and KMZ files are ZIP archives. */
export async function isZipArchive(file: Buffer): Promise<boolean> {
  const fileType = await fileTypeFromBuffer(file.subarray(0, SIGNATURE_BYTES));
  return fileType?.ext === 'zip';
}
