import { brand } from '@relais/contracts';
import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useAuthSession, useServices } from '../runtime/use-services';

const OFFER_URL_PATTERN = new RegExp(`^${brand.urlScheme}://offers/([\\w-]+)$`);

/** The router drops a link to a protected screen. This opens a shared offer once Home is reached. */
export function usePendingOfferLink(): void {
  const { authSession, links } = useServices();
  const isSignedIn = useAuthSession(({ status }) => status === 'signed_in');
  const isHomeShown = usePathname() === '/' && isSignedIn;
  const pendingOfferIdRef = useRef<string>(undefined);

  useEffect(
    () =>
      links.addUrlListener((url) => {
        if (authSession.store.getState().status !== 'signed_in')
          pendingOfferIdRef.current = OFFER_URL_PATTERN.exec(url)?.[1];
      }),
    [authSession, links],
  );
  useEffect(() => {
    if (!isHomeShown || !pendingOfferIdRef.current) return;
    router.push(`/offers/${pendingOfferIdRef.current}`);
    pendingOfferIdRef.current = undefined;
  }, [isHomeShown]);
}
