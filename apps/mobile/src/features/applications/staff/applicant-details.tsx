import {
  formatPhoneNumber,
  type Interview,
  type Profile,
  type StaffApplication,
} from '@relais/contracts';
import { router } from 'expo-router';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Calendar from 'lucide-react-native/icons/calendar';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Column, IconText, Section, TextLink } from '../../../design-system';
import { useLinkActions } from '../../links/use-link-actions';
import { useAvailabilityText } from '../../profile/availability-row';
import { ApplicationMessage, ApplicationTimeline } from '../application-timeline';
import { useInterviewTime } from '../use-interview-time';

function InterviewBanner({ interview }: { interview: Interview }): ReactElement {
  return (
    <Banner
      tone="info"
      icon={Calendar}
      title={useInterviewTime(interview)}
      message={interview.address}
    />
  );
}

function ContactSection({ applicant }: Pick<StaffApplication, 'applicant'>): ReactElement {
  const { t } = useTranslation('applicationsStaff');
  const { callPhone, composeEmail } = useLinkActions();
  const { id, phone, email, isManaged, branchName } = applicant;

  return (
    <Section
      isCompact
      title={t('contact')}
      accessory={
        isManaged && (
          <TextLink label={t('openFile')} onPress={() => router.push(`/staff/people/${id}`)} />
        )
      }
    >
      <Column gap={20} style={{ paddingVertical: 6 }}>
        {phone !== null && (
          <TextLink
            icon={Phone}
            label={formatPhoneNumber(phone)}
            onPress={() => callPhone(phone)}
          />
        )}
        {email !== null && (
          <TextLink icon={Mail} label={email} onPress={() => composeEmail(email)} />
        )}
      </Column>
      {!isManaged && <IconText text={t('otherBranch', { branchName })} />}
    </Section>
  );
}

function ProfileFacts({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation(['applicationsStaff', 'sectors']);
  const { desiredJobs, sectors, commune, radiusKm, availableFrom } = profile;
  const facts = [
    { icon: BriefcaseBusiness, text: desiredJobs.join(', ') },
    { icon: Shapes, text: sectors.map((sector) => t(`sectors:${sector}`)).join(', ') },
    { icon: MapPin, text: commune ? t('mobility', { city: commune.name, radiusKm }) : '' },
    { icon: Calendar, text: useAvailabilityText(availableFrom) },
  ];
  return (
    <>
      {facts
        .filter(({ text }) => text !== '')
        .map((fact, index) => (
          <IconText key={index} {...fact} color="text" iconColor="textSecondary" />
        ))}
    </>
  );
}

export function ApplicantDetails({ application }: { application: StaffApplication }): ReactElement {
  const { t } = useTranslation('applicationsStaff');
  const { status, interview, message, applicant, profile, history } = application;
  return (
    <>
      {status === 'interview' && interview && <InterviewBanner interview={interview} />}
      {message !== null && <ApplicationMessage message={message} />}
      <ContactSection applicant={applicant} />
      <Section isCompact title={t('profile')}>
        {profile.isCompleted ? (
          <ProfileFacts profile={profile} />
        ) : (
          <IconText text={t('profileIncomplete')} />
        )}
      </Section>
      <Section isCompact title={t('history')}>
        <ApplicationTimeline history={history} />
      </Section>
    </>
  );
}
