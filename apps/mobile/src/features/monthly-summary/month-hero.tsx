import { addPeriodMonths, capitalizeText, getPeriod, type MonthlySummary } from '@relais/contracts';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Divider, HeroCard, IconText, PeriodStepper, Text } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';

interface MonthHeroProps {
  period: string;
  onChangePeriod: (period: string) => void;
  summary: MonthlySummary | undefined;
}

function Total({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column accessible>
      <Text variant="label" color="onBrandSecondary">
        {label}
      </Text>
      <Text variant="displayMedium" color="accent">
        {value}
      </Text>
    </Column>
  );
}

export function MonthHero({ period, onChangePeriod, summary }: MonthHeroProps): ReactElement {
  const { t } = useTranslation('monthlySummary');
  const { today, formatDate, formatDuration, formatMoney } = useFormats();
  const isPastMonth = period < getPeriod(today);
  const hasTotals = summary !== undefined && summary.assignments.length > 0;
  return (
    <HeroCard style={!hasTotals && { paddingBottom: 16 }}>
      <PeriodStepper
        title={capitalizeText(formatDate(period, 'monthYear'))}
        previousLabel={t('previousMonth')}
        nextLabel={t('nextMonth')}
        hasNext={isPastMonth}
        onStep={(offset) => onChangePeriod(addPeriodMonths(period, offset))}
      />
      {hasTotals && (
        <>
          <Total label={t('hours')} value={formatDuration(summary.workedMinutes)} />
          {summary.unapprovedMinutes > 0 && (
            <IconText
              icon={Hourglass}
              color="onBrand"
              text={t('unapprovedTotal', { duration: formatDuration(summary.unapprovedMinutes) })}
            />
          )}
          <Divider color="brandElevated" />
          <Total label={t('grossPay')} value={formatMoney(summary.grossPayCents)} />
          {!isPastMonth && (
            <IconText icon={CalendarClock} color="onBrandSecondary" text={t('currentMonth')} />
          )}
        </>
      )}
    </HeroCard>
  );
}
