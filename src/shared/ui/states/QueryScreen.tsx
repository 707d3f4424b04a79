import type { ReactNode } from 'react';

import { Screen } from '../layout/Screen';
import { isNotFoundError } from './ErrorState';
import { QueryFallback, type QueryState } from './QueryView';
import { DetailSkeleton } from './Skeleton';

interface QueryScreenProps<Data> {
  /** The title of the loading and error states. */
  title: string;
  query: QueryState<Data>;
  /** Renders its own `Screen` or `FormScreen`. */
  children: (data: Data) => ReactNode;
}

/** Like `QueryView`, for a screen whose header, footer or form depends on the data. */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: QueryScreenProps<Data>) {
  if (query.data === undefined || isNotFoundError(query.error)) {
    return (
      <Screen title={title}>
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }
  return children(query.data);
}
