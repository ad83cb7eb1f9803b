import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { BottomSheet } from '../overlays/bottom-sheet';
import type { SheetProps } from '../overlays/sheet-window';
import { DiscardChangesSheet } from './unsaved-changes-guard';
import type { SchemaForm } from './use-schema-form';

/** A form in a sheet that is open while it is mounted. It asks before its input is lost. */
export function FormSheet<Values extends FieldValues>({
  form,
  onClose,
  children,
  ...sheetProps
}: SheetProps & { form: SchemaForm<Values> }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <BottomSheet
      {...sheetProps}
      isOpen
      onClose={form.hasUnsavedChanges ? () => setIsConfirming(true) : onClose}
    >
      {children}
      <DiscardChangesSheet
        isOpen={isConfirming}
        onConfirm={onClose}
        onClose={() => setIsConfirming(false)}
      />
    </BottomSheet>
  );
}
