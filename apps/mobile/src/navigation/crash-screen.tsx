import type { ErrorBoundaryProps } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, ScreenScrollView } from '../design-system';
import { navigateHome } from './navigate-back';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen headerVariant="root">
      <ScreenScrollView>
        <EmptyState illustration="error" title={t('crash.title')} message={t('crash.message')}>
          <Button icon={RefreshCw} label={t('retry')} onPress={() => void retry()} />
          <Button
            variant="text"
            label={t('backToHome')}
            onPress={() => void retry().then(navigateHome)}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
