import { useState } from 'react';

import { useDetailSelection, type DetailSelection } from './staff-split-screen';

/**
 * Selects a list's first item once for each `listKey`. The pane keeps that item when it leaves the
 * list, so a colleague's decision is shown instead of putting another record under the buttons.
 */
export function useStableSelection(
  basePath: string,
  items: { id: string }[] | undefined,
  listKey = '',
): DetailSelection {
  const firstId = items?.[0]?.id;
  const [defaultItem, setDefaultItem] = useState({ listKey, id: firstId });
  if (defaultItem.listKey !== listKey || (!defaultItem.id && firstId))
    setDefaultItem({ listKey, id: firstId });
  return useDetailSelection(basePath, defaultItem.id);
}
