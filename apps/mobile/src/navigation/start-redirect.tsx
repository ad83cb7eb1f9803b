import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAuthSession } from '../runtime/use-services';

/** Leads to the first screen of the current role. */
export function StartRedirect(): null {
  const startPath = useAuthSession(({ status, user }) => {
    if (status !== 'signed_in') return '/welcome';
    if (user?.deletionRequestedAt) return '/deletion-pending';
    return user?.role === 'staff' ? '/staff' : '/';
  });
  useEffect(() => router.dismissTo(startPath), [startPath]);
  return null;
}
