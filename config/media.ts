export const BYTES_PER_MB = 1024 * 1024;

/** What the document picker offers. The server judges an upload by its content. */
export const DOCUMENT_MIME_TYPES = {
  video: ['video/mp4', 'video/quicktime'],
  audio: ['audio/mpeg', 'audio/mp4', 'audio/x-m4a', 'audio/m4a', 'audio/3gpp'],
};
