import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../design-system';

export function PersonLinkButton({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation('people');
  return (
    <IconButton
      icon={UserRound}
      label={t('openPerson')}
      onPress={() => router.push(`/staff/people/${userId}`)}
    />
  );
}
