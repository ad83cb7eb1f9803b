import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '../../../runtime/use-services';

/** Asks on mount, then checks again on return from the system settings. Undefined while asking. */
export function useCameraPermission(): boolean | undefined {
  const { camera } = useServices();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => void camera.requestPermission().then(setIsGranted), [camera]);
  useEffect(() => {
    if (isGranted !== false) return undefined;
    return focusManager.subscribe(() => void camera.hasPermission().then(setIsGranted));
  }, [camera, isGranted]);

  return isGranted;
}
