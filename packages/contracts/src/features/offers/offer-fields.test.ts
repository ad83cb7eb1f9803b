import { describe, expect, it } from 'vitest';

import { offerFormSchema, removeGenderMarkers } from '../..';

function validateForm(fields) {
  return offerFormSchema.validateSync({
    branchId: '00000000-0000-4000-8000-000000000001',
    title: 'Cariste',
    description: 'Vous chargez les camions.',
    sector: 'logistics',
    contractType: 'temp',
    communeCode: '69123',
    ...fields,
  });
}

describe('offerFormSchema', () => {
  it.each(['12,51', '12.51', ' 12,51 € '])('reads pay %j as 1251 cents', (payMinCents) => {
    expect(validateForm({ payMinCents }).payMinCents).toBe(1251);
  });

  it.each(['37,5', '37.5', '37,5 h', '37h30', '37\u00a0h\u00a030', '37:30'])(
    'reads hours %j as 2250 minutes',
    (weeklyMinutes) => {
      expect(validateForm({ weeklyMinutes }).weeklyMinutes).toBe(2250);
    },
  );

  it('reads one requirement a line, without bullets or blank lines', () => {
    expect(validateForm({ requirements: '- Permis B\r\n\n• CACES 3 ' }).requirements).toEqual([
      'Permis B',
      'CACES 3',
    ]);
  });

  it.each([
    [{ payMinCents: '1900' }, 'implausible_pay'],
    [{ payMinCents: '14', payMaxCents: '13' }, 'pay_max_below_min'],
    [{ payMinCents: '', payMaxCents: '13' }, 'required'],
    [{ weeklyMinutes: '151,67' }, 'invalid_weekly_hours'],
    [{ weeklyMinutes: 'plein' }, 'invalid_weekly_hours'],
  ])('rejects %j with %s', (fields, expectedCode) => {
    expect(() => validateForm(fields)).toThrow(expectedCode);
  });
});

describe('removeGenderMarkers', () => {
  it.each([
    ['Cariste H/F (H/F)', 'Cariste'],
    ['Cariste (F/H) - Nuit - h/f', 'Cariste - Nuit'],
    ['Analyste (f/m/d)', 'Analyste'],
    ['Chef/Femme de rang', 'Chef/Femme de rang'],
  ])('turns %j into %j', (title, expectedTitle) => {
    expect(removeGenderMarkers(title)).toBe(expectedTitle);
  });
});
