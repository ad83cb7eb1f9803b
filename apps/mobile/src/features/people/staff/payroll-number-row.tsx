import { updatePersonSchema, type Person } from '@relais/contracts';
import Hash from 'lucide-react-native/icons/hash';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../../api';
import {
  FormSheet,
  FormSubmitButton,
  FormTextField,
  IconTile,
  ListRow,
  useSchemaForm,
} from '../../../design-system';

function PayrollNumberSheet({
  person,
  onClose,
}: {
  person: Person;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const updatePerson = useApiMutation('updatePerson');
  const form = useSchemaForm({
    schema: updatePersonSchema,
    defaultValues: { payrollNumber: person.payrollNumber ?? '' },
    onSubmit: (body) => updatePerson.mutateAsync({ params: { id: person.id }, body }).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t('payrollNumber.edit')}
      onClose={onClose}
      footer={<FormSubmitButton form={form} label={t('common:save')} />}
    >
      <FormTextField
        form={form}
        name="payrollNumber"
        kind="identifier"
        label={t('payrollNumber.label')}
        hint={t('payrollNumber.hint')}
        autoFocus
        isLast
      />
    </FormSheet>
  );
}

export function PayrollNumberRow({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'payrollNumber' });
  const [isEditing, setIsEditing] = useState(false);
  const isNeeded = person.role === 'temp' && !person.payrollNumber;
  return (
    <>
      <ListRow
        leading={<IconTile icon={Hash} size="small" tone={isNeeded ? 'warning' : 'brand'} />}
        title={t('label')}
        subtitle={person.payrollNumber ?? t('missing')}
        actionIcon={PencilLine}
        onPress={person.purgedAt ? undefined : () => setIsEditing(true)}
      />
      {isEditing && <PayrollNumberSheet person={person} onClose={() => setIsEditing(false)} />}
    </>
  );
}
