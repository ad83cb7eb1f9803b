import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useApiMutation } from '../../api';
import { useIsOnline } from '../../offline/use-is-online';
import type { ThreadRow } from './build-thread-rows';

/** Tells the server that the user has seen the received messages of the thread on screen. */
export function useReadReceipt(rows: ThreadRow[], dataUpdatedAt: number): void {
  const { mutate: markMessagesRead } = useApiMutation('markMessagesRead');
  const isScreenFocused = useIsFocused();
  const isOnline = useIsOnline();
  const lastUnreadId = rows.filter(({ isOutgoing, readAt }) => !isOutgoing && !readAt).at(-1)?.id;

  // `dataUpdatedAt` changes when the app returns to the foreground and refetches.
  useEffect(() => {
    if (lastUnreadId && isScreenFocused && isOnline && focusManager.isFocused())
      markMessagesRead({ params: { id: lastUnreadId } });
  }, [dataUpdatedAt, isOnline, isScreenFocused, lastUnreadId, markMessagesRead]);
}
