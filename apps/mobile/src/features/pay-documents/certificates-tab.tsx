import type { PayOverview } from '@relais/contracts';
import Clock from 'lucide-react-native/icons/clock';
import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery, useApiMutation, useApiQuery } from '../../api';
import {
  Button,
  Card,
  EmptyState,
  ErrorBanner,
  IconText,
  IconTile,
  ListRow,
  ListSkeleton,
  QueryList,
  StatusChip,
} from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { CertificateCard } from './certificate-card';
import { DownloadAllButton } from './download-all-button';

function MissingCertificateCard({
  assignment,
}: {
  assignment: PayOverview['missingCertificates'][number];
}): ReactElement {
  const { t } = useTranslation('payDocuments');
  const { formatDate } = useFormats();
  const requestCertificate = useApiMutation('requestCertificate');
  const { id, jobTitle, clientName, endDate, requestedAt } = assignment;
  return (
    <Card gap={4} style={{ paddingTop: 2 }}>
      <ListRow
        leading={<IconTile icon={FileClock} tone="neutral" />}
        title={jobTitle}
        subtitle={t('endedAssignment', { clientName, date: formatDate(endDate, 'date') })}
      />
      <ErrorBanner error={requestCertificate.error} />
      {requestedAt ? (
        <StatusChip
          tone="info"
          icon={Clock}
          label={t('certificateRequested', { date: formatDate(requestedAt, 'dayMonth') })}
        />
      ) : (
        <Button
          variant="tonal"
          isCompact
          label={t('requestCertificate')}
          isLoading={requestCertificate.isPending}
          onPress={() => requestCertificate.mutate({ params: { id } })}
        />
      )}
    </Card>
  );
}

export function CertificatesTab(): ReactElement {
  const { t } = useTranslation('payDocuments');
  const certificatesQuery = useApiListQuery('listPayDocuments', { query: { kind: 'certificate' } });
  const missingCertificates = useApiQuery('getPayOverview').data?.missingCertificates ?? [];
  const hasMissingCertificates = missingCertificates.length > 0;
  const hint = <IconText text={t('certificateHint')} />;
  return (
    <QueryList
      query={certificatesQuery}
      header={
        hasMissingCertificates &&
        missingCertificates.map((assignment) => (
          <MissingCertificateCard key={assignment.id} assignment={assignment} />
        ))
      }
      renderItem={({ item, index }) => (
        <CertificateCard certificate={item} hasCover={index === 0} />
      )}
      footer={
        <>
          {hint}
          <DownloadAllButton />
        </>
      }
      skeleton={<ListSkeleton heroHeight={220} rowCount={2} />}
      emptyState={
        hasMissingCertificates ? (
          hint
        ) : (
          <EmptyState
            illustration="emptyPayslips"
            title={t('emptyCertificatesTitle')}
            message={t('certificateHint')}
          />
        )
      }
    />
  );
}
