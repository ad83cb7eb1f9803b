import { useRoute } from 'expo-router';
import { usePreventRemoveContext } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import {
  DiscardChangesSheet,
  QueryList,
  QueryRowList,
  type QueryListProps,
} from '../../design-system';
import { QueueRow, type QueueRowContent } from './queue-row';
import type { DetailSelection } from './staff-split-screen';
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
  // An UnsavedChangesGuard in the pane marks the route; another selection would discard its input.
  const hasUnsavedChanges =
    usePreventRemoveContext().preventedRoutes[useRoute().key]?.preventRemove;
  const [pendingId, setPendingId] = useState<string>();

  function selectItem(id: string): void {
    if (hasUnsavedChanges && id !== selection.selectedId) setPendingId(id);
    else selection.selectItem(id);
  }

  const renderRow = (item: Item): ReactElement => (
    <QueueRow
      {...describeItem(item)}
      isSelected={item.id === selection.selectedId}
      onPress={() => selectItem(item.id)}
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
      <DiscardChangesSheet
        isOpen={pendingId !== undefined}
        onConfirm={() => pendingId && selection.selectItem(pendingId)}
        onClose={() => setPendingId(undefined)}
      />
    </>
  );
}
