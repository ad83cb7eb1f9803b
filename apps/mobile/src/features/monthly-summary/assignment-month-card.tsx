import { capitalizeText, type AssignmentMonth } from '@relais/contracts';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, DetailRow, Divider, ListRow, StatusChip } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { AssignmentTile } from '../assignments/assignment-tile';
import { useAssignmentFormats } from '../assignments/use-assignment-formats';

export function AssignmentMonthCard({ assignment }: { assignment: AssignmentMonth }): ReactElement {
  const { t } = useTranslation('monthlySummary');
  const { formatDate, formatDuration, formatMoney } = useFormats();
  const { formatHourlyRate } = useAssignmentFormats();
  const { jobTitle, clientName, sector, payLines, grossPayCents, unapprovedEntries } = assignment;
  return (
    <Card gap={8} style={{ paddingTop: 2 }}>
      <Column style={{ marginBottom: 4 }}>
        <ListRow
          title={jobTitle}
          subtitle={clientName}
          leading={<AssignmentTile sector={sector} />}
        />
        <Divider />
      </Column>
      {payLines.map(({ workedMinutes, hourlyRateCents }) => (
        <DetailRow
          key={hourlyRateCents}
          label={t('hoursAtRate', { rate: formatHourlyRate(hourlyRateCents) })}
          value={formatDuration(workedMinutes)}
        />
      ))}
      <DetailRow label={t('basePay')} value={formatMoney(grossPayCents)} />
      {unapprovedEntries.length > 0 && (
        <Column gap={8} padding={12} fill="background" radius="input" style={{ marginTop: 4 }}>
          <StatusChip tone="info" icon={Hourglass} label={t('unapprovedTitle')} />
          {unapprovedEntries.map(({ id, workDate, workedMinutes }) => (
            <DetailRow
              key={id}
              label={capitalizeText(formatDate(workDate, 'weekdayDate'))}
              value={formatDuration(workedMinutes)}
            />
          ))}
        </Column>
      )}
    </Card>
  );
}
