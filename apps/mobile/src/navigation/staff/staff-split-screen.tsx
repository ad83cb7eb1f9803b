import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row, SCREEN_MARGIN, Text, useTheme } from '../../design-system';
import {
  StaffSectionScreen,
  TABLET_TOP_PADDING,
  type StaffSectionScreenProps,
} from './staff-section-screen';
import { useStaffLayout } from './use-staff-layout';

const LIST_WIDTH = 320;

export interface DetailSelection {
  /** Undefined when there is no detail pane. */
  selectedId: string | undefined;
  /** Shows the item in the detail pane, or else opens `basePath/ID`. */
  selectItem: (id: string) => void;
}

/** The selection is the route parameter `selectedId`; `defaultId` applies while it is unset. */
export function useDetailSelection(basePath: string, defaultId?: string): DetailSelection {
  const { hasDetailPane } = useStaffLayout();
  const { selectedId } = useLocalSearchParams<{ selectedId?: string }>();
  if (!hasDetailPane)
    return { selectedId: undefined, selectItem: (id) => router.push(`${basePath}/${id}`) };
  return {
    selectedId: selectedId || defaultId,
    selectItem: (id) => router.setParams({ selectedId: id }),
  };
}

interface StaffSplitScreenProps extends StaffSectionScreenProps {
  /** Filters that stay above the list. */
  toolbar?: ReactNode;
  /** The selected item's screen, with `headerVariant="pane"` and the id as its `key`. */
  detail: ReactNode;
}

/** A section's list and, on a landscape tablet, the selected item beside it. */
export function StaffSplitScreen({
  toolbar,
  detail,
  children,
  ...screenProps
}: StaffSplitScreenProps): ReactElement {
  const { t } = useTranslation('navigation');
  const { colors } = useTheme();
  const { hasDetailPane } = useStaffLayout();
  return (
    <Row isFlexible align="stretch">
      <Column isFlexible={!hasDetailPane} style={hasDetailPane && { width: LIST_WIDTH }}>
        <StaffSectionScreen {...screenProps}>
          {toolbar && (
            <Column
              gap={8}
              style={{ paddingHorizontal: hasDetailPane ? 12 : SCREEN_MARGIN, paddingVertical: 6 }}
            >
              {toolbar}
            </Column>
          )}
          {children}
        </StaffSectionScreen>
      </Column>
      {hasDetailPane && (
        <Column
          isFlexible
          fill="surface"
          style={{ paddingTop: TABLET_TOP_PADDING, borderLeftWidth: 1, borderColor: colors.border }}
        >
          {detail || (
            <Column isFlexible gap={4} align="center" justify="center">
              <Text variant="titleSmall" color="textSecondary">
                {t('noSelection.title')}
              </Text>
              <Text color="textSecondary">{t('noSelection.message')}</Text>
            </Column>
          )}
        </Column>
      )}
    </Row>
  );
}
