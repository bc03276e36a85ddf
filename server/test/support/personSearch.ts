import type { PlaceSearchPage } from '../../src/search/schemas.js';

export interface NamedPerson {
  id: string;
  title: string;
  birthName: string | null;
}

type FetchPage = (query: { q: string; cursor?: string }) => Promise<PlaceSearchPage>;

/** The last word of the title before a birth name, such as Jakob in "Anna Jakob geb. Schwarz". */
function getSurname(title: string): string {
  const [name = title] = title.split(/,? \(?geb\b/);
  return name.match(/[\p{L}-]{2,}/gu)?.at(-1) ?? name;
}

async function fetchAllPlaceIds(fetchPage: FetchPage, q: string, cursor?: string) {
  const { items, nextCursor } = await fetchPage(cursor ? { q, cursor } : { q });
  const laterIds: unknown[] = nextCursor ? await fetchAllPlaceIds(fetchPage, q, nextCursor) : [];
  return [...items.map(({ placeId }) => placeId), ...laterIds];
}

/** Searches for each surname and birth name, and lists the people whom no page of it holds. */
export async function findUnreachablePeople(
  people: NamedPerson[],
  fetchPage: FetchPage,
): Promise<{ title: string; name: string }[]> {
  const placeIdsByName = new Map<string, unknown[]>();
  const failures = [];
  for (const { id, title, birthName } of people) {
    for (const name of birthName ? [getSurname(title), birthName] : [getSurname(title)]) {
      const placeIds = placeIdsByName.get(name) ?? (await fetchAllPlaceIds(fetchPage, name));
      placeIdsByName.set(name, placeIds);
      if (!placeIds.includes(id)) failures.push({ title, name });
    }
  }
  return failures;
}
