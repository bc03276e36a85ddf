import type { UseQueryResult } from '@tanstack/react-query';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useCity } from '@/hooks/content/useCity';
import type { City } from '@/types/api';

interface EditorDataViewProps<Data> {
  title: string;
  fallbackHref: Href;
  query: UseQueryResult<Data>;
  children(data: Data, limits: City['limits']): ReactNode;
}

/** Loads a form's data and the input limits. A cached revision would cause a needless conflict. */
export function EditorDataView<Data>({
  query,
  children,
  ...headerProps
}: EditorDataViewProps<Data>) {
  const cityQuery = useCity();
  const { data, error, refetch, isFetchedAfterMount } = query;
  const renderFrame = (state: ReactNode) => <StackScreen {...headerProps}>{state}</StackScreen>;
  return (
    <QueryView query={cityQuery} shape="fields" renderFrame={renderFrame}>
      {({ limits }) => (
        <QueryView
          query={{ data: isFetchedAfterMount ? data : undefined, error, refetch }}
          shape="fields"
          renderFrame={renderFrame}
        >
          {(loadedData) => children(loadedData, limits)}
        </QueryView>
      )}
    </QueryView>
  );
}
