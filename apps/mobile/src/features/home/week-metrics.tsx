import type { AdvanceEligibility, CurrentWeek } from '@relais/contracts';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Card, Icon, Row, Text, useIsNarrowWindow } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';

const MIN_CARD_WIDTH = 134;

interface MetricCardProps {
  label: string;
  value: string;
  caption: string;
  path: string;
  isAccent?: boolean;
}

function MetricCard({ label, value, caption, path, isAccent }: MetricCardProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowWindow();
  const secondaryColor = isAccent ? 'onAccent' : 'textSecondary';
  return (
    <Card
      gap={0}
      padding={isNarrow ? 12 : 16}
      fill={isAccent ? 'accent' : 'surface'}
      onPress={() => router.push(path)}
      style={{ flexGrow: 1, flexBasis: MIN_CARD_WIDTH * fontScale, paddingRight: 10 }}
    >
      <Row>
        <Text variant="labelStrong" color={secondaryColor} isFlexible>
          {label}
        </Text>
        {!isNarrow && <Icon icon={ChevronRight} color={secondaryColor} size={20} />}
      </Row>
      <Text
        variant={width / fontScale >= 375 ? 'displayMedium' : 'titleLarge'}
        color={isAccent ? 'onAccent' : 'text'}
      >
        {value}
      </Text>
      <Text variant="label" color={secondaryColor}>
        {caption}
      </Text>
    </Card>
  );
}

function AdvanceMetric({ eligibility }: { eligibility: AdvanceEligibility }): ReactElement | null {
  const { t } = useTranslation('home', { keyPrefix: 'advance' });
  const { formatWholeEuros } = useFormats();
  const { openAdvance, disabledReason, eligibleMaxCents } = eligibility;

  if (disabledReason === 'feature_disabled') return null;
  if (openAdvance) {
    const caption = t(openAdvance.status === 'approved' ? 'approved' : 'requested');
    return (
      <MetricCard
        label={t('label')}
        value={formatWholeEuros(openAdvance.amountCents)}
        caption={caption}
        path={`/advances/${openAdvance.id}`}
      />
    );
  }
  return (
    <MetricCard
      label={t('label')}
      value={formatWholeEuros(disabledReason ? 0 : eligibleMaxCents)}
      caption={t(disabledReason ? 'unavailable' : 'available')}
      path="/advances/new"
      isAccent={!disabledReason}
    />
  );
}

export function WeekMetrics({ week }: { week: CurrentWeek }): ReactElement {
  const { t } = useTranslation('home');
  const { formatDuration } = useFormats();
  const caption =
    week.timesheet.plannedMinutes > 0
      ? t('plannedHours', { duration: formatDuration(week.timesheet.plannedMinutes) })
      : t('workedHours');
  return (
    <Row gap={12} align="stretch" isWrapping>
      <MetricCard
        label={t('thisWeek')}
        value={formatDuration(week.timesheet.workedMinutes)}
        caption={caption}
        path="/hours"
      />
      <AdvanceMetric eligibility={week.advanceEligibility} />
    </Row>
  );
}
