import {
  capitalizeText,
  decisionReasonSchema,
  estimateWorkedMinutes,
  isOvernightShift,
  pickShift,
  shiftSchema,
  type CreateTimeEntryRequest,
  type TimeEntry,
  type Timesheet,
} from '@relais/contracts';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import {
  Card,
  DetailRow,
  FormSelectField,
  FormSheet,
  FormSubmitButton,
  FormTextField,
  IconText,
  Text,
  useSchemaForm,
} from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { buildShiftValues, ShiftFields, type ShiftValues } from '../assignments/shift-fields';
import { LimitWarnings } from './limit-warnings';
import type { LocalTimeEntry } from './use-timesheet';
import {
  formatDayKey,
  getAssignmentDayKey,
  listEnterableDays,
  parseDayKey,
  type AssignmentDay,
} from './week-rows';

const shiftFormSchema = shiftSchema.shape({ dayKey: string().required() });
const emptyReasonSchema = object({ reason: string().defined() });

/** What the form starts from: an entry, a chosen day, or else the week's last enterable day. */
export interface ShiftDraft {
  timeEntry?: LocalTimeEntry;
  day?: AssignmentDay;
}

interface ShiftSummaryProps {
  values: Partial<ShiftValues>;
  workDate: string;
  otherEntries: TimeEntry[];
}

function ShiftSummary({ values, workDate, otherEntries }: ShiftSummaryProps): ReactElement | null {
  const { t } = useTranslation('timeEntries');
  const { formatDuration } = useFormats();
  if (!shiftSchema.isValidSync(values)) return null;
  const shift = shiftSchema.cast(values);
  const workedMinutes = estimateWorkedMinutes(shift);
  return (
    <>
      <Card fill="background" gap={8}>
        <DetailRow label={t('worked')} value={formatDuration(workedMinutes)} />
        {isOvernightShift(shift) && <IconText text={t('endsNextDay')} />}
      </Card>
      <LimitWarnings
        timeEntries={[...otherEntries, { workDate, workedMinutes, status: 'submitted' }]}
      />
    </>
  );
}

interface ShiftSheetProps extends ShiftDraft {
  title: string;
  timesheet: Timesheet;
  requiresReason?: boolean;
  submitLabel: string;
  secondaryAction?: ReactNode;
  onSubmit: (fields: Omit<CreateTimeEntryRequest, 'id'>, reason: string) => Promise<unknown>;
  onClose: () => void;
}

export function ShiftSheet({
  title,
  timesheet,
  timeEntry,
  day,
  requiresReason,
  submitLabel,
  secondaryAction,
  onSubmit,
  onClose,
}: ShiftSheetProps): ReactElement {
  const { t } = useTranslation('timeEntries');
  const { today, formatDate } = useFormats();
  const days = listEnterableDays(timesheet, today);
  const defaultDay = day ?? days.at(-1);
  const defaultDayKey = defaultDay ? getAssignmentDayKey(defaultDay) : '';
  const form = useSchemaForm({
    schema: shiftFormSchema.concat(requiresReason ? decisionReasonSchema : emptyReasonSchema),
    defaultValues: {
      ...buildShiftValues(timeEntry ?? defaultDay?.assignment.usualHours),
      dayKey: timeEntry ? formatDayKey(timeEntry) : defaultDayKey,
      reason: '',
    },
    async onSubmit(output) {
      await onSubmit({ ...parseDayKey(output.dayKey), ...pickShift(output) }, output.reason);
      onClose();
    },
  });
  const values = useWatch({ control: form.control });
  const { workDate } = parseDayKey(values.dayKey ?? '');
  const formatDay = (date: string): string => capitalizeText(formatDate(date, 'weekdayDateLong'));
  const dayOptions = days.map((option) => ({
    value: getAssignmentDayKey(option),
    label: `${formatDay(option.workDate)} · ${option.assignment.clientName}`,
    description: option.assignment.jobTitle,
  }));

  return (
    <FormSheet
      form={form}
      title={title}
      onClose={onClose}
      footer={
        <>
          <FormSubmitButton form={form} label={submitLabel} />
          {secondaryAction}
        </>
      }
    >
      {timeEntry ? (
        <Text color="textSecondary">{formatDay(workDate)}</Text>
      ) : (
        <FormSelectField form={form} name="dayKey" label={t('day')} options={dayOptions} />
      )}
      <ShiftFields form={form} getFieldName={(property) => property} />
      <ShiftSummary
        values={values}
        workDate={workDate}
        otherEntries={timesheet.timeEntries.filter(({ id }) => id !== timeEntry?.id)}
      />
      {requiresReason && <FormTextField form={form} name="reason" label={t('reason')} />}
    </FormSheet>
  );
}
