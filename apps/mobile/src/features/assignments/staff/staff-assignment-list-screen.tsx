import { formatFullName } from '@relais/contracts';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery } from '../../../api';
import { Avatar, Button, EmptyState, IconButton, Row, Text } from '../../../design-system';
import { QueueList } from '../../../navigation/staff/queue-list';
import { QueueTabs } from '../../../navigation/staff/queue-tabs';
import { StaffSplitScreen } from '../../../navigation/staff/staff-split-screen';
import { useStableSelection } from '../../../navigation/staff/use-stable-selection';
import { AssignmentStatusChip } from '../assignment-status-chip';
import { useAssignmentFormats } from '../use-assignment-formats';
import { StaffAssignmentDetail } from './staff-assignment-screen';

const SCOPES = ['current', 'past'] as const;
type Scope = (typeof SCOPES)[number];

export function StaffAssignmentListScreen(): ReactElement {
  const { t } = useTranslation(['assignmentsStaff', 'assignmentExtensionsStaff']);
  const { formatShortPeriod } = useAssignmentFormats();
  const [scope, setScope] = useState<Scope>('current');
  const assignmentsQuery = useApiListQuery('listStaffAssignments', { query: { scope } });
  const selection = useStableSelection('/staff/assignments', assignmentsQuery.data?.items, scope);
  const { selectedId } = selection;

  function selectScope(nextScope: Scope): void {
    setScope(nextScope);
    router.setParams({ selectedId: '' });
  }

  return (
    <StaffSplitScreen
      section="assignments"
      actions={
        <IconButton
          variant="primary"
          icon={Plus}
          label={t('newTitle')}
          onPress={() => router.push('/staff/assignments/new')}
        />
      }
      toolbar={
        <>
          <QueueTabs
            options={SCOPES.map((value) => ({ value, label: t(`scopes.${value}`) }))}
            value={scope}
            onChange={selectScope}
          />
          {scope === 'current' && !!assignmentsQuery.data?.items.length && (
            <Button
              variant="tonal"
              isCompact
              icon={CalendarPlus}
              label={t('assignmentExtensionsStaff:title')}
              onPress={() => router.push('/staff/assignments/extend')}
            />
          )}
        </>
      }
      detail={
        selectedId && (
          <StaffAssignmentDetail key={selectedId} id={selectedId} headerVariant="pane" />
        )
      }
    >
      <QueueList
        query={assignmentsQuery}
        selection={selection}
        describeItem={(assignment) => ({
          leading: <Avatar person={assignment.user} />,
          title: formatFullName(assignment.user),
          subtitle: `${assignment.clientName} · ${assignment.jobTitle}`,
          status: (
            <Row isWrapping style={{ columnGap: 8 }}>
              <AssignmentStatusChip status={assignment.status} />
              <Text variant="caption" color="textSecondary">
                {formatShortPeriod(assignment)}
              </Text>
            </Row>
          ),
        })}
        emptyState={
          <EmptyState
            illustration="emptyApplications"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
    </StaffSplitScreen>
  );
}
