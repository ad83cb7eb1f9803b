import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useFormats } from '../../i18n/use-formats';
import { IconButton } from '../controls/icon-button';
import { Column, Row } from '../primitives/box';
import { Text } from '../primitives/text';
import { useTheme } from '../theme/theme';
import { TEXT_VARIANTS } from '../theme/typography';
import { FieldFrame, type FieldMessages } from './field-frame';
import { INPUT_KINDS, type InputKind } from './input-kinds';

const LABEL_HEIGHT = 25;

export interface TextFieldProps
  extends FieldMessages, Omit<TextInputProps, 'style' | 'onBlur' | 'onFocus'> {
  label: string;
  value: string;
  kind?: InputKind;
  /** Shows a counter. Longer text is kept, and reported by the form's schema. */
  characterLimit?: number;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  kind = 'text',
  characterLimit,
  errorMessage,
  hint,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const isPassword = kind === 'password' || kind === 'newPassword';

  return (
    <FieldFrame isFocused={isFocused} errorMessage={errorMessage} hint={hint}>
      <Column isFlexible>
        <Row aria-hidden gap={8} style={styles.labelRow}>
          <Text variant="caption" color={errorMessage ? 'danger' : 'textSecondary'} isFlexible>
            {label}
          </Text>
          {characterLimit !== undefined && (
            <Text
              variant="caption"
              color={inputProps.value.length > characterLimit ? 'danger' : 'textSecondary'}
            >
              {formatNumber(inputProps.value.length)} / {formatNumber(characterLimit)}
            </Text>
          )}
        </Row>
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          secureTextEntry={isPassword && !isPasswordShown}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={2}
          {...INPUT_KINDS[kind]}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, kind === 'multiline' && styles.multiline, { color: colors.text }]}
        />
      </Column>
      {isPassword && (
        <IconButton
          variant="plain"
          icon={isPasswordShown ? EyeOff : Eye}
          label={t(isPasswordShown ? 'hidePassword' : 'showPassword')}
          onPress={() => setIsPasswordShown(!isPasswordShown)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  labelRow: { paddingHorizontal: 14, paddingTop: 7 },
  // The input extends over its label, so a tap anywhere in the frame focuses it.
  input: {
    fontFamily: TEXT_VARIANTS.input.fontFamily,
    fontSize: TEXT_VARIANTS.input.fontSize,
    minHeight: 56,
    marginTop: -LABEL_HEIGHT,
    paddingTop: LABEL_HEIGHT,
    paddingBottom: 7,
    paddingHorizontal: 14,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, maxHeight: 240, marginTop: 0, paddingTop: 2 },
});
