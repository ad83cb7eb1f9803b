import type { StaffAssignment } from '@relais/contracts';
import { router } from 'expo-router';
import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../../api';
import { ConfirmationSheet, ListCard, ListRow } from '../../../design-system';
import { EndDateSheet } from './end-date-sheet';

export function StaffAssignmentActions({
  assignment,
}: {
  assignment: StaffAssignment;
}): ReactElement {
  const { t } = useTranslation('assignmentsStaff');
  const { id, status, user, startDate, endDate } = assignment;
  const cancelAssignment = useApiMutation('cancelAssignment');
  const [action, setAction] = useState<'extend' | 'endEarly' | 'cancel' | null>(null);
  const closeSheet = (): void => setAction(null);

  return (
    <>
      <ListCard>
        <ListRow icon={CalendarPlus} title={t('extend')} onPress={() => setAction('extend')} />
        {startDate < endDate && (
          <ListRow
            icon={CalendarMinus}
            title={t('endEarly')}
            onPress={() => setAction('endEarly')}
          />
        )}
        <ListRow
          icon={PencilLine}
          title={t('edit')}
          onPress={() => router.push(`/staff/assignments/edit?id=${id}`)}
        />
        {status === 'planned' && (
          <ListRow
            isDestructive
            icon={CalendarX}
            title={t('cancel')}
            onPress={() => setAction('cancel')}
          />
        )}
      </ListCard>
      {(action === 'extend' || action === 'endEarly') && (
        <EndDateSheet assignment={assignment} action={action} onClose={closeSheet} />
      )}
      <ConfirmationSheet
        isOpen={action === 'cancel'}
        icon={CalendarX}
        title={t('cancelTitle')}
        message={t('cancelMessage', { firstName: user.firstName })}
        confirmLabel={t('cancel')}
        cancelLabel={t('keep')}
        onConfirm={() => cancelAssignment.mutateAsync({ params: { id } })}
        onClose={closeSheet}
      />
    </>
  );
}
