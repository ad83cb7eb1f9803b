import { formatFullName, getPeriod } from '@relais/contracts';
import { router } from 'expo-router';
import FilePlus from 'lucide-react-native/icons/file-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery, useApiQuery } from '../../../api';
import {
  Avatar,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  QueryList,
  Section,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { StaffSectionScreen } from '../../../navigation/staff/staff-section-screen';
import { StaffPayDocumentCard } from './staff-pay-document-card';

function CertificateRequests(): ReactElement | null {
  const { t } = useTranslation('payDocuments');
  const { formatDate } = useFormats();
  const requests = useApiQuery('listCertificateRequests', { query: {} }).data?.items ?? [];
  if (requests.length === 0) return null;
  return (
    <Section title={t('staff.requests')}>
      <ListCard>
        {requests.map(({ id, person, clientName, endDate }) => (
          <ListRow
            key={id}
            leading={<Avatar person={person} size={40} />}
            title={formatFullName(person)}
            subtitle={t('endedAssignment', { clientName, date: formatDate(endDate, 'date') })}
            onPress={() =>
              router.push({
                pathname: '/staff/pay/new',
                params: { userId: person.id, assignmentId: id, period: getPeriod(endDate) },
              })
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function StaffPayScreen(): ReactElement {
  const { t } = useTranslation('payDocuments', { keyPrefix: 'staff' });
  const header = (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon={FilePlus} />}
          title={t('publishTitle')}
          subtitle={t('publishSubtitle')}
          onPress={() => router.push('/staff/pay/new')}
        />
      </ListCard>
      <CertificateRequests />
      <Section title={t('published')} />
    </>
  );
  return (
    <StaffSectionScreen section="pay">
      <QueryList
        query={useApiListQuery('listStaffPayDocuments', { query: {} })}
        header={header}
        renderItem={({ item }) => <StaffPayDocumentCard payDocument={item} />}
        emptyState={
          <EmptyState
            illustration="emptyPayslips"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
    </StaffSectionScreen>
  );
}
