import type { TourScope } from '@/types/tourAuthoring';

export const LIST_PATHS = { own: '/my-tours', curated: '/admin/tours' } as const;

export const getEditorPath = (scope: TourScope, tourId: string) =>
  `${LIST_PATHS[scope]}/${tourId}` as const;
