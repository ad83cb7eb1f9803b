import { MAX_TIME_ENTRY_IMPORT_ROW_COUNT, type TimeEntryImport } from '@relais/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery } from '../../../api';
import {
  Button,
  EmptyState,
  QueryGate,
  ScreenScrollView,
  SuccessScreen,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { ImportProgress } from '../../imports/import-progress';
import { ImportScreen } from '../../imports/import-screen';
import { TableUploadButton } from './table-upload-button';
import { TemplateButton } from './template-button';
import { TimeEntryImportReview } from './time-entry-import-review';

function ImportFailure({
  preview: { errorCode = 'unreadable_table', errorLocation },
}: {
  preview: TimeEntryImport;
}): ReactElement {
  const { t } = useTranslation('timeEntryImportsStaff');
  const { formatNumber } = useFormats();
  const message = t(`failures.${errorCode}`, {
    location: errorLocation,
    rowCount: formatNumber(MAX_TIME_ENTRY_IMPORT_ROW_COUNT),
  });
  return (
    <ScreenScrollView>
      <EmptyState illustration="error" title={t('failedTitle')} message={message}>
        <TableUploadButton label={t('pickOtherFile')} />
        <TemplateButton />
      </EmptyState>
    </ScreenScrollView>
  );
}

function ImportSuccess({
  preview: { creationCount, approvalCount, refusalCount },
}: {
  preview: TimeEntryImport;
}): ReactElement {
  const { t } = useTranslation('timeEntryImportsStaff');
  return (
    <SuccessScreen
      title={t('published', { count: creationCount + approvalCount })}
      message={refusalCount > 0 ? t('doneWithRefusals', { count: refusalCount }) : t('doneMessage')}
      actions={
        <Button
          variant="accent"
          label={t('backToHours')}
          onPress={() => router.dismissTo('/staff/time-entries')}
        />
      }
    />
  );
}

export function TimeEntryImportScreen(): ReactElement {
  const { t } = useTranslation('timeEntryImportsStaff');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiListQuery('getTimeEntryImport', { params: { id }, query: {} });

  function renderStep(preview: TimeEntryImport): ReactElement {
    if (preview.status === 'published') return <ImportSuccess preview={preview} />;
    if (preview.status === 'ready')
      return <TimeEntryImportReview preview={preview} query={query} />;
    return (
      <ImportScreen overline={t('overline')} title={t('reviewTitle')} step="upload">
        {preview.status === 'failed' ? (
          <ImportFailure preview={preview} />
        ) : (
          <ImportProgress
            query={query}
            title={t('processingTitle')}
            message={t('processingMessage')}
          />
        )}
      </ImportScreen>
    );
  }

  return (
    <QueryGate query={query} title={t('reviewTitle')}>
      {renderStep}
    </QueryGate>
  );
}
