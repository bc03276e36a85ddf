/** Expo inlines the variable at build time. */
export function readApiBaseUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (!url) throw new Error('EXPO_PUBLIC_API_URL is not set. See .env.example.');
  return url.replace(/\/+$/, '');
}

export const REQUEST_TIMEOUT_MS = 15_000;

/** Covers a clip on a slow connection, and an import of 50,000 rows on a busy server. */
export const FILE_TRANSFER_TIMEOUT_MS = 10 * 60_000;
