import { formatFullName, type OfferTerms, type StaffApplication } from '@relais/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useApiQuery } from '../../../api';
import {
  Card,
  Column,
  IconButton,
  ListCard,
  ListRow,
  QueryGate,
  Row,
  Screen,
  SCREEN_MARGIN,
  ScreenScrollView,
  StaleDataNotice,
} from '../../../design-system';
import { FilePreview } from '../../files/file-preview';
import { useFileActions } from '../../files/use-file-actions';
import { canPreviewFile } from '../../files/use-local-file';
import { formatWorkplace } from '../../offers/format-workplace';
import { SectorTile } from '../../offers/sectors/sector-tile';
import { ApplicationStatusChip } from '../application-status-chip';
import { SentCvCard } from '../sent-cv-card';
import { ApplicantDetails } from './applicant-details';
import { DecisionActions } from './decision-actions';

function OfferLink({ offer }: { offer: OfferTerms }): ReactElement {
  return (
    <ListCard>
      <ListRow
        title={offer.title}
        subtitle={formatWorkplace(offer)}
        leading={<SectorTile sector={offer.sector} size="small" />}
        onPress={() => router.push(`/staff/offers/${offer.id}`)}
      />
    </ListCard>
  );
}

function SideBySideContent({ application }: { application: StaffApplication }): ReactElement {
  const { t } = useTranslation('applicationsStaff');
  const { openFile } = useFileActions();
  return (
    <Row isFlexible align="stretch">
      <Column isFlexible gap={12} style={styles.previewColumn}>
        <OfferLink offer={application.offer} />
        <Column isFlexible radius="card" style={styles.preview}>
          <FilePreview file={application.cvFile} />
          <Column style={styles.enlargeButton}>
            <IconButton
              icon={Maximize2}
              label={t('enlargeCv')}
              onPress={() => openFile(application.cvFile)}
            />
          </Column>
        </Column>
      </Column>
      <Column style={styles.detailsColumn}>
        <ScreenScrollView>
          <ApplicantDetails application={application} />
        </ScreenScrollView>
      </Column>
    </Row>
  );
}

interface StaffApplicationDetailProps {
  id: string;
  isPane?: boolean;
}

export function StaffApplicationDetail({ id, isPane }: StaffApplicationDetailProps): ReactElement {
  const { t } = useTranslation(['applicationsStaff', 'applications']);
  const applicationQuery = useApiQuery('getStaffApplication', { params: { id } });
  const headerVariant = isPane ? 'pane' : 'nested';
  return (
    <QueryGate title={t('title')} headerVariant={headerVariant} query={applicationQuery}>
      {(application) => (
        <Screen
          isWide={isPane}
          headerVariant={headerVariant}
          title={formatFullName(application.applicant)}
          subtitle={isPane ? undefined : t(`applications:statuses.${application.status}`)}
          actions={isPane && <ApplicationStatusChip status={application.status} />}
          footer={<DecisionActions application={application} />}
        >
          <StaleDataNotice query={applicationQuery} />
          {isPane && canPreviewFile(application.cvFile) ? (
            <SideBySideContent application={application} />
          ) : (
            <ScreenScrollView onRefresh={applicationQuery.refetch}>
              <OfferLink offer={application.offer} />
              <SentCvCard file={application.cvFile} />
              <Card>
                <ApplicantDetails application={application} />
              </Card>
            </ScreenScrollView>
          )}
        </Screen>
      )}
    </QueryGate>
  );
}

export function StaffApplicationScreen(): ReactElement {
  return <StaffApplicationDetail id={useLocalSearchParams<{ id: string }>().id} />;
}

const styles = StyleSheet.create({
  previewColumn: { paddingLeft: SCREEN_MARGIN, paddingTop: 6, paddingBottom: 16 },
  preview: { overflow: 'hidden' },
  enlargeButton: { position: 'absolute', right: 12, bottom: 12 },
  detailsColumn: { width: '44%' },
});
