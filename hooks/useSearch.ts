import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { fetchSearchHits } from '@/services/api/search';

import { useIsOffline } from './useIsOffline';
import { useLanguage } from './useLanguage';

const DEBOUNCE_MS = 200;

/** Searches once typing pauses. The previous hits stay until the next ones arrive. */
export function useSearch(text: string) {
  const { apiClient } = useServices();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const [searchedText, setSearchedText] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setSearchedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const query = useQuery({
    queryKey: ['search', language, searchedText],
    queryFn: ({ signal }) => fetchSearchHits(apiClient, searchedText ?? '', signal),
    enabled: searchedText !== null && !isOffline,
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
  return { query, isSettled: searchedText === text && !query.isPlaceholderData };
}
