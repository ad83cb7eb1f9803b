import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Button, type ButtonProps } from '../controls/button';
import { ErrorBanner } from '../display/banner';
import { Screen, type ScreenProps } from '../screens/screen';
import { ScreenScrollView } from '../screens/screen-scroll-view';
import { UnsavedChangesGuard } from './unsaved-changes-guard';
import type { SchemaForm } from './use-schema-form';

/** A form's error and its submit button, for a screen's or a sheet's footer. */
export function FormSubmitButton<Values extends FieldValues>({
  form,
  ...buttonProps
}: { form: SchemaForm<Values> } & Omit<ButtonProps, 'onPress'>): ReactElement {
  return (
    <>
      <ErrorBanner error={form.submitError} />
      <Button isLoading={form.isSubmitting} onPress={form.submitForm} {...buttonProps} />
    </>
  );
}

interface FormScreenProps<Values extends FieldValues> extends Omit<ScreenProps, 'footer'> {
  form: SchemaForm<Values>;
  submitLabel: string;
  secondaryAction?: ReactNode;
}

/** A scrolling form with its action above the keyboard. It asks before its input is lost. */
export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel,
  secondaryAction,
  children,
  ...screenProps
}: FormScreenProps<Values>): ReactElement {
  const footer = (
    <>
      <FormSubmitButton form={form} label={submitLabel} />
      {secondaryAction}
    </>
  );
  return (
    <Screen {...screenProps} footer={footer}>
      <ScreenScrollView gap={16}>{children}</ScreenScrollView>
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
