import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from '../services/app-services';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google server on iOS for `isInternetReachable`, which is unused.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    addListener(onChange) {
      // `isConnected` is null while unknown, which counts as online so that requests are tried.
      const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
        onChange(isConnected !== false),
      );
      // iOS reports no network change that happens while the app is in the background.
      const appStateSubscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
