import { capitalizeText, type Assignment } from '@relais/contracts';
import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';

import { Card, Column, IconText, ListRow, Row } from '../../design-system';
import { formatWorkplace } from '../offers/format-workplace';
import { AssignmentActions } from './assignment-actions';
import { AssignmentStatusChip } from './assignment-status-chip';
import { AssignmentTile } from './assignment-tile';
import { useAssignmentFormats } from './use-assignment-formats';

export function AssignmentCard({ assignment }: { assignment: Assignment }): ReactElement {
  const { formatPeriod } = useAssignmentFormats();
  return (
    <Card gap={0} style={{ paddingTop: 3 }}>
      <ListRow
        leading={<AssignmentTile sector={assignment.sector} />}
        title={assignment.jobTitle}
        subtitle={formatWorkplace(assignment)}
        onPress={() => router.push(`/assignments/${assignment.id}`)}
      />
      <Column gap={12}>
        <Row gap={8} justify="space-between" isWrapping>
          <IconText icon={Calendar} text={capitalizeText(formatPeriod(assignment))} />
          {assignment.status !== 'ended' && <AssignmentStatusChip status={assignment.status} />}
        </Row>
        <AssignmentActions assignment={assignment} />
      </Column>
    </Card>
  );
}
