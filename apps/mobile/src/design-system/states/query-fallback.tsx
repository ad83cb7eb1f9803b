import { ApiError, hasErrorCode } from '@relais/contracts';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorTexts } from '../../i18n/use-error-texts';
import { navigateHome } from '../../navigation/navigate-back';
import { useIsOnline } from '../../offline/use-is-online';
import { Button } from '../controls/button';
import { EmptyState } from './empty-state';
import { ListSkeleton } from './skeleton';

/** The part of a TanStack Query result that the state components read. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

/** Cached data is hidden once the server says that the user can no longer reach it. */
export function getVisibleData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return error instanceof ApiError && (error.status === 403 || error.status === 404)
    ? undefined
    : data;
}

export function NotFoundState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState illustration="error" title={t('notFound.title')} message={t('notFound.message')}>
      <Button label={t('backToHome')} onPress={navigateHome} />
    </EmptyState>
  );
}

/** What a query without data shows: loading, offline, not found or failed. */
export function QueryFallback({
  query,
  skeleton = <ListSkeleton />,
}: {
  query: QueryState<unknown>;
  skeleton?: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const { translateError } = useErrorTexts();
  const isOnline = useIsOnline();

  if (!isOnline)
    return (
      <EmptyState
        illustration="offline"
        title={t('offlineState.title')}
        message={t('offlineState.message')}
      />
    );
  if (!query.error) return skeleton;
  if (hasErrorCode(query.error, 'not_found')) return <NotFoundState />;
  return (
    <EmptyState
      illustration="error"
      title={t('errorState.title')}
      message={translateError(query.error)}
    >
      <Button icon={RefreshCw} label={t('retry')} onPress={() => void query.refetch()} />
    </EmptyState>
  );
}
