import type { PayImport } from '@relais/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useApiQuery } from '../../../api';
import {
  Button,
  EmptyState,
  QueryGate,
  ScreenScrollView,
  SuccessScreen,
  useToasts,
} from '../../../design-system';
import { ImportProgress } from '../../imports/import-progress';
import { ImportScreen } from '../../imports/import-screen';
import { PayImportFooter } from './pay-import-footer';
import { PayImportReview } from './pay-import-review';
import { usePayImportTexts } from './use-pay-import-texts';

const STATUS_STEPS = {
  processing: 'upload',
  failed: 'upload',
  ready: 'review',
  published: 'publish',
} as const;

function RestartImportButton({ importId }: { importId: string }): ReactElement {
  const { t } = useTranslation('payImportsStaff');
  const { showError } = useToasts();
  const deletion = useApiMutation('deletePayImport');

  function restartImport(): void {
    deletion
      .mutateAsync({ params: { id: importId } })
      .then(() => router.replace('/staff/pay/imports/new'), showError);
  }

  return (
    <Button
      icon={Upload}
      label={t('pickOtherFiles')}
      isLoading={deletion.isPending}
      onPress={restartImport}
    />
  );
}

function PayImportSteps({
  payImport,
  query,
}: {
  payImport: PayImport;
  query: UseQueryResult<PayImport>;
}): ReactElement {
  const { t } = useTranslation('payImportsStaff');
  const { formatTitle, formatFailure } = usePayImportTexts();
  const { status, items, publishedCount, progressFraction } = payImport;

  if (status === 'published' && items.length === 0) {
    return (
      <SuccessScreen
        title={t('published', { count: publishedCount })}
        message={t('doneMessage')}
        actions={
          <Button
            variant="accent"
            label={t('backToPay')}
            onPress={() => router.dismissTo('/staff/pay')}
          />
        }
      />
    );
  }
  return (
    <ImportScreen
      overline={t('overline')}
      title={formatTitle(payImport)}
      step={STATUS_STEPS[status]}
      footer={<PayImportFooter payImport={payImport} />}
    >
      {status === 'processing' && (
        <ImportProgress
          query={query}
          title={t('processingTitle')}
          message={t('processingMessage')}
          fraction={progressFraction}
        />
      )}
      {status === 'failed' && (
        <ScreenScrollView>
          <EmptyState
            illustration="error"
            title={t('failedTitle')}
            message={formatFailure(payImport) ?? ''}
          >
            <RestartImportButton importId={payImport.id} />
          </EmptyState>
        </ScreenScrollView>
      )}
      {(status === 'ready' || status === 'published') && (
        <PayImportReview payImport={payImport} query={query} />
      )}
    </ImportScreen>
  );
}

export function PayImportScreen(): ReactElement {
  const { t } = useTranslation('payImportsStaff');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('getPayImport', { params: { id } });
  return (
    <QueryGate query={query} title={t('title')}>
      {(payImport) => <PayImportSteps payImport={payImport} query={query} />}
    </QueryGate>
  );
}
