import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useIsOnline } from '../../offline/use-is-online';
import { FieldScrollContent } from '../fields/field-scroll-content';
import { SCREEN_MARGIN, type Spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';

/** Room above the keyboard for an action bar of two buttons and the focused field's error. */
const KEYBOARD_CLEARANCE = 180;

export const SCREEN_CONTENT_STYLE = {
  paddingHorizontal: SCREEN_MARGIN,
  paddingTop: 6,
  paddingBottom: 24,
};

export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refreshContent = (): void => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  // An offline refetch stays paused until the connection returns, so it shows no spinner.
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshContent}
      tintColor={colors.brandText}
      colors={[colors.brand]}
    />
  );
}

interface ScreenScrollViewProps {
  children: ReactNode;
  gap?: Spacing;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

export function ScreenScrollView({
  children,
  gap = 12,
  onRefresh,
}: ScreenScrollViewProps): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      // Restoring the previous offset would undo the scroll to an invalid field.
      disableScrollOnKeyboardHide
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <FieldScrollContent
        scrollViewRef={scrollViewRef}
        style={[SCREEN_CONTENT_STYLE, { flexGrow: 1, gap }]}
      >
        {children}
      </FieldScrollContent>
    </KeyboardAwareScrollView>
  );
}
