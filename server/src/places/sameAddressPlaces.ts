import { queryRows, type Queryable } from '../database/queries.js';
import type { Language } from '../http/language.js';
import { groupPeopleByAddress, METERS_PER_DEGREE } from './addressGroups.js';
import type { PlaceContent, PlaceListItem } from './schemas.js';
import { LIST_ITEM_COLUMNS } from './selectLists.js';

// A group can extend beyond one radius, since each member needs only one other member nearby.
const SEARCH_RADIUS_DEG = 200 / METERS_PER_DEGREE;

type Neighbor = Omit<PlaceListItem, 'thumbnailUrl'>;

function listPeopleNear(database: Queryable, people: Neighbor[], language: Language) {
  return queryRows<Neighbor>(
    database,
    {
      name: 'list_people_near',
      text: `SELECT DISTINCT ${LIST_ITEM_COLUMNS}
             FROM unnest($2::float8[], $3::float8[]) AS origin (lat, lon)
             JOIN published_places AS place
               ON place.lat BETWEEN origin.lat - $4 AND origin.lat + $4
               AND abs(place.lon - origin.lon) * cosd(origin.lat) <= $4
             WHERE place.kind = 'person' AND place.address IS NOT NULL`,
    },
    [language, people.map(({ lat }) => lat), people.map(({ lon }) => lon), SEARCH_RADIUS_DEG],
  );
}

/** Adds the other published people at each place's address, by title. */
export async function addSameAddressPlaces<Content extends PlaceContent>(
  database: Queryable,
  places: Content[],
  language: Language,
): Promise<Content[]> {
  const people = places.filter(({ kind, address }) => kind === 'person' && address !== null);
  const neighbors = people.length > 0 ? await listPeopleNear(database, people, language) : [];
  const groupByPlaceId = groupPeopleByAddress(neighbors);
  return places.map((place) => {
    const group = groupByPlaceId.get(place.id) ?? [];
    const sameAddressPlaces = group
      .filter(({ id }) => id !== place.id)
      .map(({ id, title, birthYear, deathYear }) => ({ id, title, birthYear, deathYear }))
      .sort((first, second) => first.title.localeCompare(second.title, language));
    return { ...place, addressGroupId: group[0]?.id, sameAddressPlaces };
  });
}
