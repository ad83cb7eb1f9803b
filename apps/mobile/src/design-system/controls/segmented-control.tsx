import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../primitives/box';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { MIN_TARGET_SIZE, SHADOWS } from '../theme/metrics';
import { useTheme } from '../theme/theme';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const selectedFill = useTheme().colorScheme === 'light' ? 'surface' : 'brandElevated';
  return (
    <Row role="tablist" fill="surfaceMuted" radius="heroCard" align="stretch" isWrapping>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hasSelectionHaptic
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <Column
              fill={isSelected ? selectedFill : undefined}
              radius="full"
              justify="center"
              style={[styles.segment, isSelected && styles.selected]}
            >
              <Text
                variant="labelStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, minHeight: MIN_TARGET_SIZE, padding: 3 },
  segment: { flexGrow: 1, paddingHorizontal: 4 },
  selected: { boxShadow: SHADOWS.segment },
});
