import { expect, it } from 'vitest';

import { isPublicHoliday } from './public-holidays';

it.each([
  ['New Year’s Day', '2027-01-01'],
  ['Easter Monday', '2027-03-29'],
  ['Ascension Day', '2026-05-14'],
  ['Whit Monday', '2028-06-05'],
])('recognizes %s', (_holiday, date) => {
  expect(isPublicHoliday(date)).toBe(true);
});

it('returns false for a working day', () => {
  expect(isPublicHoliday('2027-01-04')).toBe(false);
});
