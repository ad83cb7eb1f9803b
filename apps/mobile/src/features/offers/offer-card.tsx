import type { OfferStatus, OfferSummary } from '@relais/contracts';
import { differenceInHours } from 'date-fns/differenceInHours';
import { router } from 'expo-router';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  IconText,
  Row,
  Skeleton,
  SkeletonBlock,
  SkeletonRow,
  StatusChip,
  Text,
} from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { useServices } from '../../runtime/use-services';
import { SaveOfferButton } from '../saved-offers/save-offer-button';
import { OfferHeading } from './offer-heading';
import { useOfferTexts } from './use-offer-texts';

const NEW_OFFER_AGE_HOURS = 48;

interface OfferCardProps {
  /** A search result has no `status`: it is open. */
  offer: OfferSummary & { status?: OfferStatus };
  /** `carousel` fills its parent's height and shows its facts as chips. */
  variant?: 'list' | 'carousel';
}

function OfferChip({ offer }: OfferCardProps): ReactElement | null {
  const { t } = useTranslation('offers');
  const { clock } = useServices();
  if (offer.status === 'closed') return <StatusChip tone="warning" label={t('closed')} />;
  if (offer.hasApplied) return <StatusChip tone="success" label={t('applied')} />;
  const isNew = differenceInHours(clock.getCurrentTime(), offer.createdAt) < NEW_OFFER_AGE_HOURS;
  return isNew ? <StatusChip tone="accent" label={t('new')} /> : null;
}

function OfferLink({ offer, variant }: OfferCardProps): ReactElement {
  const { t } = useTranslation(['offers', 'common']);
  const { formatDuration } = useFormats();
  const { formatPay, formatStart } = useOfferTexts();
  const { city, distanceKm, weeklyMinutes } = offer;
  const contractLabel = t(`contractTypes.${offer.contractType}`);
  const isCarousel = variant === 'carousel';

  return (
    <Card
      gap={8}
      onPress={() => router.push(`/offers/${offer.id}`)}
      style={isCarousel && styles.carousel}
    >
      <View style={styles.heading}>
        <OfferHeading
          offer={offer}
          subtitle={
            distanceKm > 0 ? `${city} · ${t('common:kilometers', { distance: distanceKm })}` : city
          }
        />
      </View>
      <Row gap={6} justify="space-between" isWrapping>
        <Text variant={offer.payMinCents === null ? 'titleSmall' : 'titleMedium'}>
          {formatPay(offer)}
          {offer.payMinCents !== null && (
            <Text variant="label" color="textSecondary">{`  ${t('payUnit')}`}</Text>
          )}
        </Text>
        {!isCarousel && <OfferChip offer={offer} />}
      </Row>
      {isCarousel ? (
        <Row gap={6} isWrapping>
          <OfferChip offer={offer} />
          <StatusChip label={contractLabel} />
          <StatusChip label={formatStart(offer)} />
        </Row>
      ) : (
        <Row isWrapping style={styles.facts}>
          <IconText icon={Calendar} text={formatStart(offer)} />
          {weeklyMinutes !== null && <IconText icon={Clock} text={formatDuration(weeklyMinutes)} />}
          <IconText icon={BriefcaseBusiness} text={contractLabel} />
        </Row>
      )}
    </Card>
  );
}

// A pressable card cannot contain another control, so the heart is a sibling drawn over it.
export const OfferCard = memo(function OfferCard(props: OfferCardProps): ReactElement {
  return (
    <View style={props.variant === 'carousel' && styles.carousel}>
      <OfferLink {...props} />
      <View style={styles.saveButton}>
        <SaveOfferButton offerId={props.offer.id} variant="text" />
      </View>
    </View>
  );
});

export function renderOfferCard({ item }: { item: OfferCardProps['offer'] }): ReactElement {
  return <OfferCard offer={item} />;
}

export function OfferListSkeleton(): ReactElement {
  return (
    <Skeleton>
      {[0, 1, 2, 3].map((index) => (
        <Card key={index}>
          <SkeletonRow />
          <SkeletonBlock width="55%" height={26} />
          <Row gap={16}>
            <SkeletonBlock width="34%" />
            <SkeletonBlock width="16%" />
            <SkeletonBlock width="22%" />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: 32 },
  saveButton: { position: 'absolute', top: 6, right: 4 },
  carousel: { flexGrow: 1, justifyContent: 'space-between' },
  facts: { columnGap: 16, rowGap: 4 },
});
