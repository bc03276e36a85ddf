const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');

/** An XLSX workbook is a ZIP archive. Every other file is read as CSV. */
export function isZipArchive(file: Buffer): boolean {
  return file.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}
