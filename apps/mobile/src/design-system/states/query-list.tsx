import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '../controls/button';
import { Column } from '../primitives/box';
import {
  SCREEN_CONTENT_STYLE,
  ScreenScrollView,
  useRefreshControl,
} from '../screens/screen-scroll-view';
import { useTheme } from '../theme/theme';
import { getVisibleData, QueryFallback, type QueryState } from './query-fallback';
import { StaleDataNotice } from './stale-data-notice';

export interface ListQueryState<Item> extends QueryState<{ items: Item[] }> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

export interface QueryListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'extraData' | 'getItemType' | 'ItemSeparatorComponent' | 'contentContainerStyle'
> {
  query: ListQueryState<Item>;
  emptyState: ReactElement;
  skeleton?: ReactElement;
  /** Scrolls with the list, and stays in every state. */
  header?: ReactNode;
  /** Shown after the last item. */
  footer?: ReactNode;
}

function CardSeparator(): ReactElement {
  return <View style={{ height: 12 }} />;
}

const getItemId = ({ id }: { id: string }): string => id;

/** An endless list for one query, with its loading, offline, error and empty states. */
export function QueryList<Item extends { id: string }>({
  query,
  emptyState,
  skeleton,
  header,
  footer,
  ...listProps
}: QueryListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const refreshControl = useRefreshControl(query.refetch);
  const items = getVisibleData(query)?.items;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.();
  }

  return (
    <>
      <StaleDataNotice query={query} />
      {items?.length ? (
        <FlashList
          data={items}
          keyExtractor={getItemId}
          ItemSeparatorComponent={CardSeparator}
          ListHeaderComponent={
            header ? (
              <Column gap={12} style={{ paddingBottom: 12 }}>
                {header}
              </Column>
            ) : null
          }
          ListFooterComponent={
            <Column gap={12} style={{ paddingTop: 16 }}>
              {query.isFetchingNextPage && (
                <ActivityIndicator aria-label={t('loading')} color={colors.brandText} />
              )}
              {query.error && query.hasNextPage && !query.isFetchingNextPage && (
                <Button variant="text" label={t('retry')} onPress={loadNextPage} />
              )}
              {!query.hasNextPage && footer}
            </Column>
          }
          // FlashList reports its end again whenever `data` changes, which would repeat a failed request.
          onEndReached={query.error ? undefined : loadNextPage}
          onEndReachedThreshold={1}
          // By default the list keeps its position, which hides an item inserted at the top.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={SCREEN_CONTENT_STYLE}
          {...listProps}
        />
      ) : (
        <ScreenScrollView onRefresh={query.refetch}>
          {header}
          {items ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
        </ScreenScrollView>
      )}
    </>
  );
}
