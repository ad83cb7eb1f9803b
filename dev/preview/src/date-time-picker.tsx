import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  RADII,
  TEXT_VARIANTS,
  useTheme,
} from '../../../apps/mobile/src/design-system';
import type { DateTimePickerProps } from '../../../apps/mobile/src/services/app-services';

const DATE_PATTERN = 'yyyy-MM-dd';

export function PreviewDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const { fontFamily, fontSize } = TEXT_VARIANTS.titleSmall;

  function confirmValue(): void {
    const input = inputRef.current;
    if (input?.reportValidity())
      onConfirm(
        parseISO(mode === 'date' ? input.value : `${format(value, DATE_PATTERN)}T${input.value}`),
      );
  }

  return (
    <BottomSheet
      isOpen
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('confirm')} onPress={confirmValue} />}
    >
      <input
        ref={inputRef}
        required
        type={mode}
        aria-label={title}
        defaultValue={format(value, mode === 'date' ? DATE_PATTERN : 'HH:mm')}
        min={minimumDate && format(minimumDate, DATE_PATTERN)}
        max={maximumDate && format(maximumDate, DATE_PATTERN)}
        style={{
          fontFamily,
          fontSize,
          colorScheme,
          padding: 16,
          color: colors.text,
          background: colors.surface,
          border: `1px solid ${colors.borderStrong}`,
          borderRadius: RADII.input,
        }}
      />
    </BottomSheet>
  );
}
