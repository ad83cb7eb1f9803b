import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '../primitives/box';
import { LimitedFontScale } from '../primitives/text';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

const ACTION_BAR_PADDING = 12;

export interface ScreenProps extends ScreenHeaderProps {
  /** Replaces the standard header. */
  header?: ReactNode;
  /** The sticky action bar: one primary action. */
  footer?: ReactNode;
  /** Uses a tablet's whole width instead of one centred column. */
  isWide?: boolean;
  /** A ScreenScrollView, a QueryView or a QueryList. */
  children: ReactNode;
}

function BottomActionBar({
  children,
  isWide,
}: Pick<ScreenProps, 'children' | 'isWide'>): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, ACTION_BAR_PADDING);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - ACTION_BAR_PADDING }}>
      <Column
        fill="surface"
        style={[styles.actionBar, { borderColor: colors.border, paddingBottom }]}
      >
        <Column gap={8} style={[styles.actions, !isWide && styles.centered]}>
          <LimitedFontScale>{children}</LimitedFontScale>
        </Column>
      </Column>
    </KeyboardStickyView>
  );
}

export function Screen({
  header,
  footer,
  isWide,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: footer ? 0 : insets.bottom,
  };
  return (
    <Column
      isFlexible
      fill={headerProps.headerVariant === 'pane' ? 'surface' : 'background'}
      style={safeArea}
    >
      <Column isFlexible style={!isWide && styles.centered}>
        {header ?? <ScreenHeader {...headerProps} />}
        {children}
      </Column>
      {footer && <BottomActionBar isWide={isWide}>{footer}</BottomActionBar>}
    </Column>
  );
}

const styles = StyleSheet.create({
  centered: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  actionBar: { paddingTop: ACTION_BAR_PADDING, borderTopWidth: 1 },
  actions: { paddingHorizontal: SCREEN_MARGIN },
});
