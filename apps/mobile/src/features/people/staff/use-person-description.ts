import { formatPhoneNumber, type PersonListItem } from '@relais/contracts';
import { useTranslation } from 'react-i18next';

/** The role, with the payroll or phone number that tells namesakes apart. */
export function usePersonDescription(): (person: PersonListItem) => string {
  const { t } = useTranslation(['people', 'settings']);
  return ({ role, payrollNumber, phone }) => {
    const identifier = payrollNumber
      ? t('payrollNumber.short', { payrollNumber })
      : formatPhoneNumber(phone ?? '');
    return [t(`settings:roles.${role}`), identifier].filter(Boolean).join(' · ');
  };
}
