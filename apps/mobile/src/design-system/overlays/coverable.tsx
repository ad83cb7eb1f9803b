import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** An opaque screen, such as the lock screen, that every Coverable draws over its content. */
export const CoverContext = createContext<ReactElement | null>(null);

/** Wraps the content of one native window: a sheet is drawn above every view of the root window. */
export function Coverable({ children }: { children: ReactNode }): ReactElement {
  const cover = use(CoverContext);
  return (
    <View style={styles.container}>
      <View
        collapsable={false}
        aria-hidden={!!cover}
        style={[styles.container, cover && styles.hidden]}
      >
        {children}
      </View>
      {cover && (
        <View style={StyleSheet.absoluteFill}>
          <CoverContext value={null}>{cover}</CoverContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
