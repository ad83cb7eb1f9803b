import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { navigateBack } from '../../navigation/navigate-back';
import { IconButton } from '../controls/icon-button';
import { Column, Row } from '../primitives/box';
import { LimitedFontScale, Text } from '../primitives/text';
import { MIN_TARGET_SIZE, SCREEN_MARGIN } from '../theme/metrics';

const TITLE_VARIANTS = {
  root: 'titleLarge',
  pane: 'titleMedium',
  nested: 'titleSmall',
  modal: 'titleSmall',
} as const;

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** `root` is a tab or a staff section, `pane` a tablet's detail pane; the others lead back. */
  headerVariant?: keyof typeof TITLE_VARIANTS;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Replaces the back button's navigation, for a step inside a screen. */
  onBack?: () => void;
}

/** The row that holds a custom header's content. */
export function HeaderBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap={12} style={styles.bar}>
      <LimitedFontScale>{children}</LimitedFontScale>
    </Row>
  );
}

export function BackButton({
  isClose,
  onPress = navigateBack,
}: {
  isClose?: boolean;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={isClose ? X : ArrowLeft}
      label={t(isClose ? 'close' : 'back')}
      onPress={onPress}
    />
  );
}

export function ScreenHeader({
  title,
  subtitle,
  headerVariant = 'nested',
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const hasBackButton = headerVariant === 'nested' || headerVariant === 'modal';
  const align = hasBackButton ? 'center' : undefined;
  return (
    <HeaderBar>
      {hasBackButton && <BackButton isClose={headerVariant === 'modal'} onPress={onBack} />}
      <Column isFlexible>
        {!!title && (
          <Text
            role="heading"
            variant={TITLE_VARIANTS[headerVariant]}
            align={align}
            numberOfLines={2}
          >
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text variant="label" color="textSecondary" align={align} numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Column>
      <Row gap={8} justify="flex-end" style={hasBackButton && styles.balancedActions}>
        {actions}
      </Row>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
  balancedActions: { minWidth: MIN_TARGET_SIZE },
});
