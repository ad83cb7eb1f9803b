import type { CurrentWeek, Home } from '@relais/contracts';
import FileBadge from 'lucide-react-native/icons/file-badge';
import FileUser from 'lucide-react-native/icons/file-user';
import Gift from 'lucide-react-native/icons/gift';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button, Column, HeroCard } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { openPath, TAB_ICONS } from '../../navigation/worker-tabs';
import { CurrentAssignmentCard } from '../assignments/current-assignment-card';
import { useFeatureFlag } from '../config/use-app-config';
import { HomeBanners } from './home-banners';
import { NavigationTiles } from './navigation-tiles';
import { WeekMetrics } from './week-metrics';

function NoAssignmentCard(): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'noAssignment' });
  return (
    <HeroCard heading={{ overline: t('overline'), title: t('title') }}>
      <Button
        variant="accent"
        isCompact
        icon={TAB_ICONS.offers}
        label={t('action')}
        onPress={() => openPath('/offers')}
      />
    </HeroCard>
  );
}

export function WorkerHome({ home, week }: { home: Home; week: CurrentWeek }): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'tiles' });
  const { locale } = useFormats();
  // Four tiles fit on a line only with the short French labels.
  const fitsFourTiles = useWindowDimensions().width >= 360 && locale === 'fr';
  const advanceTiles = useFeatureFlag('advances_enabled')
    ? [{ label: t('advances'), icon: HandCoins, path: '/pay?tab=advances' }]
    : [];

  const mainTiles = [
    { label: t('payslips'), icon: ReceiptText, path: '/pay?tab=payslips' },
    { label: t('certificates'), icon: FileBadge, path: '/pay?tab=certificates' },
    ...advanceTiles,
    { label: t('benefits'), icon: Gift, path: '/benefits' },
    { label: t('applications'), icon: TAB_ICONS.applications, path: '/applications' },
    {
      label: t('messages'),
      icon: TAB_ICONS.messages,
      path: '/messages',
      badgeCount: home.unreadMessageCount,
    },
  ];
  const secondaryTiles = [
    { label: t('assignments'), icon: TAB_ICONS.assignments, path: '/assignments' },
    { label: t('offers'), icon: TAB_ICONS.offers, path: '/offers' },
    { label: t('documents'), icon: TAB_ICONS.documents, path: '/documents' },
    { label: t('cv'), icon: FileUser, path: '/cv' },
  ];
  return (
    <>
      {week.assignment ? (
        <CurrentAssignmentCard assignment={week.assignment} />
      ) : (
        <NoAssignmentCard />
      )}
      <WeekMetrics week={week} />
      <HomeBanners documents={home.documents} nextInterview={home.nextInterview} />
      <Column gap={8}>
        <NavigationTiles minWidth={101} tiles={mainTiles} />
        <NavigationTiles minWidth={fitsFourTiles ? 72 : 130} tiles={secondaryTiles} />
      </Column>
    </>
  );
}
