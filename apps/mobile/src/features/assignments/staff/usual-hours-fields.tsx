import {
  capitalizeText,
  getIsoWeekday,
  getWeekPeriod,
  getWeekStart,
  listPeriodDates,
} from '@relais/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FieldErrorMessage,
  FilterChip,
  ListCard,
  Row,
  SwitchRow,
  useFormField,
  type SchemaForm,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { ShiftFields } from '../shift-fields';
import type { AssignmentFormValues } from './assignment-form-values';

function WeekdaysField({ form }: { form: SchemaForm<AssignmentFormValues> }): ReactElement {
  const { today, formatDate } = useFormats();
  const { value, onChange, errorMessage } = useFormField(form, 'usualHours.isoWeekdays');

  function toggleWeekday(isoWeekday: number): void {
    onChange(
      value.includes(isoWeekday)
        ? value.filter((otherWeekday) => otherWeekday !== isoWeekday)
        : [...value, isoWeekday].sort(),
    );
  }

  return (
    <>
      <Row gap={8} isWrapping>
        {listPeriodDates(getWeekPeriod(getWeekStart(today))).map((date) => (
          <FilterChip
            key={date}
            role="checkbox"
            label={capitalizeText(formatDate(date, 'weekday'))}
            accessibilityLabel={formatDate(date, 'weekdayLong')}
            isSelected={value.includes(getIsoWeekday(date))}
            onPress={() => toggleWeekday(getIsoWeekday(date))}
          />
        ))}
      </Row>
      <FieldErrorMessage message={errorMessage} />
    </>
  );
}

export function UsualHoursFields({
  form,
}: {
  form: SchemaForm<AssignmentFormValues>;
}): ReactElement {
  const { t } = useTranslation('assignmentsStaff');
  const { value: hasUsualHours, onChange } = useFormField(form, 'hasUsualHours');
  return (
    <>
      <ListCard>
        <SwitchRow
          title={t('fields.usualHours')}
          subtitle={t('usualHoursHint')}
          isOn={hasUsualHours}
          onChange={onChange}
        />
      </ListCard>
      {hasUsualHours && (
        <>
          <WeekdaysField form={form} />
          <ShiftFields form={form} getFieldName={(property) => `usualHours.${property}` as const} />
        </>
      )}
    </>
  );
}
