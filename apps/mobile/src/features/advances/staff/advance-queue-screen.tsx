import {
  ADVANCE_STAGES,
  formatFullName,
  type AdvanceStage,
  type StaffAdvance,
} from '@relais/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery } from '../../../api';
import { Avatar, EmptyState, Row, StatusChip } from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { QueueList } from '../../../navigation/staff/queue-list';
import type { QueueRowContent } from '../../../navigation/staff/queue-row';
import { QueueTabs } from '../../../navigation/staff/queue-tabs';
import { StaffSplitScreen } from '../../../navigation/staff/staff-split-screen';
import { useStableSelection } from '../../../navigation/staff/use-stable-selection';
import { AdvanceStatusChip } from '../advance-status-chip';
import { AdvanceReviewDetail } from './advance-review-screen';

export function AdvanceQueueScreen(): ReactElement {
  const { t } = useTranslation('advancesStaff');
  const { formatDayAndTime, formatWholeEuros } = useFormats();
  const { stage = 'requested' } = useLocalSearchParams<{ stage?: AdvanceStage }>();
  const advancesQuery = useApiListQuery('listStaffAdvances', { query: { stage } });
  const selection = useStableSelection('/staff/advances', advancesQuery.data?.items, stage);
  const { selectedId } = selection;

  function describeAdvance(advance: StaffAdvance): QueueRowContent {
    return {
      leading: <Avatar person={advance.user} />,
      title: formatFullName(advance.user),
      subtitle: `${formatWholeEuros(advance.amountCents)} · ${formatDayAndTime(advance.createdAt)}`,
      status: (
        <Row gap={4} isWrapping>
          <AdvanceStatusChip status={advance.status} />
          {advance.excessCents > 0 && (
            <StatusChip
              tone="warning"
              label={t('excess', { amount: formatWholeEuros(advance.excessCents) })}
            />
          )}
        </Row>
      ),
    };
  }

  return (
    <StaffSplitScreen
      section="advances"
      toolbar={
        <QueueTabs
          options={ADVANCE_STAGES.map((value) => ({ value, label: t(`stages.${value}`) }))}
          value={stage}
          onChange={(nextStage) => router.setParams({ stage: nextStage, selectedId: '' })}
        />
      }
      detail={
        selectedId && <AdvanceReviewDetail key={selectedId} id={selectedId} headerVariant="pane" />
      }
    >
      <QueueList
        query={advancesQuery}
        selection={selection}
        describeItem={describeAdvance}
        emptyState={
          <EmptyState
            illustration="emptyPayslips"
            title={t(`emptyTitles.${stage}`)}
            message={t('emptyMessage')}
          />
        }
      />
    </StaffSplitScreen>
  );
}
