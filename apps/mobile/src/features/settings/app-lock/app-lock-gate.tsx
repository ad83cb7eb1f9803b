import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { Column, Coverable, CoverContext, LogoTile, useToasts } from '../../../design-system';
import { useServices } from '../../../runtime/use-services';
import { LockScreen } from './lock-screen';
import { useOwnerAuthentication } from './use-owner-authentication';

/** Covers the app and its open sheets. They stay mounted, so typed text survives the lock. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const { store } = useServices().appLock;
  const { status } = useStore(store);
  const authenticateOwner = useOwnerAuthentication();

  const { showError } = useToasts();
  const { mutate: unlockApp } = useMutation({
    async mutationFn() {
      if (await authenticateOwner()) store.setState({ status: 'unlocked' });
    },
    onError: showError,
  });

  useEffect(() => {
    if (status !== 'locked') return;
    Keyboard.dismiss();
    unlockApp();
  }, [status, unlockApp]);

  const covers = {
    unlocked: null,
    covered: (
      <Column isFlexible fill="background" align="center" justify="center">
        <LogoTile size={64} />
      </Column>
    ),
    locked: <LockScreen onUnlock={() => unlockApp()} />,
  };
  return (
    <CoverContext value={covers[status]}>
      <Coverable>{children}</Coverable>
    </CoverContext>
  );
}
