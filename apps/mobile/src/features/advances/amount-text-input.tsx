import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, type TextInputProps } from 'react-native';

import { Column, Row, Text, TEXT_VARIANTS, useTheme } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';

const MIN_LARGE_AMOUNT_WINDOW_WIDTH = 360;
const MAX_LARGE_AMOUNT_LENGTH = 3;

interface AmountTextInputProps extends Pick<TextInputProps, 'onChangeText'> {
  value: string;
  isInvalid: boolean;
}

export function AmountTextInput({
  value,
  onChangeText,
  isInvalid,
}: AmountTextInputProps): ReactElement {
  const { t } = useTranslation('advances');
  const { locale } = useFormats();
  const { colors, colorScheme } = useTheme();
  const { width } = useWindowDimensions();
  const isLarge = width >= MIN_LARGE_AMOUNT_WINDOW_WIDTH && value.length <= MAX_LARGE_AMOUNT_LENGTH;
  const variant = isLarge ? 'amountInput' : 'displayLarge';
  const { lineHeight: _lineHeight, ...typography } = TEXT_VARIANTS[variant];

  return (
    <Row isFlexible justify="center" style={locale === 'en' && { flexDirection: 'row-reverse' }}>
      <Column style={styles.frame}>
        {/* A TextInput does not size itself to its text, so this invisible copy sets the width. */}
        <Text
          aria-hidden
          variant={variant}
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.sizer}
        >
          {value || '0'}
        </Text>
        <TextInput
          aria-label={t('amount')}
          inputMode="numeric"
          selectTextOnFocus
          allowFontScaling={false}
          keyboardAppearance={colorScheme}
          value={value}
          onChangeText={onChangeText}
          style={[styles.input, typography, { color: isInvalid ? colors.danger : colors.text }]}
        />
      </Column>
      <Text
        aria-hidden
        variant={variant}
        color={isInvalid ? 'danger' : 'textSecondary'}
        allowFontScaling={false}
        style={{ flexShrink: 0 }}
      >
        €
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, minWidth: 48, minHeight: 80, justifyContent: 'center' },
  sizer: { opacity: 0, paddingHorizontal: 4 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
