import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Screen, type ScreenProps } from '../../design-system';
import { STAFF_SECTIONS, type StaffSection } from './staff-sections';
import { useStaffLayout } from './use-staff-layout';

export const TABLET_TOP_PADDING = 12;

export interface StaffSectionScreenProps extends Omit<ScreenProps, 'headerVariant'> {
  section: StaffSection['name'];
}

/** The first screen of a staff section. Opened from a phone's menu, it leads back. */
export function StaffSectionScreen({
  section,
  ...screenProps
}: StaffSectionScreenProps): ReactElement {
  const { t } = useTranslation('navigation');
  const { hasSidebar } = useStaffLayout();
  const isRoot = hasSidebar || STAFF_SECTIONS.some(({ name, isTab }) => name === section && isTab);
  return (
    <Column isFlexible style={hasSidebar && { paddingTop: TABLET_TOP_PADDING }}>
      <Screen
        isWide
        title={t(`staffSections.${section}`)}
        headerVariant={isRoot ? 'root' : 'nested'}
        {...screenProps}
      />
    </Column>
  );
}
