import { capitalizeText, type ApplicationSummary } from '@relais/contracts';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  Column,
  Divider,
  Icon,
  ListRow,
  RADII,
  Row,
  StepProgress,
  Text,
  useTheme,
} from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { OfferHeading } from '../offers/offer-heading';
import { SectorTile } from '../offers/sectors/sector-tile';
import { formatWorkplace } from '../offers/use-offer-texts';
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

interface ClosedApplicationRowProps {
  application: ApplicationSummary;
  isFirst: boolean;
  isLast: boolean;
}

/** Consecutive rows draw one card, while each stays an item of the virtualized list. */
export function ClosedApplicationRow({
  application,
  isFirst,
  isLast,
}: ClosedApplicationRowProps): ReactElement {
  const { colors } = useTheme();
  const { formatRelativeDay } = useFormats();
  const { id, offer, status, updatedAt } = application;
  return (
    <Column
      fill="surface"
      style={[
        styles.row,
        { borderColor: colors.border },
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}
    >
      {!isFirst && <Divider />}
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
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, borderLeftWidth: 1, borderRightWidth: 1 },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
