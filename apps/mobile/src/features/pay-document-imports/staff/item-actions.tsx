import {
  formatFullName,
  type PayImport,
  type PayImportItem,
  type PayImportItemAction,
} from '@relais/contracts';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../../api';
import { Button, ConfirmationSheet, useToasts } from '../../../design-system';
import { useStaffLayout } from '../../../navigation/staff/use-staff-layout';
import { AssignButtons } from './assign-buttons';
import { usePayImportTexts } from './use-pay-import-texts';

function listActions(item: PayImportItem, isViewed: boolean): PayImportItemAction[] {
  const { status, errorCode, canAttachToPrevious } = item;
  if (status === 'discarded') return ['restore'];
  const actions: PayImportItemAction[] = [];
  if (canAttachToPrevious && (isViewed || errorCode === 'no_payroll_number'))
    actions.push('attach_to_previous');
  if (errorCode === 'duplicate_in_import') actions.push('replace_duplicates');
  if (status === 'duplicate' && (isViewed || errorCode === 'duplicate_of_published'))
    actions.push('accept_duplicate');
  return [...actions, 'discard'];
}

interface ItemActionsProps {
  payImport: PayImport;
  item: PayImportItem;
  /** The item's pages are on screen, which allows the actions that need a look at them. */
  isViewed?: boolean;
}

/** The buttons that settle an item, for a wrapping row. */
export function ItemActions({ payImport, item, isViewed = false }: ItemActionsProps): ReactElement {
  const { t } = useTranslation('payImportsStaff');
  const { formatSource } = usePayImportTexts();
  const { showError } = useToasts();
  const { hasSidebar } = useStaffLayout();
  const resolution = useApiMutation('resolvePayImportItem');
  const [isConfirmingAttachment, setIsConfirmingAttachment] = useState(false);
  // A page with two numbers may hold two people's pay.
  const needsViewing = item.errorCode === 'multiple_payroll_numbers' && !isViewed;
  const canAssign = !!item.fileId && item.status !== 'discarded' && !needsViewing;
  const previousItem = payImport.items[payImport.items.indexOf(item) - 1];

  const resolveItem = (action: PayImportItemAction): Promise<void> =>
    resolution.mutateAsync({ params: { id: payImport.id, itemId: item.id }, body: { action } });

  function startAction(action: PayImportItemAction): void {
    if (action === 'attach_to_previous') setIsConfirmingAttachment(true);
    else resolveItem(action).catch(showError);
  }

  return (
    <>
      {canAssign && (
        <AssignButtons importId={payImport.id} item={item} canChangeWorker={isViewed} />
      )}
      {listActions(item, isViewed).map((action) => (
        <Button
          key={action}
          isCompact
          isFlexible={isViewed || !hasSidebar}
          variant={action === 'discard' ? 'text' : 'tonal'}
          label={t(action === 'attach_to_previous' && !isViewed ? 'attach' : `actions.${action}`)}
          accessibilityLabel={`${t(`actions.${action}`)}, ${formatSource(item)}`}
          isLoading={resolution.isPending && resolution.variables.body.action === action}
          onPress={() => startAction(action)}
        />
      ))}
      {previousItem && isConfirmingAttachment && (
        <ConfirmationSheet
          isOpen
          isDestructive={false}
          icon={Paperclip}
          title={t('attachTitle')}
          message={t('attachMessage', {
            pages: formatSource(item),
            name: previousItem.user
              ? formatFullName(previousItem.user)
              : formatSource(previousItem),
          })}
          confirmLabel={t('actions.attach_to_previous')}
          onConfirm={() => resolveItem('attach_to_previous')}
          onClose={() => setIsConfirmingAttachment(false)}
        />
      )}
    </>
  );
}
