import { useTranslation } from 'react-i18next';

import { useServices } from '../../../runtime/use-services';

/** Returns a function that shows the system's biometric or passcode prompt. */
export function useOwnerAuthentication(): () => Promise<boolean> {
  const { t } = useTranslation(['settings', 'common']);
  const { biometrics } = useServices();
  return () =>
    biometrics.authenticateOwner({
      promptMessage: t('lock.prompt'),
      cancelLabel: t('common:cancel'),
    });
}
