import type { StaffDocument } from '@relais/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useApiQuery } from '../../../api';
import {
  Banner,
  Column,
  IconText,
  ListSkeleton,
  QueryGate,
  Screen,
  ScreenScrollView,
  StaleDataNotice,
  useToasts,
  type QueryState,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { navigateBack } from '../../../navigation/navigate-back';
import { useStaffLayout } from '../../../navigation/staff/use-staff-layout';
import { RejectionBanner } from '../rejection-banner';
import { DecisionBar } from './decision-bar';
import { PageViewer } from './page-viewer';
import { ReviewFacts } from './review-facts';
import { ReviewHeader } from './review-header';

interface ReviewProps {
  headerVariant: 'pane' | 'nested';
  /** Shows another document of the queue. */
  onSelect: (documentId: string) => void;
}

function LoadedReview({
  document,
  query,
  headerVariant,
  onSelect,
}: ReviewProps & { document: StaffDocument; query: QueryState<StaffDocument> }): ReactElement {
  const { t } = useTranslation('documentsStaff');
  const { formatDayAndTime } = useFormats();
  const { showSuccess } = useToasts();
  const { hasSidebar } = useStaffLayout();
  const [expiresAt, setExpiresAt] = useState(document.expiresAt ?? '');

  function showNextDocument({ status, user, queue }: StaffDocument): void {
    showSuccess(t(status === 'approved' ? 'approved' : 'rejected', { firstName: user.firstName }));
    const nextId = queue.nextId ?? queue.previousId;
    if (nextId) onSelect(nextId);
    else if (headerVariant === 'nested') navigateBack();
  }

  return (
    <Screen
      isWide
      headerVariant={headerVariant}
      header={
        <ReviewHeader
          document={document}
          hasBackButton={headerVariant === 'nested'}
          onSelect={onSelect}
        />
      }
      footer={
        document.status === 'pending' && (
          <DecisionBar
            document={document}
            expiresAt={expiresAt || null}
            onDecided={showNextDocument}
          />
        )
      }
    >
      <StaleDataNotice query={query} />
      <ScreenScrollView onRefresh={query.refetch}>
        {document.status === 'superseded' && <Banner tone="info" message={t('superseded')} />}
        <RejectionBanner version={document} />
        <Column gap={20} style={hasSidebar && styles.columns}>
          <PageViewer files={document.files} />
          <Column style={hasSidebar && styles.facts}>
            <ReviewFacts
              document={document}
              expiresAt={expiresAt}
              onChangeExpiresAt={setExpiresAt}
            />
          </Column>
        </Column>
        {!!document.reviewedAt && (
          <IconText text={t('reviewed', { time: formatDayAndTime(document.reviewedAt) })} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

export function DocumentReview({
  documentId,
  ...reviewProps
}: ReviewProps & { documentId: string }): ReactElement {
  const documentQuery = useApiQuery('getStaffDocument', { params: { id: documentId } });
  return (
    <QueryGate
      query={documentQuery}
      headerVariant={reviewProps.headerVariant}
      skeleton={<ListSkeleton rowCount={2} heroHeight={420} />}
    >
      {(document) => <LoadedReview document={document} query={documentQuery} {...reviewProps} />}
    </QueryGate>
  );
}

export function DocumentReviewScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <DocumentReview
      key={id}
      headerVariant="nested"
      documentId={id}
      onSelect={(documentId) => router.setParams({ id: documentId })}
    />
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexGrow: 1 },
  facts: { width: 208 },
});
