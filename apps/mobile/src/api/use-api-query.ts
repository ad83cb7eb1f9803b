import {
  callRoute,
  type ApiInput,
  type ApiOutput,
  type Page,
  type RouteName,
} from '@relais/contracts';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApiClient, useAuthSession } from '../runtime/use-services';

const TRANSIENT_GC_TIME_MS = 5 * 60_000;

interface ApiQueryOptions {
  isEnabled?: boolean;
  /** Keeps the result out of the offline cache, for inputs such as typed text. */
  isTransient?: boolean;
  /** Shows the previous input's result while the new one loads. */
  keepsPreviousData?: boolean;
  refetchIntervalMs?: number;
}

type QueryArguments<Name extends RouteName> =
  unknown extends ApiInput<Name>
    ? [input?: undefined, options?: ApiQueryOptions]
    : [input: ApiInput<Name>, options?: ApiQueryOptions];

interface SharedOptions {
  enabled: boolean;
  gcTime: number;
  meta: { isPersistent: boolean };
  placeholderData?: typeof keepPreviousData;
  refetchInterval?: number;
}

function useSharedOptions({
  isEnabled = true,
  isTransient,
  keepsPreviousData,
  refetchIntervalMs,
}: ApiQueryOptions = {}): SharedOptions {
  // Staff read other people's records, which never go to the disk of their device.
  const isStaff = useAuthSession(({ user }) => user?.role === 'staff');
  const isPersistent = !isStaff && !isTransient;
  return {
    enabled: isEnabled,
    gcTime: isPersistent ? Infinity : TRANSIENT_GC_TIME_MS,
    meta: { isPersistent },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    refetchInterval: refetchIntervalMs,
  };
}

/** Reads a route. The result is cached offline, and refetched when one of its topics changes. */
export function useApiQuery<Name extends RouteName>(
  routeName: Name,
  ...[input, options]: QueryArguments<Name>
): UseQueryResult<ApiOutput<Name>> {
  const apiClient = useApiClient();
  return useQuery({
    ...useSharedOptions(options),
    queryKey: [routeName, input],
    queryFn: () => callRoute(apiClient, routeName, input),
  });
}

/** Fills a route's offline cache, if it is empty, from another route's response. */
export function primeApiQuery<Name extends RouteName>(
  queryClient: QueryClient,
  queryKey: [Name, QueryArguments<Name>[0]],
  data: ApiOutput<Name>,
  updatedAt: number,
): void {
  const options = {
    queryKey,
    initialData: data,
    initialDataUpdatedAt: updatedAt,
    gcTime: Infinity,
    meta: { isPersistent: true },
  };
  queryClient.getQueryCache().build(queryClient, options);
}

type PageRouteName = {
  [Name in RouteName]: ApiOutput<Name> extends Page<unknown> ? Name : never;
}[RouteName];

/** The first page, with the items of every loaded page. */
function mergePages({ pages }: InfiniteData<Page<unknown>>): Page<unknown> {
  return { nextCursor: null, ...pages[0], items: pages.flatMap((page) => page.items) };
}

/** Reads a paginated route; `data.items` grows with each `fetchNextPage`. */
export function useApiListQuery<Name extends PageRouteName>(
  routeName: Name,
  ...[input, options]: QueryArguments<Name>
): UseInfiniteQueryResult<ApiOutput<Name>> {
  const apiClient = useApiClient();
  const { params, query } = (input ?? {}) as { params?: object; query?: object };
  return useInfiniteQuery({
    ...useSharedOptions(options),
    queryKey: [routeName, input, 'pages'],
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam }) =>
      callRoute(apiClient, routeName, {
        params,
        query: { ...query, cursor: pageParam },
      }) as Promise<Page<unknown>>,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages as (data: InfiniteData<Page<unknown>>) => ApiOutput<Name>,
  });
}
