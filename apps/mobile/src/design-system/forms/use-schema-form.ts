import { yupResolver } from '@hookform/resolvers/yup';
import { ApiError, formatFieldErrorMessage } from '@relais/contracts';
import { useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

import { useServices } from '../../runtime/use-services';

interface SchemaFormOptions<Schema extends AnyObjectSchema, Values> {
  schema: Schema;
  /** The fields as the user types them; `schema` converts them to the submitted values. */
  defaultValues: Values;
  /** An error that it throws appears beside its field, or else in `submitError`. */
  onSubmit: (output: InferType<Schema>) => Promise<unknown>;
}

export interface SchemaForm<Values extends FieldValues> extends UseFormReturn<
  Values,
  unknown,
  FieldValues
> {
  submitForm: () => void;
  submitError: unknown;
  isSubmitting: boolean;
  /** False during and after a successful submission, so that `onSubmit` can navigate away. */
  hasUnsavedChanges: boolean;
}

/** A form validated by a contracts schema, on blur and on submission. It keeps its input on failure. */
export function useSchemaForm<Schema extends AnyObjectSchema, Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: SchemaFormOptions<Schema, Values>): SchemaForm<Values> {
  const { formSubmissions, playHaptic } = useServices();
  const [submitError, setSubmitError] = useState<unknown>(null);
  const form = useForm<Values, unknown, FieldValues>({
    resolver: yupResolver(schema) as Resolver<Values, unknown, FieldValues>,
    defaultValues: defaultValues as DefaultValues<Values>,
    mode: 'onTouched',
    // Focus would skip an invalid picker; FieldScrollContent scrolls to any kind of field.
    shouldFocusError: false,
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;

  function showError(error: unknown): void {
    playHaptic('error');
    const fieldErrors =
      error instanceof ApiError
        ? error.fieldErrors.filter(({ path }) => get(form.getValues(), path) !== undefined)
        : [];
    fieldErrors.forEach((fieldError) =>
      form.setError(fieldError.path as Path<Values>, {
        message: formatFieldErrorMessage(fieldError),
      }),
    );
    if (fieldErrors.length === 0) setSubmitError(error);
  }

  function submitForm(): void {
    if (isSubmitting) return;
    setSubmitError(null);
    form
      .handleSubmit(
        (output) => onSubmit(output),
        () => playHaptic('error'),
      )()
      .catch(showError)
      .finally(() =>
        formSubmissions.setState(({ submissionCount }) => ({
          submissionCount: submissionCount + 1,
        })),
      );
  }

  return {
    ...form,
    submitForm,
    submitError,
    isSubmitting,
    hasUnsavedChanges: isDirty && !isSubmitting && !isSubmitSuccessful,
  };
}
