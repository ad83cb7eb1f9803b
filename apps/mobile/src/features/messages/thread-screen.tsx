import type { Message } from '@relais/contracts';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Column,
  CoveredEdges,
  Divider,
  QueryFallback,
  Screen,
  ScreenScrollView,
  Skeleton,
  SkeletonBlock,
  StaleDataNotice,
  type ListQueryState,
  type ScreenProps,
} from '../../design-system';
import type { QueueItem } from '../../offline/queue-item';
import { useCurrentUser } from '../../runtime/use-services';
import { buildThreadRows } from './build-thread-rows';
import { MessageList } from './message-list';
import { useReadReceipt } from './use-read-receipt';

interface ThreadScreenProps extends Omit<ScreenProps, 'children' | 'footer'> {
  query: ListQueryState<Message>;
  queueItems: QueueItem<{ text?: string }>[];
  emptyState: ReactElement;
  composer: ReactElement;
}

function ThreadSkeleton(): ReactElement {
  return (
    <Column isFlexible justify="flex-end">
      <Skeleton>
        <SkeletonBlock width="75%" height={90} radius="card" />
        <Column align="flex-end">
          <SkeletonBlock width="65%" height={68} radius="card" />
        </Column>
        <SkeletonBlock width="55%" height={46} radius="card" />
      </Skeleton>
    </Column>
  );
}

/** One thread, as its worker or as staff see it. */
export function ThreadScreen({
  query,
  queueItems,
  emptyState,
  composer,
  ...screenProps
}: ThreadScreenProps): ReactElement {
  const bottomInset = useSafeAreaInsets().bottom;
  const rows = buildThreadRows(
    query.data?.items ?? [],
    queueItems,
    useCurrentUser().role === 'staff',
  );
  useReadReceipt(rows, query.dataUpdatedAt);

  return (
    // The keyboard covers the bottom inset, so the composer's padding slides under it.
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      <CoveredEdges isBottomCovered>
        <Screen isWide {...screenProps}>
          <Divider />
          <Column isFlexible fill="background">
            <StaleDataNotice query={query} />
            {rows.length > 0 ? (
              <MessageList rows={rows} query={query} />
            ) : (
              <ScreenScrollView onRefresh={query.refetch}>
                {query.data ? (
                  emptyState
                ) : (
                  <QueryFallback query={query} skeleton={<ThreadSkeleton />} />
                )}
              </ScreenScrollView>
            )}
          </Column>
          <Column fill="surface" style={{ paddingBottom: bottomInset }}>
            <Divider />
            {composer}
          </Column>
        </Screen>
      </CoveredEdges>
    </KeyboardAvoidingView>
  );
}
