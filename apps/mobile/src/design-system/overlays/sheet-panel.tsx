import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../controls/icon-button';
import { FieldScrollContent } from '../fields/field-scroll-content';
import { Column, Row } from '../primitives/box';
import { LimitedFontScale, Text } from '../primitives/text';
import { useLayoutSize } from '../primitives/use-layout-size';
import { DURATIONS_MS, RADII, SCREEN_MARGIN } from '../theme/metrics';
import { createAnimation, createFadeIn } from '../theme/motion';
import { useTheme } from '../theme/theme';
import { Coverable } from './coverable';

const MAX_SHEET_WIDTH = 560;
const MIN_DIALOG_WINDOW_SIDE = 700;
const SLIDE_IN = createAnimation(
  { from: { transform: [{ translateY: 320 }] } },
  DURATIONS_MS.sheetOpen,
);
const SCRIM_FADE_IN = createFadeIn(DURATIONS_MS.sheetOpen);
const REDUCED_FADE_IN = createFadeIn(DURATIONS_MS.reducedMotionFade);

export interface SheetPanelProps {
  title?: string;
  onClose: () => void;
  /** Actions that stay visible under the scrolling content. */
  footer?: ReactNode;
  /** Keeps one height while the content changes, as in a search. */
  isFullHeight?: boolean;
  children: ReactNode;
}

function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  const { colors, isMotionReduced } = useTheme();
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.scrim },
        isMotionReduced ? REDUCED_FADE_IN : SCRIM_FADE_IN,
      ]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={styles.fullHeight}
      />
    </Animated.View>
  );
}

function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [{ height }, onLayout] = useLayoutSize();
  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={onLayout}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <FieldScrollContent
        scrollViewRef={scrollViewRef}
        viewportHeight={height}
        style={styles.content}
      >
        {children}
      </FieldScrollContent>
    </ScrollView>
  );
}

/** A bottom sheet over its scrim; on a tablet, a centred dialog. */
export function SheetPanel({
  title,
  onClose,
  footer,
  isFullHeight,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isMotionReduced } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isDialog = Math.min(width, height) >= MIN_DIALOG_WINDOW_SIDE;
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose);

  return (
    <Coverable>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + 12 }, isDialog && styles.dialogScrim]}
      >
        <Scrim onPress={onClose} />
        <Animated.View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isFullHeight && styles.fullHeight,
            { backgroundColor: colors.surface, paddingBottom: Math.max(insets.bottom, 12) },
            isDialog && styles.dialog,
            isMotionReduced ? REDUCED_FADE_IN : SLIDE_IN,
          ]}
        >
          <GestureDetector gesture={swipeDown}>
            <View collapsable={false} style={styles.header}>
              <Column
                fill={isDialog ? 'transparent' : 'border'}
                radius="full"
                style={styles.handle}
              />
              {!!title && (
                <Row gap={12}>
                  <Text role="heading" variant="titleMedium" isFlexible>
                    {title}
                  </Text>
                  <IconButton icon={X} label={t('close')} onPress={onClose} />
                </Row>
              )}
            </View>
          </GestureDetector>
          <SheetScrollView>{children}</SheetScrollView>
          {footer && (
            <Column gap={8} style={styles.footer}>
              <LimitedFontScale>{footer}</LimitedFontScale>
            </Column>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Coverable>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  dialogScrim: { justifyContent: 'center' },
  dialog: { marginBottom: 24, paddingBottom: SCREEN_MARGIN, borderRadius: RADII.sheet },
  fullHeight: { flex: 1 },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
  handle: { alignSelf: 'center', width: 40, height: 5, marginVertical: 8 },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 12 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
});
