import type { Position } from '@relais/contracts';
import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '../../../runtime/use-services';
import { useFeatureFlag } from '../../config/use-app-config';

interface NearMe {
  /** False when the feature flag is off or the permission is denied. */
  isAvailable: boolean;
  isLocating: boolean;
  hasFailed: boolean;
  requestPosition: () => void;
}

/** Two decimals are about 1 km: enough for a radius, and no address can be read from a URL. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(2));
}

export function useNearMe(onPosition: (position: Position) => void): NearMe {
  const { location } = useServices();
  const isEnabled = useFeatureFlag('near_me_search');
  // Always stale, so that it is read again when the user returns from the system settings.
  const permissionQuery = useQuery({
    queryKey: ['locationPermission'],
    queryFn: () => location.getPermission(),
    staleTime: 0,
    gcTime: Infinity,
    networkMode: 'always',
  });
  const positionRequest = useMutation({
    mutationFn: () => location.requestPosition(),
    onSuccess(position) {
      if (position)
        onPosition({
          latitude: roundCoordinate(position.latitude),
          longitude: roundCoordinate(position.longitude),
        });
    },
    onSettled: () => permissionQuery.refetch(),
  });
  const isRefused = positionRequest.data === null && permissionQuery.data !== 'granted';
  return {
    isAvailable: isEnabled && permissionQuery.data !== 'denied' && !isRefused,
    isLocating: positionRequest.isPending,
    hasFailed: positionRequest.isError || isRefused,
    requestPosition: positionRequest.mutate,
  };
}
