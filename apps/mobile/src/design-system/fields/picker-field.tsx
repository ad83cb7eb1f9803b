import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton } from '../controls/icon-button';
import { Column, Row } from '../primitives/box';
import { Icon, type IconComponent } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { FIELD_CONTENT_STYLE, FieldFrame, type FieldMessages } from './field-frame';

interface PickerFieldProps extends FieldMessages {
  label: string;
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconComponent;
  onPress: () => void;
  /** Shows a clear button while the field has a value. */
  onClear?: () => void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  label,
  valueText,
  placeholder,
  icon = ChevronDown,
  onPress,
  onClear,
  ...messages
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const shownText = valueText || (placeholder ?? t('choose'));
  const canClear = onClear && !!valueText;

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...messages}>
      <Touchable
        aria-label={`${label}, ${shownText}`}
        onPress={openPicker}
        style={FIELD_CONTENT_STYLE}
      >
        <Row gap={8}>
          <Column isFlexible>
            <Text variant="caption" color={messages.errorMessage ? 'danger' : 'textSecondary'}>
              {label}
            </Text>
            <Text
              variant={valueText ? 'input' : 'body'}
              color={valueText ? 'text' : 'textSecondary'}
            >
              {shownText}
            </Text>
          </Column>
          {!canClear && <Icon icon={icon} color="textSecondary" />}
        </Row>
      </Touchable>
      {canClear && (
        <IconButton variant="plain" icon={X} label={t('clearField', { label })} onPress={onClear} />
      )}
    </FieldFrame>
  );
}
