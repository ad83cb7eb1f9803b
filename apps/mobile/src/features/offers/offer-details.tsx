import { capitalizeText, removeGenderMarkers, type OfferContent } from '@relais/contracts';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Column,
  HeroCard,
  HeroFacts,
  IconText,
  Row,
  Section,
  Text,
  useIsNarrowWindow,
} from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { SectorTile } from './sectors/sector-tile';
import { useOfferTexts } from './use-offer-texts';

const MAX_LARGE_TITLE_LENGTH = 36;

function TermsCard({ offer, isNarrow }: { offer: OfferContent; isNarrow: boolean }): ReactElement {
  const { t } = useTranslation('offers');
  const { today, formatDate, formatDuration } = useFormats();
  const { formatPay } = useOfferTexts();
  const { startDate, weeklyMinutes } = offer;
  const facts = [
    {
      label: t('detail.start'),
      value:
        startDate && startDate >= today
          ? capitalizeText(formatDate(startDate, 'weekdayDate'))
          : t('startsNow'),
    },
    ...(weeklyMinutes
      ? [{ label: t('detail.weeklyHours'), value: formatDuration(weeklyMinutes) }]
      : []),
    { label: t('detail.contract'), value: t(`contractTypes.${offer.contractType}`) },
  ];
  return (
    <HeroCard>
      <Column gap={2}>
        <Text variant="label" color="onBrandSecondary">
          {t('detail.pay')}
        </Text>
        <Text
          variant={isNarrow || offer.payMinCents === null ? 'titleLarge' : 'displayMedium'}
          color="accent"
        >
          {formatPay(offer)}
        </Text>
      </Column>
      <HeroFacts facts={facts} />
    </HeroCard>
  );
}

/** An offer as workers read it. Staff see the same content. */
export function OfferDetails({
  offer,
  subtitle,
}: {
  offer: OfferContent;
  subtitle: string;
}): ReactElement {
  const { t } = useTranslation('offers', { keyPrefix: 'detail' });
  const isNarrow = useIsNarrowWindow();
  const hasLargeTitle = !isNarrow && offer.title.length <= MAX_LARGE_TITLE_LENGTH;
  return (
    <>
      {offer.status === 'closed' && (
        <Banner tone="warning" icon={Lock} title={t('closedTitle')} message={t('closedMessage')} />
      )}
      <Column gap={4}>
        <Row gap={12}>
          <Text isFlexible role="heading" variant={hasLargeTitle ? 'titleLarge' : 'titleMedium'}>
            {t('titleWithGenderMarker', { title: removeGenderMarkers(offer.title) })}
          </Text>

          <SectorTile sector={offer.sector} size={hasLargeTitle ? 'large' : 'medium'} />
        </Row>
        <Text color="textSecondary">{subtitle}</Text>
      </Column>
      <TermsCard offer={offer} isNarrow={isNarrow} />
      <Section title={t('description')}>
        <Text selectable color="textSecondary">
          {offer.description}
        </Text>
      </Section>
      {offer.requirements.length > 0 && (
        <Section title={t('requirements')}>
          <Column gap={6}>
            {offer.requirements.map((requirement, index) => (
              <IconText
                key={index}
                icon={Check}
                variant="body"
                color="text"
                iconColor="brandText"
                text={requirement}
              />
            ))}
          </Column>
        </Section>
      )}
    </>
  );
}
