import { formatFullName, type PersonSummary } from '@relais/contracts';
import { useTranslation } from 'react-i18next';

/** Returns a function that names a person whose name a purge may have erased. */
export function usePersonName(): (person: PersonSummary) => string {
  const { t } = useTranslation('personalData');
  return (person) => (person.lastName ? formatFullName(person) : t('deletedAccount'));
}
