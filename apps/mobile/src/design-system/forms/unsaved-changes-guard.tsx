import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../overlays/confirmation-sheet';

/** Asks before the back button, the back gesture or a link removes a screen with unsaved input. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactElement {
  const { t } = useTranslation('common', { keyPrefix: 'unsavedChanges' });
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setPendingAction(data.action));

  return (
    <ConfirmationSheet
      isOpen={pendingAction !== null}
      icon={PencilOff}
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      cancelLabel={t('cancel')}
      onConfirm={() => pendingAction && navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(null)}
    />
  );
}
