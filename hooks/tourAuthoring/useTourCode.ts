import { useServices } from '@/context/ServicesContext';
import { fetchTourByCode } from '@/services/api/tourAuthoring';

export const TOUR_CODE_LENGTH = 6;

/** Returns a function that resolves a code to its tour's ID. A downloaded tour needs no request. */
export function useTourCodeLookup(): (code: string) => Promise<string> {
  const { apiClient, downloads } = useServices();
  return async (typedCode) => {
    const code = typedCode.replace(/[\s-]/g, '').toUpperCase();
    const download = downloads.store
      .getState()
      .downloads.find(({ manifest }) => manifest.tour.code === code);
    return download?.tourId ?? (await fetchTourByCode(apiClient, code)).id;
  };
}
