import type { ReactElement } from 'react';
import {
  useController,
  type FieldValues,
  type Path,
  type PathValue,
  type RefCallBack,
} from 'react-hook-form';

import { useErrorTexts } from '../../i18n/use-error-texts';
import { DateTimeField, type DateTimeFieldProps } from '../fields/date-time-field';
import { SelectField, type SelectFieldProps } from '../fields/select-field';
import { TextField, type TextFieldProps } from '../fields/text-field';
import type { SchemaForm } from './use-schema-form';

export interface FormFieldProps<Values extends FieldValues> {
  form: SchemaForm<Values>;
  name: Path<Values>;
}

interface FormField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur: () => void;
  inputRef: RefCallBack;
  errorMessage: string | undefined;
}

/** Binds a custom control to a form field. */
export function useFormField<Values extends FieldValues, Name extends Path<Values>>(
  form: SchemaForm<Values>,
  name: Name,
): FormField<PathValue<Values, Name>> {
  const { translateFieldError } = useErrorTexts();
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, onBlur, ref: inputRef } = field;
  return {
    value,
    onChange,
    onBlur,
    inputRef,
    errorMessage: translateFieldError(fieldState.error?.message),
  };
}

interface FormTextFieldProps<Values extends FieldValues>
  extends FormFieldProps<Values>, Omit<TextFieldProps, 'value'> {
  /** The field that the return key focuses. */
  nextName?: Path<Values>;
  /** The return key submits the form. */
  isLast?: boolean;
}

export function FormTextField<Values extends FieldValues>({
  form,
  name,
  nextName,
  isLast,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  const { onChange, inputRef, ...field } = useFormField(form, name);
  return (
    <TextField
      {...field}
      ref={inputRef}
      onChangeText={onChange as (value: string) => void}
      {...(nextName && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      })}
      {...(isLast && { enterKeyHint: 'done', onSubmitEditing: form.submitForm })}
      {...props}
    />
  );
}

export function FormSelectField<Values extends FieldValues>({
  form,
  name,
  ...props
}: FormFieldProps<Values> & Omit<SelectFieldProps<string>, 'value' | 'onChange'>): ReactElement {
  const { value, onChange, errorMessage } = useFormField(form, name);
  return (
    <SelectField<string>
      value={value}
      onChange={onChange as (value: string) => void}
      errorMessage={errorMessage}
      {...props}
    />
  );
}

export function FormDateTimeField<Values extends FieldValues>({
  form,
  name,
  ...props
}: FormFieldProps<Values> & Omit<DateTimeFieldProps, 'value' | 'onChange'>): ReactElement {
  const { value, onChange, errorMessage } = useFormField(form, name);
  return (
    <DateTimeField
      value={value}
      onChange={onChange as (value: string) => void}
      errorMessage={errorMessage}
      {...props}
    />
  );
}
