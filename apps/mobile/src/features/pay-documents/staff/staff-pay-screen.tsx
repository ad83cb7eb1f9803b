import { formatFullName, getPeriod } from '@relais/contracts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery, useApiQuery } from '../../../api';
import {
  Avatar,
  EmptyState,
  ListCard,
  ListRow,
  QueryRowList,
  Section,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { StaffSectionScreen } from '../../../navigation/staff/staff-section-screen';
import { UnfinishedPayImports } from '../../pay-document-imports/staff/unfinished-pay-imports';
import { PayActionCards } from './pay-action-cards';
import { StaffPayDocumentRow } from './staff-pay-document-row';

function CertificateRequests(): ReactElement | null {
  const { t } = useTranslation('payDocuments');
  const { formatDate } = useFormats();
  const requests = useApiQuery('listCertificateRequests', { query: {} }).data?.items ?? [];
  if (requests.length === 0) return null;
  return (
    <Section title={t('staff.requests')}>
      <ListCard>
        {requests.map(({ id, user, clientName, endDate }) => (
          <ListRow
            key={id}
            leading={<Avatar person={user} size={40} />}
            title={formatFullName(user)}
            subtitle={t('endedAssignment', { clientName, date: formatDate(endDate, 'date') })}
            onPress={() =>
              router.push({
                pathname: '/staff/pay/new',
                params: { userId: user.id, assignmentId: id, period: getPeriod(endDate) },
              })
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function StaffPayScreen(): ReactElement {
  const { t } = useTranslation('payDocuments');
  const header = (
    <>
      <PayActionCards />
      <UnfinishedPayImports />
      <CertificateRequests />
      <Section title={t('staff.published')} />
    </>
  );
  return (
    <StaffSectionScreen section="pay">
      <QueryRowList
        query={useApiListQuery('listStaffPayDocuments', { query: {} })}
        header={header}
        renderRow={(item) => <StaffPayDocumentRow payDocument={item} />}
        emptyState={
          <EmptyState
            illustration="emptyPayslips"
            title={t('staff.emptyTitle')}
            message={t('staff.emptyMessage')}
          />
        }
      />
    </StaffSectionScreen>
  );
}
