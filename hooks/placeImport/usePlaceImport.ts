import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { fetchPlaceExport, importPlaces, type ImportRequest } from '@/services/api/placeImport';

import { useContentInvalidation } from '../admin/useContentInvalidation';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

// Phones have no type for GeoJSON or KML, and many for CSV. The server tells them by content.
const IMPORT_MIME_TYPES = ['*/*'];

export function useSpreadsheetPicker() {
  const { adapters } = useServices();
  return useMutation({ mutationFn: () => adapters.pickers.pickDocument(IMPORT_MIME_TYPES) });
}

export function usePlaceImport() {
  const { apiClient, adapters } = useServices();
  const invalidateContent = useContentInvalidation();
  return useMutation({
    mutationFn: (request: ImportRequest) => importPlaces(apiClient, adapters.upload, request),
    // An import may also have been committed when its response was lost.
    onSettled(_report, _error, { dryRun }) {
      if (!dryRun) invalidateContent();
    },
  });
}

export function usePlaceExport() {
  const { apiClient, adapters } = useServices();
  return useMutation({
    mutationFn: async () =>
      adapters.sharing.shareFile({
        name: 'stadtspur-places.xlsx',
        mimeType: XLSX_MIME_TYPE,
        bytes: await fetchPlaceExport(apiClient),
      }),
  });
}
