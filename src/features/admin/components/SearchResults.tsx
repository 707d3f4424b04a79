import type { ComponentProps, ReactNode } from 'react';

import { QueryView, RowGroup, RowListSkeleton } from '../../../shared/ui';

interface SearchResultsProps {
  query: ComponentProps<typeof QueryView>['query'];
  hasRows: boolean;
  children: ReactNode;
}

/** The first page of matches in a picker sheet. A longer search text reaches the others. */
export function SearchResults({
  query,
  hasRows,
  children,
}: SearchResultsProps) {
  return (
    <QueryView query={query} skeleton={<RowListSkeleton />}>
      {() => hasRows && <RowGroup>{children}</RowGroup>}
    </QueryView>
  );
}
