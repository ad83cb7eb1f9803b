import { useEffect } from 'react';

import { useApiMutation, useApiQuery } from '../../api';
import { useFormats } from '../../i18n/use-formats';
import { useIsOnline } from '../../offline/use-is-online';
import { useCurrentUser, useServices } from '../../runtime/use-services';

/** Applies server-side changes of the user, such as a new role, and reports the app's language. */
export function useUserSynchronization(): void {
  const { authSession } = useServices();
  const { locale } = useFormats();
  const isOnline = useIsOnline();
  const { locale: storedLocale, deletionRequestedAt } = useCurrentUser();
  const { data: fetchedUser } = useApiQuery('getMe', undefined, { isTransient: true });
  const { mutate: updateLocale } = useApiMutation('updateLocale');

  useEffect(() => {
    if (fetchedUser) void authSession.updateUser(fetchedUser);
  }, [authSession, fetchedUser]);

  useEffect(() => {
    if (isOnline && !deletionRequestedAt && storedLocale !== locale)
      updateLocale({ body: { locale } });
  }, [isOnline, deletionRequestedAt, locale, storedLocale, updateLocale]);
}
