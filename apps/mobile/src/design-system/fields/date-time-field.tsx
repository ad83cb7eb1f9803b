import { clamp } from 'date-fns/clamp';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';

import { useFormats } from '../../i18n/use-formats';
import { useServices } from '../../runtime/use-services';
import type { FieldMessages } from './field-frame';
import { PickerField } from './picker-field';

/** A day without a daylight-saving change, on which every time of day exists. */
const TIME_REFERENCE_DATE = '2000-01-03';
const DEFAULT_TIME = '08:00';

export interface DateTimeFieldProps extends FieldMessages {
  label: string;
  mode?: 'date' | 'time';
  /** `2027-01-08` or `08:30`; the empty string when unset. */
  value: string;
  onChange: (value: string) => void;
  minimumDate?: string;
  maximumDate?: string;
  placeholder?: string;
  isClearable?: boolean;
}

export function DateTimeField({
  mode = 'date',
  value,
  onChange,
  minimumDate,
  maximumDate,
  isClearable,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { today, formatDate } = useFormats();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  const pickerValue = parseISO(
    isDate ? value || today : `${TIME_REFERENCE_DATE}T${value || DEFAULT_TIME}`,
  );
  const start = minimumDate ? parseISO(minimumDate) : undefined;
  const end = maximumDate ? parseISO(maximumDate) : undefined;

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={isDate ? Calendar : Clock}
        valueText={isDate && value ? formatDate(value, 'dateLong') : value}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange('') : undefined}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={clamp(pickerValue, { start: start ?? '1900-01-01', end: end ?? '2999-12-31' })}
          minimumDate={start}
          maximumDate={end}
          onDismiss={() => setIsOpen(false)}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(format(date, isDate ? 'yyyy-MM-dd' : 'HH:mm'));
          }}
        />
      )}
    </>
  );
}
