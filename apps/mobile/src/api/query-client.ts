import { apiRoutes, isRetryableError, type RouteDefinition, type Topic } from '@relais/contracts';
import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 60_000;
const RETRY_DELAY_MS = 500;
const ROUTES_BY_NAME = new Map<unknown, RouteDefinition>(Object.entries(apiRoutes));

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount === 0 && isRetryableError(error),
        retryDelay: RETRY_DELAY_MS,
      },
      // An offline mutation fails at once; only the upload queue sends a write later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Refetches the queries of every route that declares one of `topics`. */
export async function invalidateTopics(
  queryClient: QueryClient,
  topics: readonly Topic[],
): Promise<void> {
  const predicate = ({ queryKey }: { queryKey: readonly unknown[] }): boolean =>
    ROUTES_BY_NAME.get(queryKey[0])?.topics.some((topic) => topics.includes(topic)) ?? false;
  // A first fetch that is in flight may predate the change, and invalidation alone would reuse it.
  await queryClient.cancelQueries({
    predicate: (query) => predicate(query) && query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ predicate });
}
