import type { ReactElement } from 'react';

import { CardSegment } from '../display/card-segment';
import { QueryList, type QueryListProps } from './query-list';

interface QueryRowListProps<Item> extends Omit<
  QueryListProps<Item>,
  'renderItem' | 'ItemSeparatorComponent'
> {
  renderRow: (item: Item) => ReactElement;
}

/** A QueryList whose items are the rows of one card. */
export function QueryRowList<Item extends { id: string }>({
  renderRow,
  ...listProps
}: QueryRowListProps<Item>): ReactElement {
  const lastItem = listProps.query.data?.items.at(-1);
  return (
    <QueryList
      {...listProps}
      ItemSeparatorComponent={null}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={item === lastItem}>
          {renderRow(item)}
        </CardSegment>
      )}
    />
  );
}
