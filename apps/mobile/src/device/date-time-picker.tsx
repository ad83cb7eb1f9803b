import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { BottomSheet, Button, useTheme } from '../design-system';
import type { DateTimePickerProps } from '../services/app-services';

/** Android shows its own dialog, and reopens it whenever a prop changes identity. */
function AndroidDateTimePicker(props: DateTimePickerProps): ReactElement {
  const [dialog] = useState(() => {
    const { mode, value, minimumDate, maximumDate, onConfirm, onDismiss } = props;
    return (
      <NativeDateTimePicker
        {...{ mode, value, minimumDate, maximumDate, onDismiss }}
        is24Hour
        onValueChange={(_event, date) => onConfirm(date)}
      />
    );
  });
  return dialog;
}

function IosDateTimePicker({
  title,
  value,
  onConfirm,
  onDismiss,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { colorScheme } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <BottomSheet
      isOpen
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('confirm')} onPress={() => onConfirm(selectedValue)} />}
    >
      <NativeDateTimePicker
        {...pickerProps}
        value={selectedValue}
        display="spinner"
        locale={i18n.language === 'fr' ? 'fr-FR' : 'en-GB'}
        themeVariant={colorScheme}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, date) => setSelectedValue(date)}
      />
    </BottomSheet>
  );
}

export const DeviceDateTimePicker =
  Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;
