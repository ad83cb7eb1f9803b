import { usePathname } from 'expo-router';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, CoveredEdges, Row, TabBar } from '../../design-system';
import { AppStack } from '../app-stack';
import { openStaffSection, STAFF_SECTIONS, useStaffSections } from './staff-sections';
import { StaffSidebar } from './staff-sidebar';
import { useStaffLayout } from './use-staff-layout';

const MENU_PATH = '/staff/menu';
const TAB_PATHS = [
  ...STAFF_SECTIONS.filter(({ isTab }) => isTab).map(({ path }) => path),
  MENU_PATH,
];

function StaffTabBar(): ReactElement {
  const { t } = useTranslation('navigation');
  const pathname = usePathname();
  const sections = useStaffSections();
  const menuBadgeCount = sections
    .filter(({ isTab }) => !isTab)
    .reduce((sum, { badgeCount }) => sum + badgeCount, 0);
  const tabs = [
    ...sections
      .filter(({ isTab }) => isTab)
      .map((section) => ({ ...section, label: t(`staffSections.${section.name}`) })),
    { path: MENU_PATH, icon: Menu, label: t('menu'), badgeCount: menuBadgeCount },
  ];
  return (
    <TabBar
      items={tabs.map((tab) => ({
        ...tab,
        isSelected: tab.path === pathname,
        onPress: () => openStaffSection(tab.path),
      }))}
    />
  );
}

export function StaffLayout(): ReactElement {
  const { hasSidebar } = useStaffLayout();
  const hasTabBar = TAB_PATHS.includes(usePathname()) && !hasSidebar;
  // Sections reached from the bar or the sidebar replace each other without a transition.
  const rootRouteNames = STAFF_SECTIONS.filter(({ isTab }) => isTab || hasSidebar).map(({ path }) =>
    `${path}/index`.replace('/staff/', ''),
  );

  return (
    <Row isFlexible align="stretch">
      {hasSidebar && <StaffSidebar />}
      <Column isFlexible>
        <CoveredEdges isBottomCovered={hasTabBar} isLeftCovered={hasSidebar}>
          <AppStack unanimatedRouteNames={[...rootRouteNames, 'menu']} />
        </CoveredEdges>
        {hasTabBar && <StaffTabBar />}
      </Column>
    </Row>
  );
}
