import {
  ApiError,
  apiRoutes,
  callRoute,
  type ApiInput,
  type ApiOutput,
  type RouteName,
} from '@relais/contracts';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useApiClient } from '../runtime/use-services';
import { invalidateTopics } from './query-client';

type MutationInput<Name extends RouteName> = unknown extends ApiInput<Name> ? void : ApiInput<Name>;

/** Writes through a route, then refetches the reads of its topics. It needs a connection. */
export function useApiMutation<Name extends RouteName>(
  routeName: Name,
): UseMutationResult<ApiOutput<Name>, Error, MutationInput<Name>> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: [routeName],
    mutationFn: (input) => callRoute(apiClient, routeName, input),
    onSettled(_output, error) {
      // A 409 means that the screen showed an outdated state.
      const hasChanged = !error || (error instanceof ApiError && error.status === 409);
      if (hasChanged) void invalidateTopics(queryClient, apiRoutes[routeName].topics);
    },
  });
}
