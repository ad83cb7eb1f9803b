import {
  MAX_PAY_IMPORT_PAGE_COUNT,
  type PayImport,
  type PayImportItem,
  type PayImportSummary,
} from '@relais/contracts';
import { useTranslation } from 'react-i18next';

import { useErrorTexts } from '../../../i18n/use-error-texts';
import { useFormats } from '../../../i18n/use-formats';

interface PayImportTexts {
  formatTitle: (payImport: PayImportSummary) => string;
  formatFailure: (payImport: PayImport) => string | undefined;
  /** `paie.pdf · p. 3–4` */
  formatSource: (item: PayImportItem) => string;
  formatCause: (item: PayImportItem) => string | undefined;
  formatPayrollNumber: (worker: { payrollNumber: string | null }) => string;
}

export function usePayImportTexts(): PayImportTexts {
  const { t } = useTranslation('payImportsStaff');
  const { formatDate, formatNumber } = useFormats();
  const { translateErrorCode } = useErrorTexts();
  return {
    formatTitle({ kind, period }) {
      const periodText = formatDate(period, 'monthYear');
      // French elides « de » before avril, août and octobre.
      return t(`${/^[ao]/.test(periodText) ? 'elidedTitles' : 'titles'}.${kind}`, {
        period: periodText,
      });
    },
    formatFailure: ({ errorCode }) =>
      errorCode &&
      translateErrorCode(errorCode, { limit: formatNumber(MAX_PAY_IMPORT_PAGE_COUNT) }),
    formatSource({ sourceFileName, firstPageNumber, pageCount }) {
      const range = [...new Set([firstPageNumber, firstPageNumber + pageCount - 1])].join('–');
      return `${sourceFileName} · ${t('pages', { range })}`;
    },
    formatCause: ({ errorCode, payrollNumbers }) =>
      errorCode && t(`causes.${errorCode}`, { numbers: payrollNumbers.join(', ') }),
    formatPayrollNumber: ({ payrollNumber }) =>
      payrollNumber ? t('payrollNumber', { payrollNumber }) : t('noPayrollNumber'),
  };
}
