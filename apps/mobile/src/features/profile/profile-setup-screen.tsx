import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../api';
import { PageHeading, QueryGate } from '../../design-system';
import { OnboardingHeader } from '../auth/onboarding-header';
import { ProfileForm } from './profile-form';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const profileQuery = useApiQuery('getProfile');
  const header = <OnboardingHeader step={2} />;
  return (
    <QueryGate query={profileQuery} header={header}>
      {(profile) => (
        <ProfileForm profile={profile} header={header}>
          <PageHeading title={t('setupTitle')} />
        </ProfileForm>
      )}
    </QueryGate>
  );
}
