import { ErrorNotice } from '@/components/error-notice';
import { QueryPlaceholder } from '@/components/query-placeholder';
import { QueryRefreshControl } from '@/components/query-refresh-control';
import { ScrollBody } from '@/components/scroll-body';

/** Scrolling content for one query, with all of its states. `children` is a function of the query's data. */
export function QueryBody({ query, skeleton, header, children }) {
  return (
    <ScrollBody refreshControl={<QueryRefreshControl refetch={query.refetch} />}>
      {header}
      {query.data === undefined ? (
        <QueryPlaceholder query={query} skeleton={skeleton} />
      ) : (
        <>
          <ErrorNotice error={query.error} onRetry={query.refetch} />
          {children(query.data)}
        </>
      )}
    </ScrollBody>
  );
}
