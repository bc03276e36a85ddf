import type { ReactNode } from 'react';

import { isNotFoundError } from '@/services/api/ApiError';

import { LoadingPlaceholder, type PlaceholderShape } from './LoadingPlaceholder';
import { QueryError, type QueryErrorProps } from './QueryError';

export interface QueryViewProps<Data> extends Pick<QueryErrorProps, 'notFound'> {
  query: { data: Data | undefined; error: unknown; refetch: () => Promise<unknown> };
  shape?: PlaceholderShape;
  /** Wraps the loading and error states, for content that brings its own scaffold or padding. */
  renderFrame?: (state: ReactNode) => ReactNode;
  children: (data: Data) => ReactNode;
}

/**
 * Keeps showing cached data when a refresh fails, unless the server says that it is gone. Mount it
 * with the hook that returns `query`, since that hook ignores an `error` that nothing has read yet.
 */
export function QueryView<Data>({
  query,
  shape,
  notFound,
  renderFrame = (state) => state,
  children,
}: QueryViewProps<Data>) {
  const { data, error } = query;
  if (data !== undefined && !isNotFoundError(error)) return children(data);
  if (!error) return renderFrame(<LoadingPlaceholder shape={shape} />);
  return renderFrame(
    <QueryError error={error} notFound={notFound} onRetry={() => void query.refetch()} />,
  );
}
