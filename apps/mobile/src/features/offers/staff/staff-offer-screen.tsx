import type { StaffOffer } from '@relais/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useApiQuery } from '../../../api';
import {
  Banner,
  Button,
  ConfirmationSheet,
  getVisibleData,
  QueryView,
  Row,
  Screen,
  useToasts,
  type ScreenProps,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { formatWorkplace } from '../format-workplace';
import { OfferDetails } from '../offer-details';

function OfferActions({ offer: { id, status } }: { offer: StaffOffer }): ReactElement {
  const { t } = useTranslation('offersStaff');
  const { showSuccess } = useToasts();
  const closeOffer = useApiMutation('closeOffer');
  const [isConfirming, setIsConfirming] = useState(false);
  const isOpen = status === 'open';

  async function confirmClosing(): Promise<void> {
    await closeOffer.mutateAsync({ params: { id } });
    showSuccess(t('closed'));
  }

  return (
    <Row gap={8} isWrapping>
      {isOpen && (
        <Button
          variant="outline"
          isFlexible
          icon={Lock}
          label={t('close')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <Button
        variant={isOpen ? 'outline' : 'primary'}
        isFlexible
        icon={Copy}
        label={t('duplicate')}
        onPress={() => router.push(`/staff/offers/${id}/duplicate`)}
      />
      {isOpen && (
        <Button
          isFlexible
          icon={Pencil}
          label={t('edit')}
          onPress={() => router.push(`/staff/offers/${id}/edit`)}
        />
      )}
      <ConfirmationSheet
        isOpen={isConfirming}
        icon={Lock}
        title={t('closeTitle')}
        message={t('closeMessage')}
        confirmLabel={t('closeConfirm')}
        onConfirm={confirmClosing}
        onClose={() => setIsConfirming(false)}
      />
    </Row>
  );
}

export function StaffOfferDetail({
  id,
  headerVariant,
}: { id: string } & Pick<ScreenProps, 'headerVariant'>): ReactElement {
  const { t } = useTranslation(['offersStaff', 'offers']);
  const { formatDate } = useFormats();
  const offerQuery = useApiQuery('getStaffOffer', { params: { id } });
  const offer = getVisibleData(offerQuery);
  return (
    <Screen
      headerVariant={headerVariant}
      title={offer ? t(`detailTitles.${offer.status}`) : t('offers:detail.title')}
      subtitle={offer && t('publishedOn', { date: formatDate(offer.createdAt, 'dateLong') })}
      footer={offer && <OfferActions offer={offer} />}
    >
      <QueryView query={offerQuery} gap={16}>
        {(loadedOffer) => (
          <>
            {loadedOffer.applicationCount > 0 && (
              <Banner
                tone="info"
                icon={Send}
                title={t('applicationCount', { count: loadedOffer.applicationCount })}
                message={t('applicationsHint')}
                onPress={() => router.push(`/staff/applications?offerId=${id}`)}
              />
            )}
            <OfferDetails offer={loadedOffer} subtitle={formatWorkplace(loadedOffer)} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function StaffOfferScreen(): ReactElement {
  return <StaffOfferDetail id={useLocalSearchParams<{ id: string }>().id} />;
}
