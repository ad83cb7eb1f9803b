import type { Timesheet } from '@relais/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../api';
import { Button, ConfirmationSheet } from '../../design-system';
import { useQueuedItems, useUploadQueue } from '../../offline/use-upload-queue';
import { ShiftSheet, type ShiftDraft } from './shift-sheet';
import { useEnqueueTimeEntry } from './use-enqueue-time-entry';

function DeleteEntryButton({ id, onDeleted }: { id: string; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation('timeEntries');
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteTimeEntry = useApiMutation('deleteTimeEntry');
  const uploadQueue = useUploadQueue();
  const queuedItems = useQueuedItems('submitTimeEntry');

  async function deleteEntry(entryId: string): Promise<void> {
    const queuedItem = queuedItems.find((item) => item.id === entryId);
    if (!queuedItem) return deleteTimeEntry.mutateAsync({ params: { id: entryId } });
    // Removing an unsent edit alone would restore the entry that it replaces.
    const { replacedTimeEntryId } = queuedItem.body;
    if (replacedTimeEntryId) await deleteEntry(replacedTimeEntryId);
    return uploadQueue.removeItem(entryId);
  }

  return (
    <>
      <Button variant="dangerText" label={t('delete')} onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('deleteTitle')}
        message={t('deleteMessage')}
        confirmLabel={t('delete')}
        onConfirm={() => deleteEntry(id).then(onDeleted)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

interface TimeEntrySheetProps {
  draft: ShiftDraft;
  timesheet: Timesheet;
  onClose: () => void;
}

/** The worker's form. A submitted entry is replaced; a rejected one only prefills a new entry. */
export function TimeEntrySheet({ draft, timesheet, onClose }: TimeEntrySheetProps): ReactElement {
  const { t } = useTranslation('timeEntries');
  const enqueueTimeEntry = useEnqueueTimeEntry();
  const replacedTimeEntryId =
    draft.timeEntry?.status === 'submitted' ? draft.timeEntry.id : undefined;
  return (
    <ShiftSheet
      {...draft}
      title={t(replacedTimeEntryId ? 'editTitle' : 'add')}
      timesheet={timesheet}
      submitLabel={t('send')}
      secondaryAction={
        replacedTimeEntryId && <DeleteEntryButton id={replacedTimeEntryId} onDeleted={onClose} />
      }
      onSubmit={(fields) => enqueueTimeEntry.mutateAsync({ ...fields, replacedTimeEntryId })}
      onClose={onClose}
    />
  );
}
