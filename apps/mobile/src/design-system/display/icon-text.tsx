import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Column, Row } from '../primitives/box';
import { Icon, type IconComponent } from '../primitives/icon';
import { Text } from '../primitives/text';
import type { ColorName } from '../theme/colors';

interface IconTextProps {
  text: string;
  icon?: IconComponent;
  color?: ColorName;
  iconColor?: ColorName;
  variant?: 'label' | 'labelStrong' | 'body';
}

/** A small icon before a fact or a hint. */
export function IconText({
  text,
  icon = Info,
  color = 'textSecondary',
  iconColor = color,
  variant = 'label',
}: IconTextProps): ReactElement {
  const isBody = variant === 'body';
  return (
    <Row gap={isBody ? 8 : 6} align="flex-start" style={{ maxWidth: '100%' }}>
      <Column style={{ paddingTop: 2 }}>
        <Icon icon={icon} color={iconColor} size={isBody ? 20 : 16} />
      </Column>
      <Text variant={variant} color={color}>
        {text}
      </Text>
    </Row>
  );
}
