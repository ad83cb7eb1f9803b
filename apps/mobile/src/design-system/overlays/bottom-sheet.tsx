import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { OpenSheet, type SheetProps } from './sheet-window';

interface BottomSheetProps extends SheetProps {
  isOpen: boolean;
}

/**
 * A sheet tied to its parent's state. Its content mounts when it opens. A sheet that opens over
 * another must be declared inside it, because iOS presents one Modal from a screen.
 */
export function BottomSheet({ isOpen, ...sheetProps }: BottomSheetProps): ReactElement | null {
  // A Modal would stay above the screen that a link or a notification opens.
  const isScreenFocused = useIsFocused();
  return isOpen && isScreenFocused ? <OpenSheet {...sheetProps} /> : null;
}
