import { expect, it } from 'vitest';

import { cvDateSchema, cvExperienceSchema } from '../..';

const EXPERIENCE = { jobTitle: 'Cariste', employer: 'Logivane', startDate: '03/2024' };

it.each([
  '03/2024',
  '3/2024',
  '03-2024',
  '03.2024',
  ' 03 / 2024 ',
  '032024',
  '15/03/2024',
  '2024-03',
])('reads the date "%s" as 2024-03', (text) => {
  expect(cvDateSchema.validateSync(text)).toBe('2024-03');
});

it.each(['13/2024', '03/24', 'hier'])('rejects the date "%s"', (text) => {
  expect(() => cvDateSchema.validateSync(text)).toThrow('invalid_cv_date');
});

it('accepts an end year that contains the start month', () => {
  expect(cvExperienceSchema.isValidSync({ ...EXPERIENCE, endDate: '2024' })).toBe(true);
});

it('rejects an endDate before startDate', () => {
  expect(() => cvExperienceSchema.validateSync({ ...EXPERIENCE, endDate: '02/2024' })).toThrow(
    'end_before_start',
  );
});

it('normalizes a description pasted from a word processor', () => {
  const description =
    '\uf0b7\tSous\u2011traitance\u202f: 3\u00a0sites\u200b\r\n\r\n\uf0b7\tInventaire';

  const experience = cvExperienceSchema.validateSync({ ...EXPERIENCE, description });

  expect(experience.description).toBe('• Sous-traitance : 3 sites\n• Inventaire');
});
