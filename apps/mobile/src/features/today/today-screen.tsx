import type { Today } from '@relais/contracts';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../api';
import { Button, Column, ListSkeleton, QueryView, Row } from '../../design-system';
import { StaffSectionScreen } from '../../navigation/staff/staff-section-screen';
import { openStaffSection } from '../../navigation/staff/staff-sections';
import { useStaffLayout } from '../../navigation/staff/use-staff-layout';
import { GreetingHeader } from '../home/greeting-header';
import { AdvancesPanel, ApplicationsPanel } from './decision-panels';
import { ExpiringDocumentsPanel, PayrollCard, ReadyCandidatesPanel } from './follow-up-panels';
import { QueueCards } from './queue-cards';

function TodayHeader({ today }: { today: Today | undefined }): ReactElement {
  const { t } = useTranslation('today');
  const { hasSidebar, hasDetailPane } = useStaffLayout();
  const totalCount = Object.values(today?.queues ?? {}).reduce(
    (sum, { itemCount }) => sum + itemCount,
    0,
  );
  const actions = hasSidebar && (
    <>
      {hasDetailPane && (
        <Button
          variant="outline"
          isCompact
          icon={Search}
          label={t('searchPeople')}
          onPress={() => openStaffSection('/staff/people')}
        />
      )}
      <Button
        isCompact
        icon={Plus}
        label={t('publishOffer')}
        onPress={() => router.push('/staff/offers/new')}
      />
    </>
  );
  return (
    <GreetingHeader
      unreadNotificationCount={today?.unreadNotificationCount}
      summary={today && hasSidebar ? t('summary', { count: totalCount }) : undefined}
      actions={actions}
    />
  );
}

export function TodayScreen(): ReactElement {
  const todayQuery = useApiQuery('getToday');
  return (
    <StaffSectionScreen section="today" header={<TodayHeader today={todayQuery.data} />}>
      <QueryView query={todayQuery} skeleton={<ListSkeleton heroHeight={130} />}>
        {(today) => (
          <>
            <QueueCards queues={today.queues} />
            <Row gap={12} align="flex-start" isWrapping>
              <Column gap={12} style={{ flexGrow: 3, flexShrink: 1, flexBasis: 420 }}>
                <AdvancesPanel advances={today.requestedAdvances} />
                <ApplicationsPanel offers={today.offersWithUnreadApplications} />
              </Column>
              <Column gap={12} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 310 }}>
                <ReadyCandidatesPanel candidates={today.readyCandidates} />
                <ExpiringDocumentsPanel documents={today.expiringDocuments} />
                <PayrollCard payroll={today.payroll} />
              </Column>
            </Row>
          </>
        )}
      </QueryView>
    </StaffSectionScreen>
  );
}
