import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  ConfirmationSheet,
  DiscardChangesSheet,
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
  const [confirmation, setConfirmation] = useState<'discard' | 'remove'>();
  const closeConfirmation = (): void => setConfirmation(undefined);
  return (
    <BottomSheet
      isOpen
      title={title}
      onClose={form.hasUnsavedChanges ? () => setConfirmation('discard') : onClose}
      footer={<FormSubmitButton form={form} label={t(onRemove ? 'common:confirm' : 'add')} />}
    >
      {children}
      {onRemove && (
        <Button
          variant="dangerText"
          label={t('remove')}
          onPress={() => setConfirmation('remove')}
        />
      )}
      <ConfirmationSheet
        isOpen={confirmation === 'remove'}
        title={t('removeTitle')}
        confirmLabel={t('remove')}
        onConfirm={() => onRemove?.()}
        onClose={closeConfirmation}
      />
      <DiscardChangesSheet
        isOpen={confirmation === 'discard'}
        onConfirm={onClose}
        onClose={closeConfirmation}
      />
    </BottomSheet>
  );
}
