import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SwitchRow, useToasts } from '../../../design-system';
import { useCurrentUser, useServices } from '../../../runtime/use-services';
import { useOwnerAuthentication } from './use-owner-authentication';

export function AppLockRow(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'lock' });
  const { biometrics, preferences } = useServices();
  const { showError } = useToasts();
  const userId = useCurrentUser().id;
  const isOn = useStore(preferences, ({ appLockUserId }) => appLockUserId === userId);
  const authenticateOwner = useOwnerAuthentication();
  const [isUnavailable, setIsUnavailable] = useState(false);

  // Turning it off asks for nothing: the phone's passcode may have been removed since.
  async function updateLock(shouldBeOn: boolean): Promise<void> {
    if (!shouldBeOn) {
      preferences.setState({ appLockUserId: null });
      return;
    }
    const isAvailable = await biometrics.isAvailable();
    setIsUnavailable(!isAvailable);
    if (isAvailable && (await authenticateOwner())) preferences.setState({ appLockUserId: userId });
  }

  return (
    <SwitchRow
      icon={ScanFace}
      title={t('setting')}
      subtitle={t(isUnavailable ? 'unavailable' : 'settingHint')}
      isOn={isOn}
      onChange={(shouldBeOn) => void updateLock(shouldBeOn).catch(showError)}
    />
  );
}
