import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../primitives/box';
import { Touchable } from '../primitives/touchable';
import { MIN_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/theme';

const SCORES = [1, 2, 3, 4, 5];

interface StarRatingProps {
  label: string;
  /** 0 when unset. */
  value: number;
  onChange: (score: number) => void;
  getScoreLabel: (score: number) => string;
  size?: 32 | 44;
}

export function StarRating({
  label,
  value,
  onChange,
  getScoreLabel,
  size = 32,
}: StarRatingProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row role="radiogroup" aria-label={label} justify="center">
      {SCORES.map((score) => (
        <Touchable
          key={score}
          role="radio"
          aria-label={getScoreLabel(score)}
          aria-checked={score === value}
          hasSelectionHaptic
          onPress={() => onChange(score)}
          style={styles.target}
        >
          <Star
            size={size}
            strokeWidth={1.25}
            color={score <= value ? colors.primary : colors.borderStrong}
            fill={score <= value ? colors.accent : colors.transparent}
          />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: 60,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
