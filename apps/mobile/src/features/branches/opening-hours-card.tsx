import { capitalizeText, type Branch } from '@relais/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, DetailRow } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { formatOpeningTime } from './use-opening-status';
import { useWeekdays } from './use-weekdays';

export function OpeningHoursCard({ openingHours }: Pick<Branch, 'openingHours'>): ReactElement {
  const { t } = useTranslation('branches');
  const { locale } = useFormats();
  return (
    <Card>
      {useWeekdays().map(({ isoWeekday, name }) => {
        const periods = openingHours
          .filter((period) => period.isoWeekday === isoWeekday)
          .sort((left, right) => left.startTime.localeCompare(right.startTime))
          .map(
            ({ startTime, endTime }) =>
              `${formatOpeningTime(locale, startTime)} – ${formatOpeningTime(locale, endTime)}`,
          );
        return (
          <DetailRow
            key={isoWeekday}
            label={capitalizeText(name)}
            value={periods.join(', ') || t('closed')}
          />
        );
      })}
    </Card>
  );
}
