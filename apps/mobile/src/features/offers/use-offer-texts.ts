import { MAX_EXACT_OFFER_COUNT, type OfferTerms } from '@relais/contracts';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../i18n/use-formats';

interface OfferTexts {
  /** `12,80 – 13,50 €`, `12,80 €` or `Selon profil` */
  formatPay: (offer: OfferTerms) => string;
  /** `Dès le 11 janv.`; `Dès que possible` when the date is unknown or past. */
  formatStart: (offer: OfferTerms) => string;
  /** Interpolation values, where `countText` stops at `1 000+`. */
  getCountValues: (offerCount: number) => { count: number; countText: string };
}

export function useOfferTexts(): OfferTexts {
  const { t } = useTranslation('offers');
  const { locale, today, formatDate, formatMoney, formatNumber } = useFormats();
  return {
    formatPay({ payMinCents, payMaxCents }) {
      if (payMinCents === null) return t('payUnknown');
      if (payMaxCents === null) return formatMoney(payMinCents);
      return locale === 'fr'
        ? `${formatNumber(payMinCents / 100, 2)} – ${formatMoney(payMaxCents)}`
        : `${formatMoney(payMinCents)} – ${formatNumber(payMaxCents / 100, 2)}`;
    },
    formatStart: ({ startDate }) =>
      startDate && startDate >= today
        ? t('startsOn', { date: formatDate(startDate, 'dayMonth') })
        : t('startsNow'),
    getCountValues: (count) => ({
      count,
      countText:
        count > MAX_EXACT_OFFER_COUNT
          ? `${formatNumber(MAX_EXACT_OFFER_COUNT)}+`
          : formatNumber(count),
    }),
  };
}
