import { MIN_ADVANCE_CENTS, parseAmountCents } from '@relais/contracts';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, FieldErrorMessage, FilterChip, IconButton, Row, Text } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { useServices } from '../../runtime/use-services';
import { AmountTextInput } from './amount-text-input';

const STEP_CENTS = 1000;
const PRESETS_CENTS = [5000, 10_000, 15_000];

function listPresetsCents(maximumCents: number): number[] {
  return PRESETS_CENTS.filter((presetCents) => presetCents < maximumCents);
}

export function getDefaultAmountText(maximumCents: number): string {
  return String((listPresetsCents(maximumCents).at(-1) ?? maximumCents) / 100);
}

interface AmountFieldProps {
  /** Euros, as typed. */
  value: string;
  onChange: (value: string) => void;
  maximumCents: number;
  errorMessage?: string;
}

export function AmountField({
  value,
  onChange,
  maximumCents,
  errorMessage,
}: AmountFieldProps): ReactElement {
  const { t } = useTranslation('advances');
  const { formatWholeEuros } = useFormats();
  const { playHaptic } = useServices();
  const amountCents = parseAmountCents(value) || 0;
  const step = { amount: formatWholeEuros(STEP_CENTS) };

  function stepAmount(differenceCents: number): void {
    const nextCents = Math.min(
      Math.max(amountCents + differenceCents, MIN_ADVANCE_CENTS),
      maximumCents,
    );
    playHaptic('selection');
    onChange(String(Math.floor(nextCents / 100)));
  }

  return (
    <>
      <Column style={{ paddingBottom: 8 }}>
        <Row gap={4}>
          <IconButton
            size={56}
            icon={Minus}
            label={t('decrease', step)}
            isDisabled={amountCents <= MIN_ADVANCE_CENTS}
            onPress={() => stepAmount(-STEP_CENTS)}
          />
          <AmountTextInput value={value} onChangeText={onChange} isInvalid={!!errorMessage} />
          <IconButton
            size={56}
            icon={Plus}
            label={t('increase', step)}
            isDisabled={amountCents >= maximumCents}
            onPress={() => stepAmount(STEP_CENTS)}
          />
        </Row>
        <Column align="center" style={{ minHeight: 22 }}>
          <FieldErrorMessage message={errorMessage} />
          {!errorMessage && (
            <Text color="textSecondary">
              {t('range', {
                minimum: formatWholeEuros(MIN_ADVANCE_CENTS),
                maximum: formatWholeEuros(maximumCents),
              })}
            </Text>
          )}
        </Column>
      </Column>
      <Row gap={6} isWrapping>
        {[...listPresetsCents(maximumCents), maximumCents].map((presetCents) => (
          <FilterChip
            key={presetCents}
            isFlexible
            label={
              presetCents === maximumCents ? t('maximumPreset') : formatWholeEuros(presetCents)
            }
            isSelected={presetCents === amountCents}
            onPress={() => onChange(String(presetCents / 100))}
          />
        ))}
      </Row>
    </>
  );
}
