import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { IconButton } from '../controls/icon-button';
import { Row } from '../primitives/box';
import { Icon } from '../primitives/icon';
import { useTheme } from '../theme/theme';
import { TEXT_VARIANTS } from '../theme/typography';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  onSubmitEditing?: () => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { fontFamily, fontSize } = TEXT_VARIANTS[inputProps.value ? 'bodyStrong' : 'body'];
  return (
    <Row fill="surface" radius="full" style={[styles.frame, { borderColor: colors.borderStrong }]}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={colorScheme}
        enterKeyHint="search"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.4}
        {...inputProps}
        style={[styles.input, { fontFamily, fontSize, color: colors.text }]}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          label={t('clearField', { label })}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: 16, borderWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingLeft: 10,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
