import { brand } from '@relais/contracts';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { BrandScreen, Button, Column, Illustration, Logo, Row, Text } from '../../design-system';
import { useLinkActions } from '../links/use-link-actions';

export function UpdateRequiredScreen(): ReactElement {
  const { t } = useTranslation('config');
  const { openUrl } = useLinkActions();
  const storeUrl =
    Platform.OS === 'ios'
      ? brand.appStoreUrl
      : `https://play.google.com/store/apps/details?id=${brand.applicationId}`;
  return (
    <BrandScreen>
      <Row style={{ minHeight: 52 }}>
        <Logo />
      </Row>
      <Column gap={16} justify="center" style={{ flexGrow: 1 }}>
        <Illustration name="welcome" width={220} height={220} />
        <Text role="heading" variant="titleLarge" color="onBrand" align="center">
          {t('updateTitle')}
        </Text>
        <Text color="onBrandSecondary" align="center">
          {t('updateMessage')}
        </Text>
      </Column>
      <Button
        variant="accent"
        icon={Download}
        label={t('update')}
        onPress={() => openUrl(storeUrl)}
      />
    </BrandScreen>
  );
}
