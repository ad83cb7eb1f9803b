import type { Shift } from '@relais/contracts';
import type { ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow, FormDateTimeField, FormTextField, type SchemaForm } from '../../design-system';

export type ShiftValues = Record<keyof Shift, string>;

export function buildShiftValues(shift?: Shift | null): ShiftValues {
  return {
    startTime: shift?.startTime ?? '',
    endTime: shift?.endTime ?? '',
    breakMinutes: String(shift?.breakMinutes ?? ''),
  };
}

interface ShiftFieldsProps<Values extends FieldValues> {
  form: SchemaForm<Values>;
  getFieldName: (property: keyof Shift) => Path<Values>;
}

export function ShiftFields<Values extends FieldValues>({
  form,
  getFieldName,
}: ShiftFieldsProps<Values>): ReactElement {
  const { t } = useTranslation('assignments', { keyPrefix: 'shiftFields' });
  return (
    <>
      <FieldRow minWidths={[120, 120]}>
        <FormDateTimeField
          form={form}
          name={getFieldName('startTime')}
          mode="time"
          label={t('startTime')}
        />
        <FormDateTimeField
          form={form}
          name={getFieldName('endTime')}
          mode="time"
          label={t('endTime')}
        />
      </FieldRow>
      <FormTextField
        form={form}
        name={getFieldName('breakMinutes')}
        kind="integer"
        label={t('breakMinutes')}
        placeholder="0"
      />
    </>
  );
}
