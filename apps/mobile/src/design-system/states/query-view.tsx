import type { ReactElement, ReactNode } from 'react';

import { Screen, type ScreenProps } from '../screens/screen';
import { ScreenScrollView } from '../screens/screen-scroll-view';
import type { Spacing } from '../theme/metrics';
import { getVisibleData, QueryFallback, type QueryState } from './query-fallback';
import { StaleDataNotice } from './stale-data-notice';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactElement;
  gap?: Spacing;
  children: (data: Data) => ReactNode;
}

/** A screen's scrolling content for one query, with its loading, offline and error states. */
export function QueryView<Data>({
  query,
  skeleton,
  gap,
  children,
}: QueryViewProps<Data>): ReactElement {
  const data = getVisibleData(query);
  return (
    <>
      <StaleDataNotice query={query} />
      <ScreenScrollView gap={gap} onRefresh={query.refetch}>
        {data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : children(data)}
      </ScreenScrollView>
    </>
  );
}

interface QueryGateProps<Data>
  extends Omit<ScreenProps, 'children'>, Pick<QueryViewProps<Data>, 'query' | 'skeleton'> {
  children: (data: Data) => ReactElement;
}

/** Shows a screen of query states until there is data; `children` then renders its own screen. */
export function QueryGate<Data>({
  query,
  skeleton,
  children,
  ...screenProps
}: QueryGateProps<Data>): ReactElement {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen {...screenProps}>
      <ScreenScrollView>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScreenScrollView>
    </Screen>
  );
}
