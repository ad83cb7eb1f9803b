import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../overlays/confirmation-sheet';

export function DiscardChangesSheet(props: {
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('common', { keyPrefix: 'unsavedChanges' });
  return (
    <ConfirmationSheet
      {...props}
      icon={PencilOff}
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      cancelLabel={t('cancel')}
    />
  );
}

/** Asks before the back button, the back gesture or a link removes a screen with unsaved input. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setPendingAction(data.action));

  return (
    <DiscardChangesSheet
      isOpen={pendingAction !== null}
      onConfirm={() => pendingAction && navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(null)}
    />
  );
}
