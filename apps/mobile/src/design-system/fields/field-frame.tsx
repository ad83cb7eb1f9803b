import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { IconText } from '../display/icon-text';
import { Row } from '../primitives/box';
import { useAnnouncement } from '../primitives/use-announcement';
import { DURATIONS_MS } from '../theme/metrics';
import { createFadeIn } from '../theme/motion';
import { useTheme } from '../theme/theme';
import { useScrollTarget } from './field-scroll-content';

export interface FieldMessages {
  errorMessage?: string;
  hint?: string;
}

/** The padded area that holds a field's label and value. */
export const FIELD_CONTENT_STYLE = {
  flex: 1,
  minHeight: 56,
  paddingHorizontal: 14,
  paddingVertical: 7,
  justifyContent: 'center',
} as const;

export function FieldErrorMessage({ message }: { message?: string }): ReactElement | null {
  const viewRef = useScrollTarget('invalid', !!message);
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Animated.View
      ref={viewRef}
      accessible
      role="alert"
      style={createFadeIn(DURATIONS_MS.selection)}
    >
      <IconText icon={CircleAlert} color="danger" variant="labelStrong" text={message} />
    </Animated.View>
  );
}

/** A field's border, with its error or hint below. */
export function FieldFrame({
  isFocused,
  errorMessage,
  hint,
  children,
}: FieldMessages & { isFocused?: boolean; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const viewRef = useScrollTarget('focused', !!isFocused);
  const focusColor = isFocused ? colors.brandText : colors.borderStrong;
  // The padding offsets the thinner border, so the content does not move on focus.
  const borderStyle =
    isFocused || errorMessage ? { borderWidth: 2 } : { borderWidth: 1, padding: 1 };
  return (
    <View ref={viewRef} style={{ gap: 6 }}>
      <Row
        fill="surface"
        radius="input"
        style={[borderStyle, { borderColor: errorMessage ? colors.danger : focusColor }]}
      >
        {children}
      </Row>
      <FieldErrorMessage message={errorMessage} />
      {!!hint && !errorMessage && <IconText text={hint} />}
    </View>
  );
}
