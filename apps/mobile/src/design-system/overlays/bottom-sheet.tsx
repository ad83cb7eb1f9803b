import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SheetPanel, type SheetPanelProps } from './sheet-panel';

export interface BottomSheetProps extends SheetPanelProps {
  isOpen: boolean;
  /** Names a sheet that has no `title`. */
  accessibilityLabel?: string;
}

/** A sheet tied to its parent's state: a picker or a confirmation. Its content mounts when it opens. */
export function BottomSheet({
  isOpen,
  accessibilityLabel,
  ...panelProps
}: BottomSheetProps): ReactElement | null {
  // No dismissal animation: iOS ignores a picker or a sheet presented while one is running.
  if (!isOpen) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={accessibilityLabel ?? panelProps.title}
      onRequestClose={panelProps.onClose}
    >
      {/* A Modal is a separate native window, with its own gestures and insets. */}
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <SheetPanel {...panelProps} />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
