import { isApplicationOpen, type StaffApplication } from '@relais/contracts';
import { router } from 'expo-router';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../../api';
import { Button, ConfirmationSheet, IconText, Row } from '../../../design-system';
import { APPLICATION_STATUS_STYLES } from '../application-status-chip';
import { InterviewSheet } from './interview-sheet';

type Decision = 'accept' | 'reject' | 'interview';

interface AnswerSheetProps {
  application: StaffApplication;
  answer: 'accept' | 'reject';
  onClose: () => void;
}

function AnswerSheet({
  application: {
    id,
    applicant: { firstName },
  },
  answer,
  onClose,
}: AnswerSheetProps): ReactElement {
  const { t } = useTranslation('applicationsStaff');
  const answerApplication = useApiMutation(`${answer}Application`);
  return (
    <ConfirmationSheet
      isOpen
      icon={APPLICATION_STATUS_STYLES[answer === 'accept' ? 'accepted' : 'rejected'].icon}
      isDestructive={answer === 'reject'}
      title={t(`${answer}.title`)}
      message={t(`${answer}.message`, { firstName })}
      confirmLabel={t(`${answer}.confirm`, { firstName })}
      onConfirm={() => answerApplication.mutateAsync({ params: { id } })}
      onClose={onClose}
    />
  );
}

function FollowUpAction({
  application: { id, status, applicant },
}: {
  application: StaffApplication;
}): ReactElement {
  const { t } = useTranslation('applicationsStaff');
  if (status !== 'accepted') return <IconText text={t('noFollowUp')} />;
  if (!applicant.isManaged)
    return <IconText text={t('assignmentByOtherBranch', { branchName: applicant.branchName })} />;
  return (
    <Button
      icon={BriefcaseBusiness}
      label={t('createAssignment')}
      onPress={() =>
        router.push(`/staff/assignments/new?userId=${applicant.id}&applicationId=${id}`)
      }
    />
  );
}

export function DecisionActions({ application }: { application: StaffApplication }): ReactElement {
  const { t } = useTranslation('applicationsStaff');
  const [decision, setDecision] = useState<Decision>();
  const closeSheet = (): void => setDecision(undefined);

  return (
    <>
      {isApplicationOpen(application.status) ? (
        <Row gap={6} isWrapping>
          <Button
            variant="outline"
            isFlexible
            label={t('reject.action')}
            onPress={() => setDecision('reject')}
          />
          <Button
            variant="tonal"
            isFlexible
            label={t(application.interview ? 'interview.move' : 'interview.action')}
            onPress={() => setDecision('interview')}
          />
          <Button isFlexible label={t('accept.action')} onPress={() => setDecision('accept')} />
        </Row>
      ) : (
        <FollowUpAction application={application} />
      )}
      {decision === 'interview' && (
        <InterviewSheet application={application} onClose={closeSheet} />
      )}
      {decision && decision !== 'interview' && (
        <AnswerSheet application={application} answer={decision} onClose={closeSheet} />
      )}
    </>
  );
}
