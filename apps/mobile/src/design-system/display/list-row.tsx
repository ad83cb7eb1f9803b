import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, Row } from '../primitives/box';
import { Icon, type IconComponent } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';

/** Above it, a title and a value side by side would break inside their words. */
const MAX_INLINE_VALUE_FONT_SCALE = 1.3;

export interface ListRowProps {
  title: string;
  /** A string, or elements such as a StatusChip. */
  subtitle?: ReactNode;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  /** Makes the whole row a button and adds the chevron. */
  onPress?: () => void;
  /** Replaces the chevron. */
  actionIcon?: IconComponent;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  actionIcon = ChevronRight,
  isDestructive,
}: ListRowProps): ReactElement {
  const color = isDestructive ? 'danger' : 'text';
  const isValueInline = useWindowDimensions().fontScale <= MAX_INLINE_VALUE_FONT_SCALE;
  const content = (
    <Row gap={12} style={{ minHeight: 54, paddingVertical: subtitle ? 13 : 8 }}>
      {icon && <Icon icon={icon} color={color} />}
      {leading}
      <Column gap={2} isFlexible>
        <Text variant={subtitle ? 'bodyStrong' : 'input'} color={color}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="label" color="textSecondary">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
        {!!value && !isValueInline && <Text color="textSecondary">{value}</Text>}
      </Column>
      {!!value && isValueInline && (
        <Text color="textSecondary" align="right" style={{ maxWidth: '50%' }}>
          {value}
        </Text>
      )}
      {trailing}
      {onPress && <Icon icon={actionIcon} color="textSecondary" size={20} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
