import { formatFullName } from '@relais/contracts';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../../api';
import { PickerField } from '../../../design-system';
import { PersonSheet } from './person-sheet';

interface PersonFieldProps {
  /** A user id; the empty string when unset. */
  value: string;
  onChange: (userId: string) => void;
  errorMessage?: string;
}

export function PersonField({ value, onChange, errorMessage }: PersonFieldProps): ReactElement {
  const { t } = useTranslation('people');
  const [isOpen, setIsOpen] = useState(false);
  const { data: person } = useApiQuery(
    'getPerson',
    { params: { id: value } },
    { isEnabled: value !== '' },
  );
  const valueText =
    person && [formatFullName(person), person.payrollNumber].filter(Boolean).join(' · ');
  return (
    <>
      <PickerField
        label={t('person')}
        icon={UserRound}
        valueText={valueText}
        errorMessage={errorMessage}
        onPress={() => setIsOpen(true)}
      />
      <PersonSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={({ id }) => onChange(id)}
      />
    </>
  );
}
