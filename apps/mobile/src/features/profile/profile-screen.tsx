import { formatFullName, formatPhoneNumber } from '@relais/contracts';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../api';
import { IconTile, ListCard, ListRow, QueryGate } from '../../design-system';
import { useCurrentUser } from '../../runtime/use-services';
import { ProfileForm } from './profile-form';

function AccountRows(): ReactElement {
  const { t } = useTranslation('profile');
  const user = useCurrentUser();
  return (
    <ListCard>
      <ListRow
        title={formatFullName(user)}
        subtitle={`${formatPhoneNumber(user.phone ?? '')} · ${user.postcode}`}
        leading={<IconTile icon={UserRound} size="small" />}
        onPress={() => router.push('/profile/contact-details')}
      />
      <ListRow
        title={t(user.isEmailVerified ? 'emailVerified' : 'emailUnverified')}
        subtitle={user.email}
        leading={
          <IconTile icon={Mail} size="small" tone={user.isEmailVerified ? 'brand' : 'warning'} />
        }
        onPress={user.isEmailVerified ? undefined : () => router.push('/verify-email')}
      />
      <ListRow
        title={t('branch')}
        subtitle={user.branchName}
        leading={<IconTile icon={Store} size="small" />}
        onPress={() => router.push(`/branches/${user.branchId}`)}
      />
    </ListCard>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const profileQuery = useApiQuery('getProfile');
  return (
    <QueryGate query={profileQuery} title={t('title')}>
      {(profile) => (
        <ProfileForm profile={profile} title={t('title')}>
          <AccountRows />
        </ProfileForm>
      )}
    </QueryGate>
  );
}
