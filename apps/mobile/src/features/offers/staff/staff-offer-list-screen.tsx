import { capitalizeText, OFFER_STATUSES } from '@relais/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery } from '../../../api';
import { Button, EmptyState, IconButton, StatusChip } from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { QueueList } from '../../../navigation/staff/queue-list';
import { QueueTabs } from '../../../navigation/staff/queue-tabs';
import { StaffSplitScreen, useDetailSelection } from '../../../navigation/staff/staff-split-screen';
import { formatWorkplace } from '../format-workplace';
import { KeywordField } from '../search/keyword-field';
import { SectorTile } from '../sectors/sector-tile';
import { StaffOfferDetail } from './staff-offer-screen';

const openOfferEditor = (): void => router.push('/staff/offers/new');

export function StaffOfferListScreen(): ReactElement {
  const { t } = useTranslation('offersStaff');
  const { formatTimestamp } = useFormats();
  const status = useLocalSearchParams().status === 'closed' ? 'closed' : 'open';
  const [keyword, setKeyword] = useState('');
  const offersQuery = useApiListQuery('listStaffOffers', { query: { status, keyword } });
  const selection = useDetailSelection('/staff/offers', offersQuery.data?.items[0]?.id);
  const { selectedId } = selection;
  const emptyCause = keyword ? 'search' : status;

  const toolbar = (
    <>
      <QueueTabs
        options={OFFER_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }))}
        value={status}
        onChange={(value) => router.setParams({ status: value, selectedId: '' })}
      />
      <KeywordField onChange={setKeyword} />
    </>
  );

  return (
    <StaffSplitScreen
      section="offers"
      actions={
        <IconButton variant="primary" icon={Plus} label={t('create')} onPress={openOfferEditor} />
      }
      toolbar={toolbar}
      detail={
        selectedId && <StaffOfferDetail key={selectedId} id={selectedId} headerVariant="pane" />
      }
    >
      <QueueList
        query={offersQuery}
        selection={selection}
        describeItem={(offer) => ({
          leading: <SectorTile sector={offer.sector} />,
          title: offer.title,
          subtitle: formatWorkplace(offer),
          meta: capitalizeText(formatTimestamp(offer.createdAt)),
          status: offer.applicationCount > 0 && (
            <StatusChip
              tone="info"
              label={t('applicationCount', { count: offer.applicationCount })}
            />
          ),
        })}
        emptyState={
          <EmptyState
            illustration="emptyOffers"
            title={t(`empty.${emptyCause}.title`)}
            message={t(`empty.${emptyCause}.message`)}
          >
            {emptyCause === 'open' && (
              <Button icon={Plus} label={t('create')} onPress={openOfferEditor} />
            )}
          </EmptyState>
        }
      />
    </StaffSplitScreen>
  );
}
