import type { ReactElement } from 'react';

import { QueryList, QueryRowList, type QueryListProps } from '../../design-system';
import { QueueRow, type QueueRowContent } from './queue-row';
import type { DetailSelection } from './staff-split-screen';
import { useDiscardConfirmation } from './use-discard-confirmation';
import { useStaffLayout } from './use-staff-layout';

const PANE_LIST_STYLE = { paddingHorizontal: 12, paddingTop: 6 };

interface QueueListProps<Item> extends Pick<
  QueryListProps<Item>,
  'query' | 'emptyState' | 'header' | 'footer'
> {
  selection: DetailSelection;
  describeItem: (item: Item) => QueueRowContent;
}

/** The list of a StaffSplitScreen: selectable rows beside a detail pane, or else a card of links. */
export function QueueList<Item extends { id: string }>({
  selection,
  describeItem,
  ...listProps
}: QueueListProps<Item>): ReactElement {
  const { hasDetailPane } = useStaffLayout();
  const { requestChange, discardSheet } = useDiscardConfirmation(
    selection.selectItem,
    selection.selectedId,
  );

  const renderRow = (item: Item): ReactElement => (
    <QueueRow
      {...describeItem(item)}
      isSelected={item.id === selection.selectedId}
      onPress={() => requestChange(item.id)}
    />
  );

  if (!hasDetailPane) return <QueryRowList {...listProps} renderRow={renderRow} />;
  return (
    <>
      <QueryList
        {...listProps}
        extraData={selection.selectedId}
        ItemSeparatorComponent={null}
        contentContainerStyle={PANE_LIST_STYLE}
        renderItem={({ item }) => renderRow(item)}
      />
      {discardSheet}
    </>
  );
}
