import { formatFullName, type StaffAssignment } from '@relais/contracts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useApiQuery } from '../../../api';
import { FormScreen, IconText, QueryGate, useSchemaForm } from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { navigateBack } from '../../../navigation/navigate-back';
import { AssignmentDetailFields } from './assignment-detail-fields';
import { assignmentFormSchema, buildAssignmentFormValues } from './assignment-form-values';

function EditAssignmentForm({ assignment }: { assignment: StaffAssignment }): ReactElement {
  const { t } = useTranslation('assignmentsStaff');
  const { locale } = useFormats();
  const updateAssignment = useApiMutation('updateAssignment');
  const form = useSchemaForm({
    schema: assignmentFormSchema,
    defaultValues: buildAssignmentFormValues(locale, assignment.user.id, assignment),
    async onSubmit(body) {
      await updateAssignment.mutateAsync({ params: { id: assignment.id }, body });
      navigateBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={t('edit')}
      subtitle={formatFullName(assignment.user)}
      submitLabel={t('saveAndNotify')}
    >
      <IconText text={t('rateChangeHint')} />
      <AssignmentDetailFields form={form} />
    </FormScreen>
  );
}

export function EditAssignmentScreen(): ReactElement {
  const { t } = useTranslation('assignmentsStaff');
  const { id } = useLocalSearchParams<{ id: string }>();
  const assignmentQuery = useApiQuery('getStaffAssignment', { params: { id } });
  return (
    <QueryGate query={assignmentQuery} title={t('edit')}>
      {(assignment) => <EditAssignmentForm assignment={assignment} />}
    </QueryGate>
  );
}
