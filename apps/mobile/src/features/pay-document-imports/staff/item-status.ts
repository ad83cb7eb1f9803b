import type { PayImportItem } from '@relais/contracts';

export const ITEM_STATUS_TONES = {
  matched: 'success',
  unmatched: 'warning',
  duplicate: 'danger',
  discarded: 'neutral',
} as const;

export function isUnresolvedItem({ status }: PayImportItem): boolean {
  return status === 'unmatched' || status === 'duplicate';
}
