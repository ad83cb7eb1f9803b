import { describe, expect, it } from 'vitest';

import {
  createTextSchema,
  dateSchema,
  emailSchema,
  integerSchema,
  phoneSchema,
  timeSchema,
  typedAmountSchema,
} from './fields';

describe('phoneSchema', () => {
  it.each([
    ['06 12 34 56 78', '+33612345678'],
    ['06.12.34.56.78', '+33612345678'],
    ['+33 6 12 34 56 78', '+33612345678'],
    ['+33 (0)6 12 34 56 78', '+33612345678'],
    ['\u202d06\u00a012\u00a034\u00a056\u00a078\u202c', '+33612345678'],
    ['0693 12 34 56', '+262693123456'],
    ['0690 12 34 56', '+590690123456'],
  ])('converts %s to %s', (input, expected) => {
    expect(phoneSchema.validateSync(input)).toBe(expected);
  });

  it('rejects an incomplete number', () => {
    expect(() => phoneSchema.validateSync('06 12 34')).toThrow('invalid_phone');
  });
});

describe('emailSchema', () => {
  it('trims and lowercases the address', () => {
    expect(emailSchema.validateSync(' Ines@Example.COM ')).toBe('ines@example.com');
  });

  it('rejects a domain without an extension', () => {
    expect(() => emailSchema.validateSync('ines@example')).toThrow('invalid_email');
  });
});

describe('createTextSchema', () => {
  it('rejects an object with a validation error', () => {
    expect(() => createTextSchema(10).validateSync({})).toThrow('invalid');
  });

  it('reports maxLength in the message', () => {
    expect(() => createTextSchema(3).validateSync('abcd')).toThrow('too_long:3');
  });
});

describe('integerSchema', () => {
  it('rejects digits separated by a space', () => {
    expect(() => integerSchema.validateSync('2 0')).toThrow('invalid_number');
  });
});

describe('typedAmountSchema', () => {
  it.each([
    ['12,51', 1251],
    ['12.51', 1251],
    ['1 327,87 €', 132_787],
  ])('converts %s to %i cents', (input, expected) => {
    expect(typedAmountSchema.validateSync(input)).toBe(expected);
  });

  it.each(['1.234', '2 0', 'douze'])('rejects %s', (input) => {
    expect(() => typedAmountSchema.validateSync(input)).toThrow('invalid_amount');
  });
});

describe('dateSchema', () => {
  it('rejects a day that the month does not have', () => {
    expect(() => dateSchema.validateSync('2027-02-30')).toThrow('invalid_date');
  });
});

describe('timeSchema', () => {
  it.each(['8:30', '8h30', '8 h 30', '830', '08:30:00'])('converts %s to 08:30', (input) => {
    expect(timeSchema.validateSync(input)).toBe('08:30');
  });
});
