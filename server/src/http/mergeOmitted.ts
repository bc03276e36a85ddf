type JsonObject = Record<string, unknown>;

/** The body of a PUT, in which an omitted field keeps its stored value and null clears it. */
export interface SaveRequest<Body> {
  /** As sent, with the schema's defaults in place of omitted fields. */
  body: Body;
  /** Validates the body again, with omitted fields taken from `stored`, which has its shape. */
  mergeBody: (stored: object | null | undefined) => Body;
}

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function getIdentity(value: unknown): string | undefined {
  const identity = isJsonObject(value) ? (value.id ?? value.key) : undefined;
  return typeof identity === 'string' ? identity.toLowerCase() : undefined;
}

function mergeItems(storedItems: unknown[], sentItems: unknown[]): unknown[] {
  return sentItems.map((item) => {
    const identity = getIdentity(item);
    const storedItem = identity && storedItems.find((other) => getIdentity(other) === identity);
    return mergeOmitted(storedItem, item);
  });
}

/**
 * Fills the fields that `sent` omits from `stored`, at any depth. A sent list determines its items
 * and their order; each item is merged with the stored item that has its `id` or `key`.
 */
export function mergeOmitted(stored: unknown, sent: unknown): unknown {
  if (Array.isArray(stored) && Array.isArray(sent)) return mergeItems(stored, sent);
  if (!isJsonObject(stored) || !isJsonObject(sent)) return sent;
  const sentEntries = Object.entries(sent).map(([name, value]) => [
    name,
    mergeOmitted(stored[name], value),
  ]);
  return { ...stored, ...Object.fromEntries(sentEntries) };
}
