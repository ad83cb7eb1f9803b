import { formatFullName, type StaffAdvance, type Today } from '@relais/contracts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, Row, StatusChip, Text, Touchable } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { useStaffLayout } from '../../navigation/staff/use-staff-layout';
import { AdvanceQuickActions } from '../advances/staff/advance-quick-actions';
import { formatWorkplace } from '../offers/format-workplace';
import { SectorTile } from '../offers/sectors/sector-tile';
import { TodayPanel } from './today-panel';

function AdvanceRow({ advance }: { advance: StaffAdvance }): ReactElement {
  const { t } = useTranslation('today', { keyPrefix: 'advances' });
  const { formatWholeEuros, formatTimestamp } = useFormats();
  const { hasSidebar } = useStaffLayout();
  const { id, user, amountCents, eligibleMaxCents, createdAt } = advance;
  const openAdvance = (): void => router.push(`/staff/advances/${id}`);
  const rowProps = {
    leading: <Avatar person={user} size={40} />,
    title: formatFullName(user),
    subtitle: `${t('maximum', { amount: formatWholeEuros(eligibleMaxCents) })} · ${formatTimestamp(createdAt)}`,
    trailing: <Text variant="titleMedium">{formatWholeEuros(amountCents)}</Text>,
  };

  if (!hasSidebar) return <ListRow {...rowProps} onPress={openAdvance} />;
  return (
    <Row gap={8}>
      <Touchable onPress={openAdvance} style={{ flex: 1, marginRight: 4 }}>
        <ListRow {...rowProps} />
      </Touchable>
      <AdvanceQuickActions advance={advance} />
    </Row>
  );
}

export function AdvancesPanel({ advances }: { advances: StaffAdvance[] }): ReactElement {
  const { t } = useTranslation('today', { keyPrefix: 'advances' });
  return (
    <TodayPanel title={t('title')} emptyMessage={t('empty')} sectionPath="/staff/advances">
      {advances.map((advance) => (
        <AdvanceRow key={advance.id} advance={advance} />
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
