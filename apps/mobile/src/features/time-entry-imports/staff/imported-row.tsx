import {
  formatFullName,
  WORK_TIME_LIMIT_MINUTES,
  type TimeEntryImportItem,
} from '@relais/contracts';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, IconTile, ListRow, Row, StatusChip, Text } from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { useStaffLayout } from '../../../navigation/staff/use-staff-layout';

const OUTCOME_TONES = { creation: 'success', approval: 'info', duplicate: 'neutral' } as const;

function RefusedRow({
  item: { line, column, value, errorCode, user },
}: {
  item: TimeEntryImportItem;
}): ReactElement {
  const { t } = useTranslation('timeEntryImportsStaff');
  const details = [user && formatFullName(user), errorCode && t(`causes.${errorCode}`)];
  return (
    <ListRow
      leading={<IconTile icon={CircleAlert} tone="danger" size="small" />}
      title={t(value ? 'cell' : 'emptyCell', { line, column, value })}
      subtitle={
        <Text variant="label" color="danger">
          {details.filter(Boolean).join(' · ')}
        </Text>
      }
    />
  );
}

export function ImportedRow({ item }: { item: TimeEntryImportItem }): ReactElement {
  const { t } = useTranslation('timeEntryImportsStaff');
  const { formatDate, formatDuration } = useFormats();
  const { hasDetailPane: isWide } = useStaffLayout();
  const {
    outcome,
    user,
    line,
    workDate,
    startTime,
    endTime,
    breakMinutes,
    workedMinutes = 0,
  } = item;
  if (outcome === 'refusal' || !user || !workDate) return <RefusedRow item={item} />;

  const result = (
    <Row isWrapping gap={8}>
      {item.exceededLimits.map((limit) => (
        <StatusChip
          key={limit}
          tone="warning"
          label={t(`exceededLimits.${limit}`, {
            duration: formatDuration(WORK_TIME_LIMIT_MINUTES[limit]),
          })}
        />
      ))}
      <StatusChip tone={OUTCOME_TONES[outcome]} label={t(`outcomes.${outcome}`)} />
      <Text variant="bodyStrong" align="right" style={{ minWidth: 64, flexGrow: 1 }}>
        {formatDuration(workedMinutes)}
      </Text>
    </Row>
  );
  const subtitle = (
    <>
      <Text variant="label" color="textSecondary">
        {t('line', { line })} ·{' '}
        {t('shift', {
          date: formatDate(workDate, 'weekdayDate'),
          startTime,
          endTime,
          breakMinutes,
        })}
      </Text>
      {!isWide && result}
    </>
  );
  return (
    <ListRow
      leading={<Avatar person={user} size={40} />}
      title={formatFullName(user)}
      subtitle={subtitle}
      trailing={isWide && result}
    />
  );
}
