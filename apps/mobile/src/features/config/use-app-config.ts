import { BUNDLED_FEATURE_FLAGS, type AppConfig, type FeatureFlag } from '@relais/contracts';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useApiQuery } from '../../api';
import { useServices } from '../../runtime/use-services';
import { isVersionSupported } from './is-version-supported';

/** Copies each answer of `/v1/config` into the device's preferences. */
export function useAppConfigSynchronization(): void {
  const { preferences } = useServices();
  const { data: appConfig } = useApiQuery('getConfig', undefined, { isTransient: true });
  useEffect(() => {
    if (appConfig) preferences.setState({ appConfig });
  }, [appConfig, preferences]);
}

/** The server's last known settings; null before its first answer. */
export function useAppConfig(): AppConfig | null {
  return useStore(useServices().preferences, ({ appConfig }) => appConfig);
}

export function useIsAppVersionSupported(): boolean {
  const { appVersion } = useServices();
  return isVersionSupported(appVersion, useAppConfig()?.minimumAppVersion ?? appVersion);
}

export function useFeatureFlag(featureFlag: FeatureFlag): boolean {
  return useAppConfig()?.featureFlags[featureFlag] ?? BUNDLED_FEATURE_FLAGS[featureFlag];
}
