export const OFFER_TERMS_COLUMNS = [
  'offers.id',
  'offers.title',
  'offers.clientName',
  'offers.sector',
  'offers.contractType',
  'offers.city',
  'offers.payMinCents',
  'offers.payMaxCents',
  'offers.weeklyMinutes',
  'offers.startDate',
] as const;

export const OFFER_CONTENT_COLUMNS = [
  ...OFFER_TERMS_COLUMNS,
  'offers.description',
  'offers.requirements',
  'offers.status',
  'offers.branchId',
  'offers.createdAt',
] as const;
