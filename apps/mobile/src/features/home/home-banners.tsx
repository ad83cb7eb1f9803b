import type { DocumentRow, Home } from '@relais/contracts';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { useCurrentUser } from '../../runtime/use-services';
import { DocumentBanner } from '../documents/document-banner';
import { useActionableDocuments } from './use-next-step';

export function HomeBanners({
  documents,
  nextInterview,
}: { documents: DocumentRow[] } & Pick<Home, 'nextInterview'>): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { formatRelativeDay } = useFormats();
  const { isEmailVerified } = useCurrentUser();
  return (
    <>
      {nextInterview && (
        <Banner
          tone="success"
          icon={CalendarClock}
          title={t('interview', {
            time: t('common:dayAndTime', {
              day: formatRelativeDay(nextInterview.interview.date, 'weekdayDate'),
              time: nextInterview.interview.time,
            }),
          })}
          message={nextInterview.offerTitle}
          onPress={() => router.push(`/applications/${nextInterview.applicationId}`)}
        />
      )}
      {!isEmailVerified && (
        <Banner
          tone="info"
          icon={MailWarning}
          title={t('verifyEmailTitle')}
          message={t('verifyEmailMessage')}
          onPress={() => router.push('/verify-email')}
        />
      )}
      <DocumentBanner rows={useActionableDocuments(documents)} />
    </>
  );
}
