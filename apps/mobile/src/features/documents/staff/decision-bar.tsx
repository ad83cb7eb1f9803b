import { rejectDocumentSchema, type StaffDocument } from '@relais/contracts';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useApiMutation } from '../../../api';
import {
  BottomSheet,
  Button,
  ErrorBanner,
  FormSubmitButton,
  Row,
  UnsavedChangesGuard,
  useSchemaForm,
} from '../../../design-system';
import { RejectionFields } from './rejection-fields';

const MIN_TABLET_SIDE = 700;

interface DecisionBarProps {
  document: StaffDocument;
  expiresAt: string | null;
  onDecided: (document: StaffDocument) => void;
}

/** A tablet shows the rejection fields in the bar; a phone shows them in a sheet. */
export function DecisionBar({ document, expiresAt, onDecided }: DecisionBarProps): ReactElement {
  const { t } = useTranslation('documentsStaff');
  const { width, height } = useWindowDimensions();
  const hasInlineFields = Math.min(width, height) >= MIN_TABLET_SIDE;
  const approval = useApiMutation('approveDocument');
  const rejection = useApiMutation('rejectDocument');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { firstName } = document.user;
  const params = { id: document.id };

  const rejectionForm = useSchemaForm({
    schema: rejectDocumentSchema,
    defaultValues: { reasonCode: '', comment: '' },
    onSubmit: (body) => rejection.mutateAsync({ params, body }).then(onDecided),
  });
  // The live event can unmount this bar before the response arrives, which would drop a callback
  // passed to `mutate`; one in the mutation's options still runs.
  const approvalFlow = useMutation({
    mutationFn: () => approval.mutateAsync({ params, body: { expiresAt } }),
    onSuccess: onDecided,
  });
  const hasReason = useWatch({ control: rejectionForm.control, name: 'reasonCode' }) !== '';
  const rejectionFields = <RejectionFields form={rejectionForm} firstName={firstName} />;

  return (
    <>
      <UnsavedChangesGuard
        hasUnsavedChanges={rejectionForm.hasUnsavedChanges && approvalFlow.isIdle}
      />
      {hasInlineFields && rejectionFields}
      <ErrorBanner error={approvalFlow.error ?? rejectionForm.submitError} />
      <Row gap={12}>
        <Button
          isFlexible
          variant={hasReason ? 'outline' : 'primary'}
          icon={Check}
          label={t(hasInlineFields ? 'approve' : 'approveShort')}
          isLoading={approvalFlow.isPending}
          onPress={approvalFlow.mutate}
        />
        <Button
          isFlexible
          variant={hasReason ? 'danger' : 'outline'}
          icon={X}
          label={t(hasInlineFields ? 'reject' : 'rejectShort', { firstName })}
          isLoading={rejectionForm.isSubmitting}
          onPress={hasInlineFields ? rejectionForm.submitForm : () => setIsSheetOpen(true)}
        />
      </Row>
      <BottomSheet
        isOpen={isSheetOpen}
        title={t('rejectTitle')}
        footer={
          <FormSubmitButton
            form={rejectionForm}
            variant="danger"
            label={t('reject', { firstName })}
          />
        }
        onClose={() => setIsSheetOpen(false)}
      >
        {rejectionFields}
      </BottomSheet>
    </>
  );
}
