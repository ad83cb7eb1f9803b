import type { Message } from '@relais/contracts';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SCREEN_MARGIN, useRefreshControl, type ListQueryState } from '../../design-system';
import type { ThreadRow } from './build-thread-rows';
import { MessageRow } from './message-row';

const CHAT_POSITION = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };
const CONTENT_STYLE = { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 };

export function MessageList({
  rows,
  query,
}: {
  rows: ThreadRow[];
  query: ListQueryState<Message>;
}): ReactElement {
  const { t } = useTranslation('messages');
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const lastUnsentId = rows.at(-1)?.queueItem?.id;

  // A message that the user has just written is shown even if they had scrolled up.
  useEffect(() => {
    if (lastUnsentId) listRef.current?.scrollToEnd();
  }, [lastUnsentId]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MessageRow row={item} />}
      maintainVisibleContentPosition={CHAT_POSITION}
      ListHeaderComponent={
        query.hasNextPage ? (
          <Button
            variant="text"
            label={t('loadOlder')}
            isLoading={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage?.()}
          />
        ) : null
      }
      refreshControl={useRefreshControl(query.refetch)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}
