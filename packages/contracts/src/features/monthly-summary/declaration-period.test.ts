import { expect, it } from 'vitest';

import { getDeclarationPeriod } from './declaration-period';

it.each([
  ['2027-01-01', '2026-12'],
  ['2027-01-15', '2026-12'],
  ['2027-01-16', '2027-01'],
  ['2027-01-31', '2027-01'],
])('on %s, the declaration period is %s', (date, expectedPeriod) => {
  expect(getDeclarationPeriod(date)).toBe(expectedPeriod);
});
