import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CoverContext } from './coverable';
import { SheetPanel, type SheetPanelProps } from './sheet-panel';

export interface SheetProps extends SheetPanelProps {
  /** Names a sheet that has no `title`. */
  accessibilityLabel?: string;
}

interface StackedSheet {
  id: string;
  props: SheetProps;
  /** The CoverContext value at the sheet's declaration: null for a sheet of the lock screen. */
  cover: ReactElement | null;
}

type SetStackedSheets = Dispatch<SetStateAction<StackedSheet[]>>;

const SheetWindowContext = createContext<SetStackedSheets | null>(null);

function upsertSheet(sheets: StackedSheet[], newSheet: StackedSheet): StackedSheet[] {
  return sheets.some(({ id }) => id === newSheet.id)
    ? sheets.map((sheet) => (sheet.id === newSheet.id ? newSheet : sheet))
    : [...sheets, newSheet];
}

/** Hands a sheet to the enclosing SheetWindow, which draws it. */
function NestedSheet({
  id,
  props,
  cover,
  setSheets,
}: StackedSheet & { setSheets: SetStackedSheets }): null {
  // The focused field belongs to the sheet that this one covers.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(
    () => setSheets((sheets) => upsertSheet(sheets, { id, props, cover })),
    [cover, id, props, setSheets],
  );
  useLayoutEffect(
    () => () => setSheets((sheets) => sheets.filter((sheet) => sheet.id !== id)),
    [id, setSheets],
  );
  return null;
}

function SheetWindow(baseSheet: StackedSheet): ReactElement {
  const [nestedSheets, setNestedSheets] = useState<StackedSheet[]>([]);
  const topSheet = nestedSheets.at(-1) ?? baseSheet;
  // No dismissal animation: iOS ignores a picker or a sheet presented while one is running.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={topSheet.props.accessibilityLabel ?? topSheet.props.title}
      onRequestClose={topSheet.props.onClose}
    >
      {/* A Modal is a separate native window, with its own gestures and insets. */}
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <SheetWindowContext value={setNestedSheets}>
            {[baseSheet, ...nestedSheets].map(({ id, props, cover }) => (
              <View
                key={id}
                collapsable={false}
                aria-hidden={id !== topSheet.id}
                style={StyleSheet.absoluteFill}
              >
                <CoverContext value={cover}>
                  <SheetPanel {...props} />
                </CoverContext>
              </View>
            ))}
          </SheetWindowContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

/**
 * An open sheet. One declared inside another shares its Modal: when two nested Modals unmount
 * together, iOS dismisses only the inner one, and the empty outer one blocks every touch.
 */
export function OpenSheet(props: SheetProps): ReactElement {
  const sheet = { id: useId(), props, cover: use(CoverContext) };
  const setSheets = use(SheetWindowContext);
  return setSheets ? <NestedSheet {...sheet} setSheets={setSheets} /> : <SheetWindow {...sheet} />;
}
