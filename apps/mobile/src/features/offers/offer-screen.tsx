import { brand, type Branch, type Offer } from '@relais/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../api';
import {
  getVisibleData,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  Skeleton,
  SkeletonBlock,
  useToasts,
} from '../../design-system';
import { useServices } from '../../runtime/use-services';
import { ApplicationSentScreen } from '../applications/application-sent-screen';
import { ApplyActions } from '../applications/apply-actions';
import { useOpeningStatus } from '../branches/use-opening-status';
import { SaveOfferButton } from '../saved-offers/save-offer-button';
import { formatWorkplace } from './format-workplace';
import { OfferDetails } from './offer-details';

function OfferSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="70%" height={30} />
      <SkeletonBlock width="50%" height={18} />
      <SkeletonBlock height={168} radius="heroCard" />
      <SkeletonBlock width="35%" height={20} />
      <SkeletonBlock />
      <SkeletonBlock />
      <SkeletonBlock width="60%" />
    </Skeleton>
  );
}

function BranchCard({ branch }: { branch: Branch }): ReactElement {
  const { t } = useTranslation('branches');
  return (
    <ListCard>
      <ListRow
        title={t('branchName', { name: branch.name })}
        subtitle={useOpeningStatus(branch).label}
        leading={<IconTile icon={Store} size="small" />}
        onPress={() => router.push(`/branches/${branch.id}`)}
      />
    </ListCard>
  );
}

function ShareOfferButton({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('offers');
  const { sharing } = useServices();
  const { showError } = useToasts();
  const text = `${offer.title}\n${formatWorkplace(offer)}\n${brand.urlScheme}://offers/${offer.id}`;
  return (
    <IconButton
      icon={Share}
      label={t('detail.share')}
      onPress={() => void sharing.shareText(text).catch(showError)}
    />
  );
}

export function OfferScreen(): ReactElement {
  const { t } = useTranslation('offers');
  const { id } = useLocalSearchParams<{ id: string }>();
  const offerQuery = useApiQuery('getOffer', { params: { id } });
  const [sentApplicationId, setSentApplicationId] = useState<string>();
  const offer = getVisibleData(offerQuery);

  if (offer && sentApplicationId)
    return <ApplicationSentScreen offer={offer} applicationId={sentApplicationId} />;

  function formatSubtitle({ clientName, city, distanceKm }: Offer): string {
    return formatWorkplace({
      clientName,
      city: distanceKm > 0 ? t('detail.cityAndDistance', { city, distanceKm }) : city,
    });
  }

  return (
    <Screen
      title={t('detail.title')}
      actions={
        offer && (
          <>
            <SaveOfferButton offerId={offer.id} variant="surface" />
            {offer.status === 'open' && <ShareOfferButton offer={offer} />}
          </>
        )
      }
      footer={offer && <ApplyActions offer={offer} onApplied={setSentApplicationId} />}
    >
      <QueryView query={offerQuery} skeleton={<OfferSkeleton />} gap={16}>
        {(loadedOffer) => (
          <>
            <OfferDetails offer={loadedOffer} subtitle={formatSubtitle(loadedOffer)} />
            <BranchCard branch={loadedOffer.branch} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
