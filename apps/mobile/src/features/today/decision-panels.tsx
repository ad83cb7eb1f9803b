import { formatFullName, type Today } from '@relais/contracts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, StatusChip, Text } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { SectorTile } from '../offers/sectors/sector-tile';
import { formatWorkplace } from '../offers/use-offer-texts';
import { TodayPanel } from './today-panel';

export function AdvancesPanel({
  advances,
}: {
  advances: Today['requestedAdvances'];
}): ReactElement {
  const { t } = useTranslation('today', { keyPrefix: 'advances' });
  const { formatWholeEuros, formatTimestamp } = useFormats();
  return (
    <TodayPanel title={t('title')} emptyMessage={t('empty')} sectionPath="/staff/advances">
      {advances.map(({ id, user, amountCents, eligibleMaxCents, createdAt }) => (
        <ListRow
          key={id}
          leading={<Avatar person={user} size={40} />}
          title={formatFullName(user)}
          subtitle={`${t('maximum', { amount: formatWholeEuros(eligibleMaxCents) })} · ${formatTimestamp(createdAt)}`}
          trailing={<Text variant="titleMedium">{formatWholeEuros(amountCents)}</Text>}
          onPress={() => router.push(`/staff/advances/${id}`)}
        />
      ))}
    </TodayPanel>
  );
}

export function ApplicationsPanel({
  offers,
}: {
  offers: Today['offersWithUnreadApplications'];
}): ReactElement {
  const { t } = useTranslation('today', { keyPrefix: 'applications' });
  return (
    <TodayPanel title={t('title')} emptyMessage={t('empty')} sectionPath="/staff/applications">
      {offers.map((offer) => (
        <ListRow
          key={offer.id}
          leading={<SectorTile sector={offer.sector} size="small" />}
          title={offer.title}
          subtitle={formatWorkplace(offer)}
          trailing={
            <StatusChip tone="accent" label={t('unread', { unreadCount: offer.unreadCount })} />
          }
          onPress={() => router.push(`/staff/applications?offerId=${offer.id}`)}
        />
      ))}
    </TodayPanel>
  );
}
