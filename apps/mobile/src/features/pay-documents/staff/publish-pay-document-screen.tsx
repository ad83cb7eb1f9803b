import {
  addPeriodMonths,
  decimalSchema,
  getPeriod,
  MAX_PAID_HOURS,
  PAY_DOCUMENT_KINDS,
  publishPayDocumentSchema,
  typedAmountSchema,
} from '@relais/contracts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useApiQuery, useRequestId } from '../../../api';
import {
  FieldRow,
  FormScreen,
  FormSelectField,
  FormTextField,
  SegmentedControl,
  useFormField,
  useSchemaForm,
  useToasts,
  type Option,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { navigateBack } from '../../../navigation/navigate-back';
import { PersonField } from '../../people/staff/person-field';
import { usePeriodOptions } from '../use-period-options';
import { PdfUploadField } from './pdf-upload-field';

const formSchema = publishPayDocumentSchema
  .omit(['id', 'paidMinutes'])
  .shape({ netPayCents: typedAmountSchema, paidHours: decimalSchema.min(0).max(MAX_PAID_HOURS) });

function useAssignmentOptions(userId: string): Option<string>[] {
  const { t } = useTranslation('payDocuments');
  const { formatDate } = useFormats();
  const assignments =
    useApiQuery('listStaffAssignments', { query: { userId } }, { isEnabled: userId !== '' }).data
      ?.items ?? [];
  return assignments
    .filter(({ status }) => status !== 'cancelled')
    .map(({ id, jobTitle, clientName, endDate }) => ({
      value: id,
      label: jobTitle,
      description: t('endedAssignment', { clientName, date: formatDate(endDate, 'date') }),
    }));
}

export function PublishPayDocumentScreen(): ReactElement {
  const { t } = useTranslation('payDocuments');
  const { showSuccess } = useToasts();
  const lastMonth = addPeriodMonths(getPeriod(useFormats().today), -1);
  const {
    userId = '',
    assignmentId = '',
    period = lastMonth,
  } = useLocalSearchParams<{ userId?: string; assignmentId?: string; period?: string }>();
  const { requestId } = useRequestId();
  const publishPayDocument = useApiMutation('publishPayDocument');
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: {
      kind: assignmentId ? 'certificate' : 'payslip',
      userId,
      period,
      assignmentId,
      fileId: '',
      netPayCents: '',
      paidHours: '',
    },
    async onSubmit({ netPayCents, paidHours, ...fields }) {
      const payslipFields = fields.kind === 'payslip' && {
        assignmentId: undefined,
        netPayCents,
        paidMinutes: paidHours && Math.round(paidHours * 60),
      };
      await publishPayDocument.mutateAsync({
        body: { ...fields, ...payslipFields, id: requestId },
      });
      showSuccess(t('staff.publishedToast'));
      navigateBack();
    },
  });
  const kindField = useFormField(form, 'kind');
  const personField = useFormField(form, 'userId');
  const assignmentOptions = useAssignmentOptions(personField.value);

  return (
    <FormScreen form={form} title={t('staff.publishTitle')} submitLabel={t('staff.publish')}>
      <SegmentedControl
        options={PAY_DOCUMENT_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <FieldRow minWidths={[220, 220]}>
        <PersonField {...personField} />
        <FormSelectField
          form={form}
          name="period"
          label={t('period')}
          options={usePeriodOptions()}
        />
      </FieldRow>
      {kindField.value === 'certificate' ? (
        <FormSelectField
          form={form}
          name="assignmentId"
          label={t('staff.assignment')}
          options={assignmentOptions}
        />
      ) : (
        <FieldRow minWidths={[220, 220]}>
          <FormTextField
            form={form}
            name="netPayCents"
            kind="decimal"
            label={t('staff.netPay')}
            nextName="paidHours"
          />
          <FormTextField
            form={form}
            name="paidHours"
            kind="decimal"
            label={t('staff.paidHours')}
            enterKeyHint="done"
          />
        </FieldRow>
      )}
      <PdfUploadField {...useFormField(form, 'fileId')} />
    </FormScreen>
  );
}
