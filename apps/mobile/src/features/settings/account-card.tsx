import { formatFullName } from '@relais/contracts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Column, HeroCard, Icon, Row, Text, type CardProps } from '../../design-system';
import { useCurrentUser } from '../../runtime/use-services';

export function AccountCard(
  cardProps: Pick<CardProps, 'onPress' | 'accessibilityLabel'>,
): ReactElement {
  const { t } = useTranslation('settings');
  const user = useCurrentUser();
  return (
    <HeroCard {...cardProps} style={{ padding: 16 }}>
      <Row gap={12}>
        <Avatar person={user} size={56} variant="accent" />
        <Column isFlexible>
          <Text variant="titleSmall" color="onBrand">
            {formatFullName(user)}
          </Text>
          <Text variant="label" color="onBrandSecondary">
            {t(`roles.${user.role}`)} · {user.branchName}
          </Text>
        </Column>
        {cardProps.onPress && <Icon icon={ChevronRight} color="onBrandSecondary" size={20} />}
      </Row>
    </HeroCard>
  );
}
