import { useCallback, useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { Column, Coverable, CoverContext, LogoTile } from '../../../design-system';
import { useServices } from '../../../runtime/use-services';
import { LockScreen } from './lock-screen';
import { useOwnerAuthentication } from './use-owner-authentication';

/** Covers the app and its open sheets. They stay mounted, so typed text survives the lock. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const { store } = useServices().appLock;
  const { status } = useStore(store);
  const authenticateOwner = useOwnerAuthentication();

  const unlockApp = useCallback(async () => {
    if (await authenticateOwner()) store.setState({ status: 'unlocked' });
  }, [authenticateOwner, store]);

  useEffect(() => {
    if (status !== 'locked') return;
    Keyboard.dismiss();
    void unlockApp();
  }, [status, unlockApp]);

  const covers = {
    unlocked: null,
    covered: (
      <Column isFlexible fill="background" align="center" justify="center">
        <LogoTile size={64} />
      </Column>
    ),
    locked: <LockScreen onUnlock={() => void unlockApp()} />,
  };
  return (
    <CoverContext value={covers[status]}>
      <Coverable>{children}</Coverable>
    </CoverContext>
  );
}
