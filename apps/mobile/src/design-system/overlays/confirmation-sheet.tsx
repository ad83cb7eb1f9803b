import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/button';
import { ErrorBanner } from '../display/banner';
import { IconTile } from '../display/icon-tile';
import type { IconComponent } from '../primitives/icon';
import { Text } from '../primitives/text';
import { BottomSheet } from './bottom-sheet';

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  message?: string;
  icon?: IconComponent;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet waits for a returned promise, then closes, or shows its error. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmationSheet({
  isOpen,
  title,
  message,
  icon = Trash,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onConfirm,
  onClose,
  children,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmation = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => onClose(),
  });

  function closeSheet(): void {
    confirmation.reset();
    onClose();
  }

  const footer = (
    <>
      <ErrorBanner error={confirmation.error} />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isLoading={confirmation.isPending}
        onPress={confirmation.mutate}
      />
      <Button variant="outline" label={cancelLabel ?? t('cancel')} onPress={closeSheet} />
    </>
  );
  return (
    <BottomSheet isOpen={isOpen} accessibilityLabel={title} onClose={closeSheet} footer={footer}>
      <IconTile icon={icon} tone={isDestructive ? 'danger' : 'brand'} />
      <Text role="heading" variant="titleMedium">
        {title}
      </Text>
      {!!message && <Text color="textSecondary">{message}</Text>}
      {children}
    </BottomSheet>
  );
}
