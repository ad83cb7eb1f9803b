import {
  REQUIRED_DOCUMENT_TYPES,
  summarizeDocuments,
  type Home,
  type RecommendedOffers,
} from '@relais/contracts';
import FileUser from 'lucide-react-native/icons/file-user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import {
  Button,
  Column,
  HeroCard,
  Row,
  SCREEN_MARGIN,
  Section,
  StepProgress,
  Text,
  TextLink,
} from '../../design-system';
import { openPath, TAB_ICONS } from '../../navigation/worker-tabs';
import { useCurrentTime } from '../../runtime/use-current-time';
import { OfferCard } from '../offers/offer-card';
import { useOfferTexts } from '../offers/use-offer-texts';
import { HomeBanners } from './home-banners';
import { NavigationTiles } from './navigation-tiles';
import { useNextStep, type NextStep } from './use-next-step';

const REQUIRED_COUNT = REQUIRED_DOCUMENT_TYPES.length;
const CAROUSEL_GAP = 12;
const MAX_CAROUSEL_CARD_WIDTH = 316;

function NextStepCard({
  step,
  providedCount,
}: {
  step: NextStep;
  providedCount: number;
}): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'nextStep' });
  const progressText = t('progress', { count: providedCount, requiredCount: REQUIRED_COUNT });
  return (
    <HeroCard heading={{ overline: t('overline'), title: step.title, subtitle: step.subtitle }}>
      <Row gap={16} isWrapping>
        <Column gap={8} style={{ flexGrow: 1 }}>
          <Text variant="labelStrong" color="onBrand">
            {progressText}
          </Text>
          <StepProgress
            isOnBrand
            stepCount={REQUIRED_COUNT}
            completedCount={providedCount}
            label={progressText}
          />
        </Column>
        <Button
          variant="accent"
          isCompact
          icon={step.icon}
          label={step.actionLabel}
          onPress={() => openPath(step.path)}
        />
      </Row>
    </HeroCard>
  );
}

function OfferCarousel({ offers }: { offers: RecommendedOffers['items'] }): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { width } = useWindowDimensions();
  const cardWidth = Math.min(MAX_CAROUSEL_CARD_WIDTH, width - 2 * SCREEN_MARGIN);
  return (
    <Section
      title={t('offersForYou')}
      accessory={<TextLink label={t('common:seeAll')} onPress={() => openPath('/offers')} />}
    >
      {offers.length === 0 && <Text color="textSecondary">{t('noOffers')}</Text>}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth + CAROUSEL_GAP}
        decelerationRate="fast"
        style={{ marginHorizontal: -SCREEN_MARGIN }}
        contentContainerStyle={{ gap: CAROUSEL_GAP, paddingHorizontal: SCREEN_MARGIN }}
      >
        {offers.map((offer) => (
          <Column key={offer.id} style={{ width: cardWidth }}>
            <OfferCard offer={offer} variant="carousel" />
          </Column>
        ))}
      </ScrollView>
    </Section>
  );
}

export function CandidateHome({
  home,
  offers,
}: {
  home: Home;
  offers: RecommendedOffers;
}): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'tiles' });
  const { getCountValues } = useOfferTexts();
  const step = useNextStep(home);
  const { providedCount } = summarizeDocuments(home.documents, useCurrentTime());
  // The banner does not repeat what the next step already asks for.
  const bannerDocuments = home.documents.filter(
    ({ state }) => !step.isDocument || state !== 'missing',
  );

  const searchTiles = [
    {
      label: t('offers'),
      icon: TAB_ICONS.offers,
      path: '/offers',
      value: getCountValues(offers.nearbyCount).countText,
      subtitle: t('withinRadius', { radiusKm: offers.radiusKm }),
    },
    {
      label: t('applications'),
      icon: TAB_ICONS.applications,
      path: '/applications',
      value: String(home.openApplicationCount),
      subtitle: t('inProgress'),
    },
  ];
  const accountTiles = [
    {
      label: t('documents'),
      icon: TAB_ICONS.documents,
      path: '/documents',
      subtitle: t('toProvide', { count: REQUIRED_COUNT - providedCount }),
    },
    {
      label: t('cv'),
      icon: FileUser,
      path: '/cv',
      subtitle: t(home.hasCv ? 'cvAdded' : 'cvMissing'),
    },
    {
      label: t('messages'),
      icon: TAB_ICONS.messages,
      path: '/messages',
      subtitle: t('unread', { count: home.unreadMessageCount }),
    },
  ];
  return (
    <>
      <NextStepCard step={step} providedCount={providedCount} />
      <HomeBanners documents={bannerDocuments} nextInterview={home.nextInterview} />
      <OfferCarousel offers={offers.items} />
      <Section title={t('title')}>
        <Column gap={8}>
          <NavigationTiles minWidth={134} tiles={searchTiles} />
          <NavigationTiles minWidth={104} tiles={accountTiles} />
        </Column>
      </Section>
    </>
  );
}
