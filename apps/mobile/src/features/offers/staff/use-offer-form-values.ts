import type { CreateOfferRequest, StaffOffer } from '@relais/contracts';

import { useFormats } from '../../../i18n/use-formats';
import { useCurrentUser } from '../../../runtime/use-services';

export type OfferFormOutput = Omit<CreateOfferRequest, 'id'>;

/** The editor's initial text: that of `offer`, or a full-time temp offer of the user's branch. */
export function useOfferFormValues(offer?: StaffOffer): Record<keyof OfferFormOutput, string> {
  const { formatNumber, formatDuration } = useFormats();
  const { branchId } = useCurrentUser();
  if (!offer) {
    return {
      branchId,
      title: '',
      clientName: '',
      sector: '',
      contractType: 'temp',
      communeCode: '',
      payMinCents: '',
      payMaxCents: '',
      weeklyMinutes: '35',
      startDate: '',
      description: '',
      requirements: '',
    };
  }
  const formatPay = (payCents: number | null): string =>
    payCents ? formatNumber(payCents / 100, 2) : '';
  return {
    branchId: offer.branchId,
    title: offer.title,
    clientName: offer.clientName ?? '',
    sector: offer.sector,
    contractType: offer.contractType,
    communeCode: offer.communeCode,
    payMinCents: formatPay(offer.payMinCents),
    payMaxCents: formatPay(offer.payMaxCents),
    weeklyMinutes: offer.weeklyMinutes ? formatDuration(offer.weeklyMinutes) : '',
    startDate: offer.startDate ?? '',
    description: offer.description,
    requirements: offer.requirements.join('\n'),
  };
}
