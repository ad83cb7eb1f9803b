import { useRoute } from 'expo-router';
import { usePreventRemoveContext } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { DiscardChangesSheet } from '../../design-system';

interface DiscardConfirmation<Value> {
  requestChange: (value: Value) => void;
  discardSheet: ReactElement;
}

/** Asks before `onChange` replaces a pane whose UnsavedChangesGuard reports unsaved input. */
export function useDiscardConfirmation<Value extends string>(
  onChange: (value: Value) => void,
  currentValue: Value | undefined,
): DiscardConfirmation<Value> {
  const hasUnsavedChanges =
    usePreventRemoveContext().preventedRoutes[useRoute().key]?.preventRemove;
  const [pendingValue, setPendingValue] = useState<Value>();

  function requestChange(value: Value): void {
    if (!hasUnsavedChanges) onChange(value);
    else if (value !== currentValue) setPendingValue(value);
  }

  const discardSheet = (
    <DiscardChangesSheet
      isOpen={pendingValue !== undefined}
      onConfirm={() => pendingValue && onChange(pendingValue)}
      onClose={() => setPendingValue(undefined)}
    />
  );
  return { requestChange, discardSheet };
}
