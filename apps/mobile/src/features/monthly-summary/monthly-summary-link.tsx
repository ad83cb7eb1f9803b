import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow } from '../../design-system';

export function MonthlySummaryLink(): ReactElement {
  const { t } = useTranslation('monthlySummary');
  return (
    <ListCard>
      <ListRow
        title={t('title')}
        subtitle={t('subtitle')}
        leading={<IconTile icon={CalendarCheck} tone="info" size="small" />}
        onPress={() => router.push('/monthly-summary')}
      />
    </ListCard>
  );
}
