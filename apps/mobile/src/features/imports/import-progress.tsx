import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  EmptyState,
  ProgressBar,
  QueryView,
  Text,
  useTheme,
  type QueryState,
} from '../../design-system';

const POLL_INTERVAL_MS = 1000;

interface ImportProgressProps {
  query: QueryState<unknown> & { isFetching: boolean };
  title: string;
  message: string;
  /** From 0 to 1; undefined when the job reports no progress. */
  fraction?: number;
}

/** Refetches `query` for as long as it is shown. */
export function ImportProgress({
  query,
  title,
  message,
  fraction,
}: ImportProgressProps): ReactElement {
  const { t } = useTranslation('imports');
  const { colors } = useTheme();
  const { refetch, isFetching } = query;
  useEffect(() => {
    // A refetch would cancel the request in flight, so a slow connection would never show a result.
    if (isFetching) return undefined;
    const interval = setInterval(() => void refetch(), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [refetch, isFetching]);

  const indicator =
    fraction === undefined ? (
      <ActivityIndicator aria-label={title} size="large" color={colors.brandText} />
    ) : (
      <>
        <ProgressBar label={title} fraction={fraction} />
        <Text variant="bodyStrong" align="center">
          {t('percent', { percent: Math.floor(fraction * 100) })}
        </Text>
      </>
    );
  return (
    <QueryView query={query}>
      {() => (
        <EmptyState illustration="emptyPayslips" title={title} message={message}>
          {indicator}
        </EmptyState>
      )}
    </QueryView>
  );
}
