import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../runtime/use-services';

/** Returns a function that shows the system's biometric or passcode prompt. */
export function useOwnerAuthentication(): () => Promise<boolean> {
  const { t } = useTranslation(['settings', 'common']);
  const { biometrics } = useServices();
  const promptMessage = t('lock.prompt');
  const cancelLabel = t('common:cancel');
  return useCallback(
    () => biometrics.authenticateOwner({ promptMessage, cancelLabel }),
    [biometrics, promptMessage, cancelLabel],
  );
}
