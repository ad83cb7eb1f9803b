import { ApiError, hasErrorCode, REQUIRED_DOCUMENT_TYPES } from '@relais/contracts';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderX from 'lucide-react-native/icons/folder-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, IconText } from '../../../design-system';
import { useErrorTexts } from '../../../i18n/use-error-texts';

/** True while the warning is shown; a submission can then only come from its confirm button. */
export function isDocumentWarning(error: unknown): boolean {
  return hasErrorCode(error, 'assignment_documents_expiring');
}

interface DocumentProblemSheetProps {
  error: unknown;
  userId: string;
  onConfirmWarning: () => void;
  onClose: () => void;
}

/** Opens when `error` names documents: missing ones block, expiring ones need a confirmation. */
export function DocumentProblemSheet({
  error,
  userId,
  onConfirmWarning,
  onClose,
}: DocumentProblemSheetProps): ReactElement | null {
  const { t } = useTranslation(['assignmentsStaff', 'documents']);
  const { translateError } = useErrorTexts();
  const documentTypes = error instanceof ApiError && error.values.documentTypes;
  if (!Array.isArray(documentTypes)) return null;

  const action = isDocumentWarning(error)
    ? { confirmLabel: t('continueAnyway'), onConfirm: onConfirmWarning }
    : { confirmLabel: t('viewPerson'), onConfirm: () => router.push(`/staff/people/${userId}`) };
  return (
    <ConfirmationSheet
      {...action}
      isOpen
      isDestructive={false}
      icon={FolderX}
      title={translateError(error)}
      onClose={onClose}
    >
      {REQUIRED_DOCUMENT_TYPES.filter((type) => documentTypes.includes(type)).map((type) => (
        <IconText
          key={type}
          variant="body"
          icon={CircleAlert}
          color="text"
          iconColor="warning"
          text={t(`documents:types.${type}`)}
        />
      ))}
    </ConfirmationSheet>
  );
}
