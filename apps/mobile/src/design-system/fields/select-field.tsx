import { useState, type ReactElement } from 'react';

import type { Option } from '../controls/segmented-control';
import { OptionSheet } from '../overlays/option-sheet';
import type { FieldMessages } from './field-frame';
import { PickerField } from './picker-field';

export interface SelectFieldProps<Value> extends FieldMessages {
  label: string;
  options: readonly Option<Value>[];
  value: Value | '';
  onChange: (value: Value) => void;
  placeholder?: string;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
