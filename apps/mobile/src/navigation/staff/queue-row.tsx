import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, RADII, Row, Text, Touchable, useTheme } from '../../design-system';
import { useStaffLayout } from './use-staff-layout';

export interface QueueRowContent {
  /** An Avatar or an IconTile. */
  leading: ReactNode;
  title: string;
  subtitle: string;
  /** A time or an amount, at the end of the title line. */
  meta?: string;
  isMetaUrgent?: boolean;
  /** A StatusChip under the subtitle. */
  status?: ReactNode;
}

export function QueueRow({
  leading,
  title,
  subtitle,
  meta,
  isMetaUrgent,
  status,
  isSelected,
  onPress,
}: QueueRowContent & { isSelected: boolean; onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  const { hasDetailPane } = useStaffLayout();
  return (
    <Touchable
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[
        styles.row,
        hasDetailPane && styles.paneRow,
        isSelected && { borderColor: colors.brandText, backgroundColor: colors.surface },
      ]}
    >
      {leading}
      <Column gap={2} isFlexible>
        <Row gap={8}>
          <Text variant="bodyStrong" numberOfLines={2} isFlexible>
            {title}
          </Text>
          {!!meta && (
            <Text
              variant={isMetaUrgent ? 'captionStrong' : 'caption'}
              color={isMetaUrgent ? 'warning' : 'textSecondary'}
            >
              {meta}
            </Text>
          )}
        </Row>
        <Text variant="label" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </Text>
        {status}
      </Column>
      {!hasDetailPane && !meta && <Icon icon={ChevronRight} color="textSecondary" size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 14 },
  paneRow: {
    minHeight: 86,
    paddingHorizontal: 10,
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.card,
  },
});
