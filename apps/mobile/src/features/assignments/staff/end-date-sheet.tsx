import { addCalendarDays, assignmentEndSchema, type StaffAssignment } from '@relais/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../../api';
import {
  FormDateTimeField,
  FormSheet,
  FormSubmitButton,
  Text,
  useSchemaForm,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { DocumentProblemSheet, isDocumentWarning } from './document-problem-sheet';

interface EndDateSheetProps {
  assignment: StaffAssignment;
  action: 'extend' | 'endEarly';
  onClose: () => void;
}

export function EndDateSheet({ assignment, action, onClose }: EndDateSheetProps): ReactElement {
  const { t } = useTranslation('assignmentsStaff');
  const { formatDate } = useFormats();
  const { id, user, startDate, endDate } = assignment;
  const changeEndDate = useApiMutation(
    action === 'extend' ? 'extendAssignment' : 'endAssignmentEarly',
  );
  const dateLimits =
    action === 'extend'
      ? { minimumDate: addCalendarDays(endDate, 1) }
      : { minimumDate: startDate, maximumDate: addCalendarDays(endDate, -1) };
  const form = useSchemaForm({
    schema: assignmentEndSchema,
    defaultValues: { endDate: '' },
    async onSubmit(fields) {
      const hasConfirmedDocumentWarning = isDocumentWarning(changeEndDate.error);
      await changeEndDate.mutateAsync({
        params: { id },
        body: { ...fields, hasConfirmedDocumentWarning },
      });
      onClose();
    },
  });

  const hasDocumentWarning = isDocumentWarning(changeEndDate.error);
  return (
    <FormSheet
      form={form}
      title={t(action)}
      onClose={onClose}
      footer={!hasDocumentWarning && <FormSubmitButton form={form} label={t('saveAndNotify')} />}
    >
      <Text color="textSecondary">
        {t('currentEnd', { date: formatDate(endDate, 'weekdayDateLong') })}
      </Text>
      <FormDateTimeField {...dateLimits} form={form} name="endDate" label={t('newEndDate')} />
      {hasDocumentWarning && (
        <DocumentProblemSheet
          error={changeEndDate.error}
          userId={user.id}
          onConfirmWarning={form.submitForm}
          onClose={changeEndDate.reset}
        />
      )}
    </FormSheet>
  );
}
