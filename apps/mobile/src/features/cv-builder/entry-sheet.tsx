import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmationSheet,
  FormSheet,
  FormSubmitButton,
  type SchemaForm,
} from '../../design-system';

export interface EntryEditorProps<Entry> {
  /** Undefined for a new entry, like `onRemove`. */
  entry?: Entry;
  onSave: (entry: Entry) => void;
  onRemove?: () => void;
  onClose: () => void;
}

interface EntrySheetProps<Values extends FieldValues> extends Pick<
  EntryEditorProps<unknown>,
  'onRemove' | 'onClose'
> {
  title: string;
  form: SchemaForm<Values>;
  children: ReactNode;
}

/** The form of one CV entry. It asks before its input is lost. */
export function EntrySheet<Values extends FieldValues>({
  title,
  form,
  onRemove,
  onClose,
  children,
}: EntrySheetProps<Values>): ReactElement {
  const { t } = useTranslation(['cvBuilder', 'common']);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  return (
    <FormSheet
      form={form}
      title={title}
      onClose={onClose}
      footer={<FormSubmitButton form={form} label={t(onRemove ? 'common:confirm' : 'add')} />}
    >
      {children}
      {onRemove && (
        <Button
          variant="dangerText"
          label={t('remove')}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      <ConfirmationSheet
        isOpen={isConfirmingRemoval}
        title={t('removeTitle')}
        confirmLabel={t('remove')}
        onConfirm={() => onRemove?.()}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </FormSheet>
  );
}
