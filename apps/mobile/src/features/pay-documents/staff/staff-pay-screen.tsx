import { formatFullName, getPeriod } from '@relais/contracts';
import { router } from 'expo-router';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Files from 'lucide-react-native/icons/files';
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
import { UnfinishedPayImports } from '../../pay-document-imports/staff/unfinished-pay-imports';
import { StaffPayDocumentCard } from './staff-pay-document-card';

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
  const { t } = useTranslation(['payDocuments', 'payImportsStaff', 'payrollExportsStaff']);
  const header = (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon={Files} />}
          title={t('payImportsStaff:title')}
          subtitle={t('payImportsStaff:subtitle')}
          onPress={() => router.push('/staff/pay/imports/new')}
        />
        <ListRow
          leading={<IconTile icon={FilePlus} />}
          title={t('staff.publishTitle')}
          subtitle={t('staff.publishSubtitle')}
          onPress={() => router.push('/staff/pay/new')}
        />
        <ListRow
          leading={<IconTile icon={FileSpreadsheet} />}
          title={t('payrollExportsStaff:title')}
          subtitle={t('payrollExportsStaff:subtitle')}
          onPress={() => router.push('/staff/pay/exports')}
        />
      </ListCard>
      <UnfinishedPayImports />
      <CertificateRequests />
      <Section title={t('staff.published')} />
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
            title={t('staff.emptyTitle')}
            message={t('staff.emptyMessage')}
          />
        }
      />
    </StaffSectionScreen>
  );
}
