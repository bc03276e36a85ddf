import type { PickedFile, PickedImage } from '@/adapters/types';
import type { EditablePlace, Proposal } from '@/types/placeEditing';

import { createPlace, PAULSKIRCHE } from './fixtures';

export function createProposal(overrides: Partial<Proposal> = {}): Proposal {
  return {
    ...createPlace({ id: 'proposal-1', title: 'Steinernes Haus' }),
    status: 'pending',
    rejectReason: null,
    revision: 1,
    lastMutationId: null,
    submittedAt: '2020-03-01T12:00:00.000Z',
    submittedLanguage: 'en',
    hasUncheckedTexts: false,
    isTranslated: false,
    isTopicPublished: true,
    proposerName: null,
    proposerEmail: 'partner@example.org',
    nearbyPlaces: [],
    ...overrides,
  };
}

export function createEditablePlace(overrides: Partial<EditablePlace> = {}): EditablePlace {
  return {
    ...PAULSKIRCHE,
    title: { de: 'Paulskirche', en: null },
    summary: { de: null, en: null },
    body: { de: 'Hier tagte das Parlament.', en: null },
    person: null,
    creditEn: null,
    media: [],
    status: 'published',
    rejectReason: null,
    isGeocoded: false,
    tourCount: 0,
    revision: 1,
    lastMutationId: null,
    ...overrides,
  };
}

export function createPickedFile(name: string, overrides: Partial<PickedFile> = {}): PickedFile {
  return {
    uri: `file:///cache/${name}`,
    name,
    mimeType: 'image/jpeg',
    sizeBytes: 1000,
    ...overrides,
  };
}

export function createPickedImage(name: string, overrides: Partial<PickedFile> = {}): PickedImage {
  return { name, convert: async () => createPickedFile(name, overrides) };
}
