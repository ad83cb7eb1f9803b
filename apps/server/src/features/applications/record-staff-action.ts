import { formatDate, type Interview } from '@relais/contracts';

import type { Transaction } from '../../database/create-database';
import { recordAuditEvent } from '../audit/record-audit-event';
import { notifyUser } from '../notifications/notify-user';
import type { NotificationTexts } from '../notifications/tables';
import { updateApplicationStatus, type LockedApplication } from './update-application-status';

export type ApplicationDecision =
  { status: 'accepted' | 'rejected' } | { status: 'interview'; interview: Interview };
type StaffAction = ApplicationDecision | { status: 'viewed' };

function buildNotificationTexts(action: StaffAction, offerTitle: string): NotificationTexts {
  switch (action.status) {
    case 'viewed':
      return {
        fr: {
          title: 'Candidature consultée',
          body: `${offerTitle} : l’agence étudie votre profil.`,
        },
        en: {
          title: 'Application viewed',
          body: `${offerTitle}: the branch is reviewing your profile.`,
        },
      };
    case 'interview': {
      const { date, time } = action.interview;
      return {
        fr: {
          title: 'Entretien proposé',
          body: `${offerTitle} : rendez-vous ${formatDate('fr', date, 'weekdayDateLong')} à ${time}.`,
        },
        en: {
          title: 'Interview invitation',
          body: `${offerTitle}: ${formatDate('en', date, 'weekdayDateLong')} at ${time}.`,
        },
      };
    }
    case 'accepted':
      return {
        fr: {
          title: 'Candidature acceptée',
          body: `${offerTitle} : l’agence vous contacte pour la suite.`,
        },
        en: {
          title: 'Application accepted',
          body: `${offerTitle}: the branch will contact you about the next steps.`,
        },
      };
    case 'rejected':
      return {
        fr: {
          title: 'Candidature non retenue',
          body: `${offerTitle} : l’agence ne donne pas suite cette fois.`,
        },
        en: {
          title: 'Application not selected',
          body: `${offerTitle}: the branch is not taking it further this time.`,
        },
      };
  }
}

/** Changes the status, audits it and notifies the applicant. */
export async function recordStaffAction(
  transaction: Transaction,
  staffId: string,
  application: LockedApplication,
  action: StaffAction,
  createdAt: Date,
): Promise<void> {
  const { id, userId, offerTitle } = application;
  await updateApplicationStatus(transaction, application, { ...action, staffId, createdAt });
  await recordAuditEvent(transaction, {
    actorId: staffId,
    action: `application.${action.status === 'interview' ? 'interview_scheduled' : action.status}`,
    subjectUserId: userId,
    resourceId: id,
    createdAt,
  });
  await notifyUser(
    transaction,
    userId,
    {
      type: `application_${action.status}`,
      category: 'applications',
      path: `/applications/${id}`,
      texts: buildNotificationTexts(action, offerTitle),
    },
    createdAt,
  );
}
