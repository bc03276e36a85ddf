import type { PlaceListItem } from '@/types/api';

/** The people at one address, or one other place. */
export type AddressGroup = [PlaceListItem, ...PlaceListItem[]];

export function groupByAddress(places: PlaceListItem[]): AddressGroup[] {
  const groups: AddressGroup[] = [];
  const groupsById = new Map<string, AddressGroup>();
  for (const place of places) {
    const existingGroup = place.addressGroupId && groupsById.get(place.addressGroupId);
    if (existingGroup) {
      existingGroup.push(place);
      continue;
    }
    const group: AddressGroup = [place];
    groups.push(group);
    if (place.addressGroupId) groupsById.set(place.addressGroupId, group);
  }
  return groups;
}

export function isOneAddress(places: PlaceListItem[]): boolean {
  const groupId = places[0]?.addressGroupId;
  return Boolean(groupId) && places.every(({ addressGroupId }) => addressGroupId === groupId);
}
