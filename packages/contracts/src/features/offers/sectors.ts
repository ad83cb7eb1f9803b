/** In the order that pickers show them: the largest temp-work sectors first. */
export const SECTORS = [
  'logistics',
  'industry',
  'construction',
  'hospitality',
  'transport',
  'retail',
  'healthcare',
  'office',
  'maintenance',
  'personal_services',
  'agriculture',
  'information_technology',
  'finance',
  'arts_media',
] as const;

export type Sector = (typeof SECTORS)[number];
