import type { ClientRating } from '@relais/contracts';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery } from '../../../api';
import { EmptyState, IconTile, StatusChip } from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { QueueList } from '../../../navigation/staff/queue-list';
import type { QueueRowContent } from '../../../navigation/staff/queue-row';
import { StaffSplitScreen } from '../../../navigation/staff/staff-split-screen';
import { useStableSelection } from '../../../navigation/staff/use-stable-selection';
import { ClientEvaluationsDetail } from './client-evaluations-screen';

export function ClientRatingListScreen(): ReactElement {
  const { t } = useTranslation(['evaluationsStaff', 'evaluations']);
  const { formatNumber } = useFormats();
  const ratingsQuery = useApiListQuery('listClientRatings', { query: {} });
  const selection = useStableSelection('/staff/evaluations', ratingsQuery.data?.items);
  const { selectedId } = selection;

  function describeRating(rating: ClientRating): QueueRowContent {
    const hasAlert = rating.lowSafetyCount > 0;
    const score = t('evaluations:score', { score: formatNumber(rating.overall, 1) });
    return {
      leading: hasAlert ? (
        <IconTile icon={ShieldAlert} tone="danger" />
      ) : (
        <IconTile icon={Star} tone="accent" />
      ),
      title: rating.clientName,
      subtitle: `${score} · ${t('evaluationCount', { count: rating.evaluationCount })}`,
      status: hasAlert && (
        <StatusChip tone="danger" label={t('lowSafetyCount', { count: rating.lowSafetyCount })} />
      ),
    };
  }

  return (
    <StaffSplitScreen
      section="evaluations"
      subtitle={t('subtitle')}
      detail={
        selectedId && (
          <ClientEvaluationsDetail key={selectedId} clientKey={selectedId} headerVariant="pane" />
        )
      }
    >
      <QueueList
        query={ratingsQuery}
        selection={selection}
        describeItem={describeRating}
        emptyState={
          <EmptyState
            illustration="emptyMessages"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
    </StaffSplitScreen>
  );
}
