import { interviewSchema, type StaffApplication } from '@relais/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../../api';
import {
  FieldRow,
  FormDateTimeField,
  FormSheet,
  FormSubmitButton,
  FormTextField,
  useSchemaForm,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';

interface InterviewSheetProps {
  application: StaffApplication;
  onClose: () => void;
}

export function InterviewSheet({ application, onClose }: InterviewSheetProps): ReactElement {
  const { t } = useTranslation('applicationsStaff', { keyPrefix: 'interview' });
  const { today } = useFormats();
  const scheduleInterview = useApiMutation('scheduleInterview');
  const { id, interview, applicant, branchAddress } = application;
  const form = useSchemaForm({
    schema: interviewSchema,
    defaultValues: interview ?? { date: '', time: '', address: branchAddress },
    async onSubmit(body) {
      await scheduleInterview.mutateAsync({ params: { id }, body });
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(interview ? 'moveTitle' : 'title')}
      onClose={onClose}
      footer={
        <FormSubmitButton form={form} label={t('submit', { firstName: applicant.firstName })} />
      }
    >
      <FieldRow minWidths={[200, 120]}>
        <FormDateTimeField form={form} name="date" label={t('date')} minimumDate={today} />
        <FormDateTimeField form={form} name="time" mode="time" label={t('time')} />
      </FieldRow>
      <FormTextField form={form} name="address" label={t('address')} isLast />
    </FormSheet>
  );
}
