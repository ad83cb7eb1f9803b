import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, ConfirmationSheet } from '../../design-system';
import { useUploadQueue } from '../../offline/use-upload-queue';
import { useServices } from '../../runtime/use-services';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const { authSession } = useServices();
  const unsentCount = useStore(useUploadQueue().store, ({ items }) => items.length);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="outline"
        icon={LogOut}
        label={t('action')}
        onPress={() => (unsentCount > 0 ? setIsConfirming(true) : void authSession.signOut())}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        icon={LogOut}
        title={t('title', { count: unsentCount })}
        message={t('message')}
        confirmLabel={t('confirm')}
        onConfirm={() => authSession.signOut()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
