import { formatPhoneNumber, type Person, type Profile } from '@relais/contracts';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../../api';
import {
  Banner,
  Card,
  DetailRow,
  IconTile,
  ListCard,
  ListRow,
  QueryView,
  Section,
  StatusChip,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { useLinkActions } from '../../links/use-link-actions';
import { useAvailabilityText } from '../../profile/availability-row';
import { PayrollNumberRow } from './payroll-number-row';

function PreferencesSection({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation(['people', 'profile', 'sectors', 'common']);
  const mobility = [profile.commune?.name, t('common:kilometers', { distance: profile.radiusKm })]
    .filter(Boolean)
    .join(' · ');
  return (
    <Section isCompact title={t('preferences')}>
      <Card>
        <DetailRow
          label={t('profile:jobs.title')}
          value={profile.desiredJobs.join(', ') || t('notProvided')}
        />
        <DetailRow
          label={t('profile:sectors.title')}
          value={
            profile.sectors.map((sector) => t(`sectors:${sector}`)).join(', ') ||
            t('profile:sectors.all')
          }
        />
        <DetailRow label={t('profile:radius')} value={mobility} />
        <DetailRow
          label={t('profile:availability.title')}
          value={useAvailabilityText(profile.availableFrom)}
        />
      </Card>
    </Section>
  );
}

function DeletionBanner({
  person: { deletionRequestedAt, purgedAt },
}: {
  person: Person;
}): ReactElement | null {
  const { t } = useTranslation('people');
  const { formatDate } = useFormats();
  if (purgedAt)
    return (
      <Banner
        tone="info"
        title={t('purged', { date: formatDate(purgedAt, 'dateLong') })}
        message={t('purgedMessage')}
      />
    );
  return deletionRequestedAt ? (
    <Banner
      tone="warning"
      title={t('deletionRequested', { date: formatDate(deletionRequestedAt, 'dateLong') })}
    />
  ) : null;
}

function ContactCard({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation(['people', 'auth']);
  const { formatDate } = useFormats();
  const { callPhone, composeEmail } = useLinkActions();
  const { phone, email } = person;
  return (
    <ListCard>
      {phone !== null && (
        <ListRow
          leading={<IconTile icon={Phone} size="small" />}
          title={t('auth:fields.phone')}
          subtitle={formatPhoneNumber(phone)}
          onPress={() => callPhone(phone)}
        />
      )}
      {email !== null && (
        <ListRow
          leading={<IconTile icon={Mail} size="small" />}
          title={t('auth:fields.email')}
          subtitle={email}
          trailing={
            !person.isEmailVerified && <StatusChip tone="warning" label={t('emailUnverified')} />
          }
          onPress={() => composeEmail(email)}
        />
      )}
      <PayrollNumberRow person={person} />
      <ListRow
        leading={<IconTile icon={Store} size="small" />}
        title={person.branchName}
        subtitle={t('registeredOn', { date: formatDate(person.createdAt, 'dateLong') })}
      />
    </ListCard>
  );
}

export function PersonProfileTab({ userId }: { userId: string }): ReactElement {
  return (
    <QueryView query={useApiQuery('getPerson', { params: { id: userId } })}>
      {(person) => (
        <>
          <DeletionBanner person={person} />
          <ContactCard person={person} />
          {person.profile.isCompleted && <PreferencesSection profile={person.profile} />}
        </>
      )}
    </QueryView>
  );
}
