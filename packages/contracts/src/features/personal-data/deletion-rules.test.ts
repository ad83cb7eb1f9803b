import { expect, it } from 'vitest';

import { getDeletionDueDate } from './deletion-rules';

it.each([
  ['2027-01-31', '2027-02-28'],
  ['2027-01-08', '2027-02-07'],
  ['2027-02-10', '2027-03-10'],
])('makes a request of %s due on %s', (requestDate, expectedDate) => {
  expect(getDeletionDueDate(requestDate)).toBe(expectedDate);
});
