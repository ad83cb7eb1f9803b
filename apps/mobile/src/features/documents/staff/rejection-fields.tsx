import { DOCUMENT_REJECT_REASONS } from '@relais/contracts';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FilterChip,
  FormTextField,
  Row,
  Text,
  useFormField,
  type SchemaForm,
} from '../../../design-system';

interface RejectionFieldsProps {
  form: SchemaForm<{ reasonCode: string; comment: string }>;
  firstName: string;
}

export function RejectionFields({ form, firstName }: RejectionFieldsProps): ReactElement {
  const { t } = useTranslation(['documentsStaff', 'documents']);
  const { value, onChange, errorMessage } = useFormField(form, 'reasonCode');
  return (
    <>
      <Row justify="space-between" isWrapping>
        <Text variant="bodyStrong">{t('reason')}</Text>
        {!!errorMessage && (
          <Text role="alert" variant="labelStrong" color="danger">
            {errorMessage}
          </Text>
        )}
      </Row>
      <Row role="radiogroup" aria-label={t('reason')} gap={8} isWrapping>
        {DOCUMENT_REJECT_REASONS.map((reasonCode) => (
          <FilterChip
            key={reasonCode}
            role="radio"
            isFlexible
            label={t(`documents:rejectReasons.${reasonCode}`)}
            icon={reasonCode === value ? Check : undefined}
            isSelected={reasonCode === value}
            onPress={() => onChange(reasonCode)}
          />
        ))}
      </Row>
      <FormTextField form={form} name="comment" label={t('comment', { firstName })} />
    </>
  );
}
