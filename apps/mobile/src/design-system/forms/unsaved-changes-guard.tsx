import { router, useIsFocused, useNavigationContainerRef, usePathname } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useEffect, useState, type ReactElement } from 'react';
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
  // A screen's own `dispatch` sets itself as the action's source, which a parent stack rejects.
  const navigation = useNavigationContainerRef();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setPendingAction(data.action));

  // A link to a tab also removes covered forms, whose sheet shows only once they are uncovered.
  const isFocused = useIsFocused();
  const pathname = usePathname();
  useEffect(() => {
    if (pendingAction && !isFocused && router.canDismiss()) router.dismiss();
  }, [pendingAction, isFocused, pathname]);

  function discardChanges(): void {
    setPendingAction(null);
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  return (
    <DiscardChangesSheet
      isOpen={pendingAction !== null}
      onConfirm={discardChanges}
      onClose={() => setPendingAction(null)}
    />
  );
}
