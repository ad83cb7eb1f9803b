import { useCallback, useEffect, useRef } from 'react';

import { useCurrentUser, useServices } from '../runtime/use-services';
import { openPath } from './worker-tabs';

const TEMP_WORKER_PATH_PATTERN = /^\/(advances|assignments|hours|pay|pay-documents)([/?]|$)/;

/**
 * The router drops a path that the stored role cannot open. After a conversion, that role is
 * `candidate` until `/v1/me` answers, so a temp worker's path waits for the new role.
 */
export function useOpenPathWhenAllowed(): (path: string) => void {
  const { authSession } = useServices();
  const { role } = useCurrentUser();
  const pendingPathRef = useRef<string>(undefined);

  useEffect(() => {
    if (role !== 'temp' || !pendingPathRef.current) return;
    openPath(pendingPathRef.current);
    pendingPathRef.current = undefined;
  }, [role]);

  return useCallback(
    (path) => {
      const isCandidate = authSession.store.getState().user?.role === 'candidate';
      if (isCandidate && TEMP_WORKER_PATH_PATTERN.test(path)) pendingPathRef.current = path;
      else openPath(path);
    },
    [authSession],
  );
}
