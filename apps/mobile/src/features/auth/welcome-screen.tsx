import { brand } from '@relais/contracts';
import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Banner,
  BrandScreen,
  Button,
  Column,
  Illustration,
  Logo,
  Row,
  Text,
  TextLink,
} from '../../design-system';
import { LANGUAGE_NAMES } from '../../i18n/language-names';
import { useFormats } from '../../i18n/use-formats';
import { useAuthSession, useServices } from '../../runtime/use-services';

/** The height of everything but the illustration. */
const TEXT_AND_ACTIONS_HEIGHT = 450;
const MIN_ILLUSTRATION_SIZE = 150;
const MAX_ILLUSTRATION_SIZE = 432;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { preferences, WelcomeFooter } = useServices();
  const { locale } = useFormats();
  const hasExpired = useAuthSession(({ status }) => status === 'expired');
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const freeHeight = height - insets.top - insets.bottom - TEXT_AND_ACTIONS_HEIGHT;
  const illustrationSize = Math.min(
    Math.max(freeHeight, MIN_ILLUSTRATION_SIZE),
    width - 48,
    MAX_ILLUSTRATION_SIZE,
  );
  const otherLocale = locale === 'fr' ? 'en' : 'fr';

  return (
    <BrandScreen>
      <Row justify="space-between" style={{ minHeight: 52 }}>
        <Logo />
        <TextLink
          icon={Languages}
          color="onBrand"
          label={LANGUAGE_NAMES[otherLocale]}
          onPress={() => preferences.setState({ locale: otherLocale })}
        />
      </Row>
      {hasExpired && (
        <Banner
          tone="warning"
          title={t('welcome.expiredTitle')}
          message={t('welcome.expiredMessage')}
          onPress={() => router.push('/sign-in')}
        />
      )}
      <Column gap={20} justify="center" style={{ flexGrow: 1 }}>
        <Illustration name="welcome" width={illustrationSize} height={illustrationSize} />
        <Column gap={12}>
          <Text
            role="heading"
            variant={width < 385 ? 'titleLarge' : 'displayMedium'}
            color="onBrand"
          >
            {brand.welcomeHeadline[locale]}
          </Text>
          <Text color="onBrandSecondary">{t('welcome.subtitle')}</Text>
        </Column>
      </Column>
      <Column gap={8}>
        <Button
          variant="accent"
          label={t('welcome.signUp')}
          onPress={() => router.push('/sign-up')}
        />
        <Button
          variant="onBrand"
          label={t('signIn.submit')}
          onPress={() => router.push('/sign-in')}
        />
      </Column>
      {WelcomeFooter && <WelcomeFooter />}
    </BrandScreen>
  );
}
