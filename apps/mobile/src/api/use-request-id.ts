import { useState } from 'react';

import { useServices } from '../runtime/use-services';

/**
 * The id of the record that a form creates. It stays the same across submissions, so a retry after
 * a lost response creates nothing. Call `renewRequestId` before creating another record.
 */
export function useRequestId(): { requestId: string; renewRequestId: () => void } {
  const { createUuid } = useServices();
  const [requestId, setRequestId] = useState(() => createUuid());
  return { requestId, renewRequestId: () => setRequestId(createUuid()) };
}
