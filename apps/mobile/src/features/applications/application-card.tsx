import { capitalizeText, type ApplicationSummary } from '@relais/contracts';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, ListRow, Row, StepProgress, Text } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { formatWorkplace } from '../offers/format-workplace';
import { OfferHeading } from '../offers/offer-heading';
import { SectorTile } from '../offers/sectors/sector-tile';
import { ApplicationStatusChip } from './application-status-chip';
import { APPLICATION_STEP_COUNT, listUpcomingSteps } from './application-steps';

/** An open application, with its progress. */
export function ApplicationCard({
  application,
}: {
  application: ApplicationSummary;
}): ReactElement {
  const { t } = useTranslation(['applications', 'common']);
  const { formatRelativeDay } = useFormats();
  const { id, offer, status, interview, updatedAt } = application;
  const dateText = interview
    ? t('common:dayAndTime', { day: formatRelativeDay(interview.date), time: interview.time })
    : formatRelativeDay(updatedAt);
  return (
    <Card onPress={() => router.push(`/applications/${id}`)}>
      <OfferHeading offer={offer} subtitle={formatWorkplace(offer)} />
      <StepProgress
        label={t('progress')}
        stepCount={APPLICATION_STEP_COUNT}
        completedCount={APPLICATION_STEP_COUNT - listUpcomingSteps(status).length}
      />
      <Row gap={6}>
        <ApplicationStatusChip status={status} />
        <Text variant="label" color="textSecondary" align="right" isFlexible>
          {capitalizeText(dateText)}
        </Text>
        <Icon icon={ChevronRight} color="textSecondary" size={20} />
      </Row>
    </Card>
  );
}

export function ClosedApplicationRow({
  application,
}: {
  application: ApplicationSummary;
}): ReactElement {
  const { formatRelativeDay } = useFormats();
  const { id, offer, status, updatedAt } = application;
  return (
    <ListRow
      title={offer.title}
      leading={<SectorTile sector={offer.sector} />}
      subtitle={
        <Row gap={8} isWrapping>
          <ApplicationStatusChip status={status} />
          <Text variant="label" color="textSecondary">
            {formatRelativeDay(updatedAt)}
          </Text>
        </Row>
      }
      onPress={() => router.push(`/applications/${id}`)}
    />
  );
}
