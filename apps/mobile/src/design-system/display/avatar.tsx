import type { ReactElement } from 'react';

import { Column } from '../primitives/box';
import { Text } from '../primitives/text';
import { getToneColors, TINTS, type ColorName } from '../theme/colors';

const FIXED_VARIANTS = {
  brand: { fill: 'brand', foreground: 'accent' },
  accent: { fill: 'accent', foreground: 'onAccent' },
} as const;

interface AvatarProps {
  person: { firstName: string; lastName: string };
  size?: 40 | 48 | 56;
  /** Without a variant, the name selects a tint. */
  variant?: keyof typeof FIXED_VARIANTS;
}

function getNameColors(name: string): { fill: ColorName; foreground: ColorName } {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return getToneColors(TINTS[checksum % TINTS.length] ?? 'office');
}

export function Avatar({
  person: { firstName, lastName },
  size = 48,
  variant,
}: AvatarProps): ReactElement {
  const { fill, foreground } = variant
    ? FIXED_VARIANTS[variant]
    : getNameColors(firstName + lastName);
  const initials = [firstName, lastName].map(([initial = '']) => initial.toUpperCase()).join('');
  return (
    <Column
      aria-hidden
      fill={fill}
      radius="full"
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <Text
        variant={size === 40 ? 'labelStrong' : 'bodyStrong'}
        color={foreground}
        allowFontScaling={false}
      >
        {initials}
      </Text>
    </Column>
  );
}
