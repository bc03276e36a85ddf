/** Drops a BOM, and throws on bytes that are not UTF-8. */
export function parseJsonFile(bytes: Uint8Array): unknown {
  return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
}
