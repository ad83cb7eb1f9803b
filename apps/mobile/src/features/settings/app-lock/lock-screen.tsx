import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Column, LogoTile, SCREEN_MARGIN, Text } from '../../../design-system';
import { SignOutButton } from '../sign-out-button';

export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'lock' });
  const insets = useSafeAreaInsets();
  return (
    <Column
      isFlexible
      fill="background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={{
          flexGrow: 1,
          gap: 8,
          width: '100%',
          maxWidth: 480,
          alignSelf: 'center',
          padding: SCREEN_MARGIN,
        }}
      >
        <Column gap={12} align="center" justify="center" style={{ flexGrow: 1 }}>
          <LogoTile size={64} />
          <Text role="heading" variant="titleMedium" align="center">
            {t('title')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('message')}
          </Text>
        </Column>
        <Button icon={LockOpen} label={t('unlock')} onPress={onUnlock} />
        <SignOutButton />
      </ScrollView>
    </Column>
  );
}
