import type { AssignPayImportItemRequest, PayImportItem } from '@relais/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useApiQuery } from '../../../api';
import { BottomSheet, ListRow, QueryFallback, useToasts } from '../../../design-system';
import { useAssignmentFormats } from '../../assignments/use-assignment-formats';
import { PersonSheet } from '../../people/staff/person-sheet';
import { AssignField } from './assign-field';

function AssignmentOptions({
  userId,
  onSelect,
}: {
  userId: string;
  onSelect: (request: AssignPayImportItemRequest) => void;
}): ReactElement {
  const { formatShortPeriod } = useAssignmentFormats();
  const assignmentsQuery = useApiQuery('listStaffAssignments', { query: { userId } });
  if (!assignmentsQuery.data) return <QueryFallback query={assignmentsQuery} />;
  return (
    <>
      {assignmentsQuery.data.items
        .filter(({ status }) => status !== 'cancelled')
        .map((assignment) => (
          <ListRow
            key={assignment.id}
            title={`${assignment.jobTitle} · ${assignment.clientName}`}
            subtitle={formatShortPeriod(assignment)}
            onPress={() => onSelect({ userId, assignmentId: assignment.id })}
          />
        ))}
    </>
  );
}

interface AssignButtonsProps {
  importId: string;
  item: PayImportItem;
  canChangeWorker?: boolean;
}

export function AssignButtons({
  importId,
  item,
  canChangeWorker,
}: AssignButtonsProps): ReactElement {
  const { t } = useTranslation('payImportsStaff');
  const { showError } = useToasts();
  const assignment = useApiMutation('assignPayImportItem');
  const [openSheet, setOpenSheet] = useState<'worker' | 'assignment' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function assignItem(body: AssignPayImportItemRequest): void {
    closeSheet();
    assignment.mutateAsync({ params: { id: importId, itemId: item.id }, body }).catch(showError);
  }

  return (
    <>
      {item.errorCode === 'assignment_required' && (
        <AssignField
          isLoading={assignment.isPending}
          label={t('chooseAssignment')}
          onPress={() => setOpenSheet('assignment')}
        />
      )}
      {(!item.user || canChangeWorker) && (
        <AssignField
          isLoading={assignment.isPending}
          label={t(item.user ? 'changeWorker' : 'chooseWorker')}
          onPress={() => setOpenSheet('worker')}
        />
      )}
      <PersonSheet
        isOpen={openSheet === 'worker'}
        personRole="temp"
        onSelect={({ id }) => assignItem({ userId: id })}
        onClose={closeSheet}
      />
      <BottomSheet
        isOpen={openSheet === 'assignment'}
        title={t('chooseAssignment')}
        onClose={closeSheet}
      >
        {item.user && <AssignmentOptions userId={item.user.id} onSelect={assignItem} />}
      </BottomSheet>
    </>
  );
}
