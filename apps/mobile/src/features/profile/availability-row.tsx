import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { useServices } from '../../runtime/use-services';

export function useAvailabilityText(availableFrom: string | null): string {
  const { t } = useTranslation('profile');
  const { today, formatDate } = useFormats();
  return availableFrom && availableFrom > today
    ? t('availability.from', { date: formatDate(availableFrom, 'weekdayDateLong') })
    : t('availability.now');
}

export function AvailabilityRow({
  value,
  onChange,
}: {
  value: string;
  onChange: (date: string) => void;
}): ReactElement {
  const { t } = useTranslation('profile');
  const { today } = useFormats();
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        title={t('availability.title')}
        subtitle={useAvailabilityText(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={t('availability.title')}
          value={parseISO(value > today ? value : today)}
          minimumDate={parseISO(today)}
          onDismiss={() => setIsOpen(false)}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(formatISO(date, { representation: 'date' }));
          }}
        />
      )}
    </>
  );
}
