import { foldText } from '../foldText.js';
import type { Coordinate } from '../http/schemas.js';
import { parseAddress } from '../streets/houseNumbers.js';
import type { PlaceListItem } from './schemas.js';

const SAME_ADDRESS_RADIUS_M = 30;
export const METERS_PER_DEGREE = 111_195;

// A remark such as "(früher 34)", or a floor such as "/II".
const ANNOTATION_PATTERN = /\(.*?\)|\/\s*[IV]+\b/g;

type LocatedPlace = Pick<PlaceListItem, 'id' | 'kind' | 'address' | 'lat' | 'lon'>;

/** Ignores case, punctuation, the spelling of umlauts and of "Straße", and doubled letters. */
function createStreetKey(streetName: string): string {
  return foldText(streetName)
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/([aou])e/g, '$1')
    .replace(/(\p{L})\1/gu, '$1')
    .replace(/str?ase/g, 'str');
}

/** Empty for an address without letters or digits. */
function createAddressKey(address: string): string {
  const text = address.replace(ANNOTATION_PATTERN, ' ');
  const { streetName = text, houseNumber = '' } = parseAddress(text) ?? {};
  return createStreetKey(streetName) + houseNumber;
}

/** At this range a flat projection equals the haversine distance. */
function isWithinRadius(first: Coordinate, second: Coordinate): boolean {
  const eastDeg = (first.lon - second.lon) * Math.cos((first.lat * Math.PI) / 180);
  return Math.hypot(first.lat - second.lat, eastDeg) * METERS_PER_DEGREE <= SAME_ADDRESS_RADIUS_M;
}

function splitByDistance<Place extends Coordinate>(places: Place[]): Place[][] {
  let groups: Place[][] = [];
  for (const place of places) {
    const nearGroups = groups.filter((group) =>
      group.some((other) => isWithinRadius(place, other)),
    );
    groups = groups.filter((group) => !nearGroups.includes(group));
    groups.push([...nearGroups.flat(), place]);
  }
  return groups;
}

/**
 * Groups the people who have the same address and lie within SAME_ADDRESS_RADIUS_M of another
 * member. Returns each member's group, sorted by ID. Sites and single people have no entry.
 */
export function groupPeopleByAddress<Place extends LocatedPlace>(
  places: Place[],
): Map<string, Place[]> {
  const peopleByKey = new Map<string, Place[]>();
  for (const person of places.filter(({ kind }) => kind === 'person')) {
    const key = createAddressKey(person.address ?? '');
    peopleByKey.set(key, [...(peopleByKey.get(key) ?? []), person]);
  }
  peopleByKey.delete('');
  const groups = [...peopleByKey.values()]
    .flatMap(splitByDistance)
    .filter((group) => group.length > 1)
    .map((group) => group.toSorted((first, second) => (first.id < second.id ? -1 : 1)));
  return new Map(groups.flatMap((group) => group.map(({ id }) => [id, group] as const)));
}
