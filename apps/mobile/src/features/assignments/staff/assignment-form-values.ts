import {
  assignmentDetailsSchema,
  createAssignmentSchema,
  DEFAULT_WORK_WEEKDAYS,
  formatNumber,
  formatPhoneNumber,
  typedAssignmentRateSchema,
  usualHoursSchema,
  type Assignment,
  type AssignmentDetails,
  type Locale,
} from '@relais/contracts';
import { boolean } from 'yup';

import { buildShiftValues, type ShiftValues } from '../shift-fields';

type TextFieldName =
  Exclude<keyof AssignmentDetails, 'usualHours'> | 'userId' | 'startDate' | 'endDate';

export interface AssignmentFormValues extends Record<TextFieldName, string> {
  hasUsualHours: boolean;
  usualHours: ShiftValues & { isoWeekdays: number[] };
}

export const assignmentFormSchema = assignmentDetailsSchema
  .concat(createAssignmentSchema.pick(['userId', 'startDate', 'endDate']))
  .shape({
    hourlyRateCents: typedAssignmentRateSchema,
    hasUsualHours: boolean(),
    usualHours: usualHoursSchema
      .default(undefined)
      .optional()
      .when('hasUsualHours', { is: false, then: (schema) => schema.strip() }),
  });

export function buildAssignmentFormValues(
  locale: Locale,
  userId: string,
  assignment: Partial<Assignment>,
): AssignmentFormValues {
  const { hourlyRateCents, usualHours } = assignment;
  return {
    userId,
    jobTitle: assignment.jobTitle ?? '',
    clientName: assignment.clientName ?? '',
    startDate: assignment.startDate ?? '',
    endDate: assignment.endDate ?? '',
    hourlyRateCents: hourlyRateCents ? formatNumber(locale, hourlyRateCents / 100, 2) : '',
    sector: assignment.sector ?? '',
    hasUsualHours: !!usualHours,
    usualHours: {
      ...buildShiftValues(usualHours),
      isoWeekdays: usualHours?.isoWeekdays ?? DEFAULT_WORK_WEEKDAYS,
    },
    address: assignment.address ?? '',
    city: assignment.city ?? '',
    contactName: assignment.contactName ?? '',
    contactPhone: formatPhoneNumber(assignment.contactPhone ?? ''),
    instructions: assignment.instructions ?? '',
  };
}
