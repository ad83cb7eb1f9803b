import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Column,
  QueryList,
  RADII,
  Row,
  Text,
  Touchable,
  useTheme,
  type QueryListProps,
} from '../../design-system';
import type { DetailSelection } from './staff-split-screen';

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

function QueueRow({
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
  return (
    <Touchable
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[
        styles.row,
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
    </Touchable>
  );
}

interface QueueListProps<Item> extends Pick<
  QueryListProps<Item>,
  'query' | 'emptyState' | 'header' | 'footer'
> {
  selection: DetailSelection;
  describeItem: (item: Item) => QueueRowContent;
}

/** The list of a StaffSplitScreen. */
export function QueueList<Item extends { id: string }>({
  selection,
  describeItem,
  ...listProps
}: QueueListProps<Item>): ReactElement {
  return (
    <QueryList
      {...listProps}
      extraData={selection.selectedId}
      ItemSeparatorComponent={null}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => (
        <QueueRow
          {...describeItem(item)}
          isSelected={item.id === selection.selectedId}
          onPress={() => selection.selectItem(item.id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 12, paddingTop: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 86,
    padding: 10,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.card,
  },
});
