import {
  applicationMessageSchema,
  MAX_APPLICATION_MESSAGE_LENGTH,
  type Offer,
} from '@relais/contracts';
import { router } from 'expo-router';
import FileCheck from 'lucide-react-native/icons/file-check';
import FilePlus from 'lucide-react-native/icons/file-plus';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useApiQuery, useRequestId } from '../../api';
import {
  BottomSheet,
  Button,
  FormSubmitButton,
  FormTextField,
  IconText,
  Row,
  TextLink,
  UnsavedChangesGuard,
  useFormField,
  useSchemaForm,
  FieldErrorMessage,
} from '../../design-system';
import { openPath } from '../../navigation/worker-tabs';

interface ApplyActionsProps {
  offer: Offer;
  onApplied: (applicationId: string) => void;
}

function ApplicationForm({ offer, onApplied }: ApplyActionsProps): ReactElement {
  const { t } = useTranslation('applications', { keyPrefix: 'apply' });
  const { requestId } = useRequestId();
  const createApplication = useApiMutation('createApplication');
  const cvsQuery = useApiQuery('listCvs');
  const isCvMissing = cvsQuery.data?.items.length === 0;
  const [isWritingMessage, setIsWritingMessage] = useState(false);
  const form = useSchemaForm({
    schema: applicationMessageSchema,
    defaultValues: { message: '' },
    async onSubmit({ message }) {
      if (isCvMissing) {
        setIsWritingMessage(false);
        router.push(`/cv?offerId=${offer.id}`);
        return;
      }
      await createApplication.mutateAsync({ body: { id: requestId, offerId: offer.id, message } });
      onApplied(requestId);
    },
  });
  const messageField = useFormField(form, 'message');
  const hasMessage = messageField.value.trim() !== '';

  return (
    <>
      <Row gap={8} justify="space-between" isWrapping style={{ paddingBottom: 4 }}>
        <IconText
          icon={isCvMissing ? FilePlus : FileCheck}
          text={t(isCvMissing ? 'cvMissing' : 'cvAttached')}
        />
        <TextLink
          icon={PenLine}
          label={t(hasMessage ? 'editMessage' : 'addMessage')}
          onPress={() => setIsWritingMessage(true)}
        />
      </Row>
      {!isWritingMessage && <FieldErrorMessage message={messageField.errorMessage} />}
      <FormSubmitButton
        form={form}
        label={t('submit')}
        isLoading={form.isSubmitting || cvsQuery.isLoading}
      />
      <BottomSheet
        isOpen={isWritingMessage}
        title={t('messageTitle')}
        onClose={() => setIsWritingMessage(false)}
        footer={<FormSubmitButton form={form} label={t('send')} />}
      >
        <FormTextField
          form={form}
          name="message"
          kind="multiline"
          autoFocus
          label={t('messageLabel')}
          placeholder={t('messagePlaceholder')}
          characterLimit={MAX_APPLICATION_MESSAGE_LENGTH}
        />
      </BottomSheet>
      <UnsavedChangesGuard hasUnsavedChanges={hasMessage} />
    </>
  );
}

/** The footer of an offer: apply, or open the existing application. */
export function ApplyActions({ offer, onApplied }: ApplyActionsProps): ReactElement {
  const { t } = useTranslation('applications', { keyPrefix: 'apply' });
  if (offer.applicationId)
    return (
      <Button
        label={t('view')}
        onPress={() => router.push(`/applications/${offer.applicationId}`)}
      />
    );
  if (offer.status === 'closed')
    return <Button label={t('backToOffers')} onPress={() => openPath('/offers')} />;
  return <ApplicationForm offer={offer} onApplied={onApplied} />;
}
