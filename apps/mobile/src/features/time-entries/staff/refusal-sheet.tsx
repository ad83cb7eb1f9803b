import { decisionReasonSchema, MAX_DECISION_REASON_LENGTH } from '@relais/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, FormSubmitButton, FormTextField, useSchemaForm } from '../../../design-system';

interface RefusalSheetProps {
  title: string;
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for the reason that the worker will read. */
export function RefusalSheet({ title, onSubmit, onClose }: RefusalSheetProps): ReactElement {
  const { t } = useTranslation(['timeEntriesStaff', 'timeEntries']);
  const form = useSchemaForm({
    schema: decisionReasonSchema,
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => onSubmit(reason).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={title}
      onClose={onClose}
      footer={<FormSubmitButton form={form} variant="danger" label={t('rejectAndNotify')} />}
    >
      <FormTextField
        form={form}
        name="reason"
        kind="multiline"
        label={t('timeEntries:reason')}
        characterLimit={MAX_DECISION_REASON_LENGTH}
      />
    </FormSheet>
  );
}
